import { once } from 'node:events';
import http from 'node:http';
import { writeTestReceipt } from '@race-story/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readSettings } from '../src/settings';
import { filesUnder, startServerProcess } from './support';

const PUBLIC_URL = 'https://stories.example.org';
const MAP_URL = 'https://map.example.org';
const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss' ? null : new Error('No'), { user: username }),
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounce') ? new Error(`No ${address}`) : null),
  async onData(stream, session, done) {
    inbox.push({ to: session.envelope.rcptTo.map(({ address }) => address), text: (await stream.toArray()).join('') });
    done();
  },
});

let server, owner, code;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startServerProcess({
    env: { PUBLIC_URL, SMTP_URL, MAP_URL, GOOGLE_MAPS_API_KEY: 'test-key', LOG_LEVEL: 'debug' },
  });
  await server.nobody.post('/auth/code', { email: 'runner@example.com' });
  code = /^Subject: (\d{6})/m.exec(inbox[0].text)[1];
  owner = server.ownerWith((await server.nobody.post('/auth/verify', { email: 'runner@example.com', code })).token);
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

async function statusOnHost(host, path) {
  const [response] = await once(http.get(`${server.url}${path}`, { headers: { host } }), 'response');
  return response.resume().statusCode;
}

describe('settings', () => {
  it.each([
    [{ PUBLIC_URL }, /^Set SMTP_URL/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
    [{ PORT: 'eighty' }, /^PORT must be/],
    [{ PUBLIC_URL: 'stories.example.org' }, /^PUBLIC_URL must be an address/],
    [
      { PUBLIC_URL: `${PUBLIC_URL}/races`, SMTP_URL: 'smtp://localhost' },
      /^PUBLIC_URL must be an address with no path/,
    ],
    [{ DATABASE_URL: 'mysql://localhost' }, /^DATABASE_URL must look like/],
    [{ PUBLIC_URL, SMTP_URL: 'smtp://localhost', GOOGLE_MAPS_API_KEY: 'key' }, /^Set MAP_URL/],
    [{ PUBLIC_URL, SMTP_URL: 'smtp://localhost', MAP_URL: `${PUBLIC_URL}/` }, /^MAP_URL must differ/],
  ])('say what to set for %j', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
  });

  it('default to loopback and local mode', () => {
    expect(readSettings({ PUBLIC_URL: '' })).toMatchObject({ host: '127.0.0.1', port: 3000, publicUrl: undefined });
  });

  it('say so when the port is taken', async () => {
    await expect(startServerProcess({ env: { PORT: new URL(server.url).port } })).rejects.toThrow(
      'set PORT to a free one',
    );
  });
});

describe('in production', () => {
  it('sends codes through SMTP and keeps no outbox', () => {
    expect(inbox[0].to).toEqual(['runner@example.com']);
    expect(filesUnder(server.dataDir).filter((file) => file.startsWith('outbox'))).toEqual([]);
  });

  it('says when mail could not be sent', async () => {
    const { status, body } = await server.nobody.call('POST', '/auth/code', { email: 'bounce@example.com' });
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('couldn’t send the email')]);
  });

  it('builds links from PUBLIC_URL, and sells nothing', async () => {
    const race = await owner.publishedRace();
    expect([race.shareUrl, race.inviteUrl].map((link) => new URL(link).origin)).toEqual([PUBLIC_URL, PUBLIC_URL]);
    expect((await owner.get(`/races/${race.id}/price`)).billing).toBe('unavailable');
    const reply = await owner.call('POST', `/races/${race.id}/purchases`, {
      receipt: writeTestReceipt(race.id, 'transaction'),
    });
    expect(reply.status).toBe(403);
    expect((await owner.get(`/races/${race.id}`)).isPro).toBe(false);
  });

  it('limits the client that the proxy saw, whatever the client claims', async () => {
    // These addresses are only ever header text: every request goes to the server on loopback.
    const ask = async (i, forwardedFor) =>
      (
        await server.nobody.call(
          'POST',
          '/auth/code',
          { email: `club-${i}@example.com` },
          { 'x-forwarded-for': forwardedFor },
        )
      ).status;
    const statuses = await Promise.all(Array.from({ length: 103 }, (_, i) => ask(i, `198.51.100.${i}, 203.0.113.7`)));
    expect(statuses.filter((status) => status === 429)).toHaveLength(3);
    expect(await ask(200, '203.0.113.8')).toBe(204);
  });

  it('serves the map page on its own host, and nothing else there', async () => {
    const { shareToken } = await owner.publishedRace();
    expect((await server.nobody.get('/config')).mapUrl).toBe(`${MAP_URL}/map`);
    expect(await statusOnHost('map.example.org', '/map')).toBe(200);
    expect(await statusOnHost('stories.example.org', '/map')).toBe(404);
    for (const path of ['/app', `/story/${shareToken}`, '/health'])
      expect(await statusOnHost('map.example.org', path)).toBe(404);
  });

  it('logs no token, code or address, even at its most talkative', async () => {
    const race = await owner.publishedRace();
    const guest = server.guestOf(race);
    const photo = await guest.photo();
    const paths = [race.shareUrl, race.inviteUrl, photo.media.fullUrl].map((link) => link.slice(PUBLIC_URL.length));
    for (const path of paths)
      await Promise.all([path, `${path}/extra`, `${path}%zz`].map((url) => server.nobody.call('GET', url)));
    await server.nobody.get('/health');
    await expect.poll(server.output).toContain('/health');
    expect(server.output()).toContain('/story/:shareToken');
    for (const secret of [
      race.shareToken,
      race.inviteToken,
      guest.secret,
      owner.token,
      paths[2],
      '@example.com',
      'p%40ss',
    ]) {
      expect(server.output()).not.toContain(secret);
    }
    expect(server.output()).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
  });
});
