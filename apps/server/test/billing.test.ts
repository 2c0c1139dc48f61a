import { MUSIC_TRACKS, writeTestReceipt } from '@race-story/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from './support';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.signIn();
});
afterAll(() => server.stop());

const redeem = (race, receipt) => owner.call('POST', `/races/${race.id}/purchases`, { receipt });
const bitsOf = (token) => Buffer.from(token, 'base64url').length * 8;

describe('buying Pro', () => {
  it('replaces the share link with a 256-bit one', async () => {
    const free = await owner.publishedRace();
    const pro = await owner.buyPro(free);
    expect([bitsOf(free.shareToken), bitsOf(free.inviteToken), bitsOf(pro.shareToken)]).toEqual([128, 128, 256]);
    expect((await server.nobody.call('GET', free.shareUrl)).status).toBe(404);
    expect((await server.nobody.get(pro.shareUrl)).race.isPro).toBe(true);
  });

  it('does not publish a draft or reopen a revoked story', async () => {
    const revoked = await owner.post(`/races/${(await owner.publishedRace()).id}/revoke`);
    expect((await owner.buyPro(revoked)).shareUrl).toBeNull();
    expect((await owner.buyPro(await owner.createRace())).shareUrl).toBeNull();
  });

  it('records one purchase however often a receipt is sent', async () => {
    const race = await owner.publishedRace();
    const replies = await Promise.all([1, 2, 3].map(() => redeem(race, writeTestReceipt(race.id, 'repeated-1'))));
    expect(new Set(replies.map(({ body }) => `${body.purchase.id} ${body.race.shareToken}`)).size).toBe(1);
    const { amountMinor, currency } = await owner.get(`/races/${race.id}/price`);
    expect((await owner.get('/me/purchases')).purchases).toMatchObject([
      { raceName: race.name, status: 'paid', amountMinor, currency },
    ]);
  });

  it('refuses a made-up receipt and another race’s', async () => {
    const [paid, other] = [await owner.createRace(), await owner.createRace()];
    await redeem(paid, writeTestReceipt(paid.id, 'transaction-2'));
    expect((await redeem(other, 'paid')).status).toBe(400);
    expect((await redeem(other, writeTestReceipt(paid.id, 'transaction-2'))).status).toBe(403);
    expect((await redeem(other, writeTestReceipt(other.id, 'transaction-2'))).status).toBe(403);
    expect((await owner.get(`/races/${other.id}`)).isPro).toBe(false);
  });

  it('is the only way to music', async () => {
    const race = await owner.publishedRace();
    const choice = { musicTrackId: MUSIC_TRACKS[0].id };
    expect((await owner.call('PATCH', `/races/${race.id}`, choice)).body.error.code).toBe('pro_required');
    expect((await server.nobody.get(race.shareUrl)).race.music).toBeNull();
    await owner.buyPro(race);
    const { shareUrl } = await owner.patch(`/races/${race.id}`, choice);
    expect((await server.nobody.get(shareUrl)).race.music).toMatchObject(MUSIC_TRACKS[0]);
  });
});
