import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { writeTestReceipt } from '@race-story/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { makeClip, offsetOf, patchHeaders, upload } from '../moments/sending';
import { makePhoto, RACE_DETAILS, startServerProcess, temporaryFolder } from '../support';
import { audit, createLedger, tryFilesUnder } from './ledger';

const KILLS = 50;
const TARGETS = ['uploads', 'transcodes', 'purchases', 'deletions'];
const SECRET = 'a-device-secret-for-the-kill-test';

/** Callers who carry on across restarts, repeating whatever got no reply, as the real pages do. */
async function createCrowd(first) {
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
        // Only a kill excuses a failure.
        if (server === (await crowd.server)) throw error;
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
      for (let offset = await offsetOf(guest, id); offset < file.length; offset += 16_000) {
        await guest.patch(`/uploads/${id}`, file.subarray(offset, offset + 16_000), patchHeaders(offset));
      }
    });
    return id;
  }

  async function remove(role, address) {
    const { status } = await persist('deletions', (callers) => callers[role].call('DELETE', address));
    expect([204, 404]).toContain(status);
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

it(`loses nothing, revives nothing and leaves no file when killed ${KILLS} times`, { timeout: 600_000 }, async () => {
  const dataDir = temporaryFolder();
  const crowd = await createCrowd(await startServerProcess({ dataDir }));
  onTestFinished(async () => {
    crowd.leaving = true;
    await (await crowd.server).stop('SIGKILL');
    fs.rmSync(dataDir, { recursive: true });
  });
  const held = () => tryFilesUnder(path.join(dataDir, 'holding')) ?? [];
  const isUnderWay = (target, leftOver) =>
    target === 'transcodes'
      ? held().some((file) => file.endsWith('display.mp4') && !leftOver.includes(file))
      : [...crowd.inFlight].some(({ activity }) => activity === target);

  const hits = Object.fromEntries(TARGETS.map((target) => [target, 0]));
  let leftOver = [];
  let interrupted = 0;
  async function killRepeatedly() {
    for (let kill = 0; kill < KILLS; kill++) {
      const server = await crowd.server;
      // The pauses are spread out, so that kills land at every stage of a request.
      await sleep((kill * 53) % 200);
      await vi.waitUntil(() => isUnderWay(TARGETS[kill % TARGETS.length], leftOver), { timeout: 60_000, interval: 1 });
      await sleep(kill % 7);
      for (const target of TARGETS) if (isUnderWay(target, leftOver)) hits[target]++;
      expect(server.output()).not.toContain('Request failed');
      crowd.server = server.stop('SIGKILL').then(() => {
        leftOver = held();
        interrupted += leftOver.length;
        return startServerProcess({ dataDir });
      });
    }
    crowd.leaving = true;
  }
  await Promise.all([killRepeatedly(), crowd.gone]);

  const findings = await audit(await crowd.server, crowd.token, crowd.ledger);
  const during = TARGETS.map((target) => `${hits[target]} during ${target}`).join(', ');
  console.log(`${KILLS} kills (${during}) caught ${interrupted} files in the holding folder: ${findings}`);
  expect(Math.min(...Object.values(hits))).toBeGreaterThan(0);
});
