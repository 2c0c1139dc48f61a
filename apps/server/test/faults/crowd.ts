import { setTimeout as sleep } from 'node:timers/promises';
import { writeTestReceipt } from '@race-story/core';
import { makeClip, patchHeaders, TUS, upload } from '../moments/sending';
import { makePhoto, RACE_DETAILS } from '../support';
import { createLedger } from './ledger';

const SECRET = 'a-device-secret-for-the-fault-tests';

function requireStatus(reply, ...statuses) {
  if (!statuses.includes(reply.status)) throw new Error(`Answered: ${reply.status} ${reply.body.error?.message}`);
  return reply;
}

/**
 * Callers who repeat whatever failed, as the real pages do. A failure is excused by a restart, which the test
 * announces by replacing `server`, or by `isExcused`.
 */
export async function createCrowd(first, isExcused?: (error: Error) => boolean) {
  const signedIn = await first.signIn();
  const mainRace = await signedIn.buyPro(await signedIn.publishedRace());
  const ledger = createLedger();
  ledger.paidRaceIds.add(mainRace.id);
  const crowd = { server: Promise.resolve(first), token: signedIn.token, ledger, inFlight: new Set(), leaving: false };
  const files = {
    small: await makePhoto({ width: 320, height: 240 }),
    photo: await makePhoto(),
    clip: makeClip({ seconds: 3, codec: 'mpeg4' }),
  };
  let serial = 0;

  async function persist(activity, step, race = mainRace) {
    for (;;) {
      const server = await crowd.server;
      const call = { activity };
      crowd.inFlight.add(call);
      try {
        return await step({ owner: server.ownerWith(crowd.token), guest: server.guestOf(race, { secret: SECRET }) });
      } catch (error) {
        if (isExcused?.(error)) await sleep(20);
        else if (server === (await crowd.server)) throw error;
      } finally {
        crowd.inFlight.delete(call);
      }
    }
  }

  function send(fields, race = mainRace) {
    const text = `moment ${serial++}`;
    return persist('uploads', ({ guest }) => guest.send({ text, ...fields }, { 'idempotency-key': text }), race);
  }

  async function carry(file, metadata) {
    const id = await persist('uploads', ({ guest }) => upload(guest, file, { raceId: mainRace.id, ...metadata }, 0));
    await persist('uploads', async ({ guest }) => {
      const { headers } = requireStatus(await guest.call('HEAD', `/uploads/${id}`, undefined, TUS), 200);
      for (let offset = Number(headers.get('upload-offset')); offset < file.length; offset += 16_000) {
        await guest.patch(`/uploads/${id}`, file.subarray(offset, offset + 16_000), patchHeaders(offset));
      }
    });
    return id;
  }

  async function remove(role, address) {
    await persist('deletions', async (callers) => requireStatus(await callers[role].call('DELETE', address), 204, 404));
  }

  const keep = (moment) => ledger.kept.set(moment.id, moment);
  const habits = {
    async photos() {
      keep(await send({ kind: 'cheer' }));
      const small = await send({ kind: 'photo', copy: 'small', file: files.small });
      const uploadId = await carry(files.photo, { momentId: small.id });
      keep(await persist('uploads', ({ guest }) => guest.put(`/moments/${small.id}/full`, { uploadId })));
    },
    async clips() {
      keep(await send({ kind: 'clip', uploadId: await carry(files.clip, { kind: 'clip' }) }));
    },
    async deletions() {
      const moments = [...ledger.kept.values()].filter(({ raceId }) => raceId === mainRace.id);
      if (moments.length < Math.min(ledger.deleted.length + 1, 30)) return;
      const moment = moments.at(serial % 2 ? 0 : -1);
      await remove(serial % 3 ? 'guest' : 'owner', `/moments/${moment.id}`);
      ledger.kept.delete(moment.id);
      ledger.deleted.push(moment);
    },
    async purchases() {
      const name = `Race ${serial++}`;
      const race = await persist('races', async ({ owner }) => {
        const made = (await owner.get('/races')).races.find((other) => other.name === name);
        return made ?? owner.post('/races', { ...RACE_DETAILS, name });
      });
      const receipt = writeTestReceipt(race.id, race.id);
      await persist('purchases', ({ owner }) => owner.post(`/races/${race.id}/purchases`, { receipt }));
      const photo = await send({ kind: 'photo', file: files.small }, race);
      if (ledger.paidRaceIds.size <= ledger.deletedRaceIds.size) return [ledger.paidRaceIds.add(race.id), keep(photo)];
      await remove('owner', `/races/${race.id}`);
      ledger.deletedRaceIds.add(race.id);
      ledger.deleted.push(photo);
    },
  };
  const loops = Object.values(habits).map(async (habit) => {
    for (; !crowd.leaving; await sleep(20)) await habit();
  });
  return Object.assign(crowd, { gone: Promise.all(loops) });
}
