import { describe, expect, it } from 'vitest';
import { rateKey } from '../src/auth/rateWindows';
import { SENDS, sendsTo } from '../src/uploads/limits';
import { outcome, startUpload, trySend, useRaceDay } from './moments/support';
import { makePhoto } from './support';

const day = useRaceDay();
const CHEER = { kind: 'cheer', text: 'Go!' };

/** Makes `count` requests at once, and counts their outcomes. */
async function rush(count, send) {
  const tally = {};
  for (const reply of await Promise.all(Array.from({ length: count }, send))) {
    tally[outcome(reply)] = (tally[outcome(reply)] ?? 0) + 1;
  }
  return tally;
}

describe('under simultaneous requests', () => {
  const newGuestCheers = () => trySend(day.server.guestOf(day.race), day.race, CHEER);

  it('a race holds 10 contributors, and 100 from one address with Pro', async () => {
    const own = await day.guest.cheer();
    expect(await rush(15, newGuestCheers)).toEqual({ 201: 9, '409 race_full': 6 });
    expect((await newGuestCheers()).body.error.message).toMatch(/10 contributors.*Pro/);

    const another = await day.guest.cheer('A known guest still gets in');
    for (const { id } of [own, another]) await day.guest.delete(`/moments/${id}`);
    expect(await rush(3, newGuestCheers)).toEqual({ 201: 1, '409 race_full': 2 });

    await day.owner.buyPro(day.race);
    expect(await rush(95, newGuestCheers)).toEqual({ 201: 90, '409 race_full': 5 });
  });

  it('a free race holds 50 photos, the owner’s among them, and keeps no file of the rest', async () => {
    const photo = { kind: 'photo', file: await makePhoto({ width: 32, height: 24 }) };
    const first = await day.guest.send(photo, { 'idempotency-key': 'first' });
    const tally = await rush(55, (_, i) => trySend(i % 2 ? day.guest : day.owner, day.race, photo));
    expect(tally).toEqual({ 201: 49, '409 race_full': 6 });
    expect([day.stored().length, day.held()]).toEqual([150, []]);

    expect(outcome(await startUpload(day.guest, 1000, { raceId: day.race.id, kind: 'clip' }))).toBe('409 race_full');
    expect((await day.guest.send(photo, { 'idempotency-key': 'first' })).id).toBe(first.id);
    expect(outcome(await trySend(day.guest, day.race, CHEER))).toBe('201');
  });

  it('a race holds 300 cheers', async () => {
    expect(await rush(305, () => trySend(day.guest, day.race, CHEER))).toEqual({ 201: 300, '409 race_full': 5 });
    expect((await day.guest.photo()).kind).toBe('photo');
  });
});

describe('the rate limit', () => {
  it('stops one address in one race only, until its hour is over', async () => {
    await day.guest.cheer();
    const key = rateKey(sendsTo(day.race.id), '127.0.0.1');
    await day.server.ctx.db.updateTable('rateWindows').set({ hits: SENDS.max }).where('key', '=', key).execute();

    expect(outcome(await trySend(day.guest, day.race, CHEER))).toBe('429 rate_limited');
    expect(outcome(await startUpload(day.guest, 1000, { raceId: day.race.id, kind: 'clip' }))).toBe('429 rate_limited');
    expect((await day.server.guestOf(await day.owner.createRace()).cheer()).state).toBe('pending');
    day.server.advanceClock(SENDS.windowMs);
    expect(outcome(await trySend(day.guest, day.race, CHEER))).toBe('201');
  });
});
