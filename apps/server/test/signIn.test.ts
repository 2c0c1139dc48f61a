import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from './support';

const MINUTE = 60_000;
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const ask = (email) => server.nobody.call('POST', '/auth/code', { email });
const verify = (email, code) => server.nobody.call('POST', '/auth/verify', { email, code });
const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

async function codeFor(email) {
  await ask(email);
  return server.codeFor(email);
}

describe('signing in', () => {
  it('ignores the case of an address and stray spaces in it or the code', async () => {
    const { user } = await server.signIn('case@example.com');
    await ask('  CASE@Example.com ');
    const code = server.codeFor('case@example.com');
    const { body } = await verify(' Case@EXAMPLE.com', ` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(body.user).toEqual(user);
    expect(user.notificationsEnabled).toBe(false);
  });

  it('answers alike for known and unknown addresses', async () => {
    const { email } = await server.signIn();
    const answers = async (address) =>
      [await ask(address), await verify(address, otherThan(server.codeFor(address)))].map(({ status, body }) => ({
        status,
        body,
      }));
    const known = await answers(email);
    expect(known.map(({ status }) => status)).toEqual([204, 400]);
    expect(await answers('stranger@example.com')).toEqual(known);
  });

  it('takes a code once, even when it is sent five times at once', async () => {
    const code = await codeFor('once@example.com');
    const replies = await Promise.all(Array.from({ length: 5 }, () => verify('once@example.com', code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries, answers the right code with %i', async (wrongTries, status) => {
    const email = `tries-${wrongTries}@example.com`;
    const code = await codeFor(email);
    for (let i = 0; i < wrongTries; i++) await verify(email, otherThan(code));
    expect((await verify(email, code)).status).toBe(status);
  });

  it('lets a code last ten minutes', async () => {
    const [early, late] = [await codeFor('early@example.com'), await codeFor('late@example.com')];
    server.advanceClock(9 * MINUTE);
    expect((await verify('early@example.com', early)).status).toBe(200);
    server.advanceClock(MINUTE);
    expect((await verify('late@example.com', late)).status).toBe(400);
  });

  it('sends an address five codes in 15 minutes and twenty in a day', async () => {
    for (let round = 0; round < 4; round++) {
      const replies = await Promise.all(Array.from({ length: 7 }, () => ask('eager@example.com')));
      expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
      server.advanceClock(15 * MINUTE);
    }
    expect((await ask('eager@example.com')).body.error).toEqual({
      code: 'rate_limited',
      message: expect.stringContaining('tomorrow'),
    });
  });

  it('stores neither the code nor the token', async () => {
    const { token } = await server.signIn();
    const code = await codeFor('hashed@example.com');
    const rows = await Promise.all(
      ['sessions', 'signInCodes'].map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
    );
    const values = rows.flat().flatMap(Object.values);
    expect(values).toContain('hashed@example.com');
    expect(values).not.toContain(token);
    expect(values).not.toContain(code);
  });

  it.each(['', 'nobody', 'a@b', 'a@example.com\nBcc: b@example.com', 'a@example.com, b@example.com', 7])(
    'refuses the address %j',
    async (email) => {
      const { status, body } = await ask(email);
      expect([status, body.error.message]).toEqual([400, 'Enter an email address such as name@example.com']);
    },
  );

  it('ends only this token on signing out', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    await phone.post('/auth/sign-out');
    expect((await phone.call('GET', '/me')).status).toBe(401);
    expect((await laptop.call('GET', '/me')).status).toBe(200);
  });
});
