import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { writeTestReceipt } from '@race-story/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  makeClip,
  offsetOf,
  openForm,
  outcome,
  patchHeaders,
  startUpload,
  trySend,
  upload,
  useRaceDay,
} from '../moments/support';
import { makePhoto, startServerProcess, temporaryFolder } from '../support';
import { audit, createLedger, tryFilesUnder } from './ledger';

const ROUNDS = 50;
const KB = 1024;

/** The built server on a 48 MB disk of its own. The test is skipped where none can be mounted, which takes root. */
async function onSmallDisk(skip) {
  const disk = temporaryFolder();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', disk]).status !== 0) {
    fs.rmdirSync(disk);
    skip('A tmpfs cannot be mounted here');
  }
  onTestFinished(() => {
    spawnSync('umount', ['-l', disk]);
    fs.rmdirSync(disk);
  });
  const server = await startServerProcess({ dataDir: path.join(disk, 'data') });
  onTestFinished(() => server.stop('SIGKILL'));
  const owner = await server.signIn();
  const race = await owner.publishedRace();
  const ballast = path.join(disk, 'ballast');
  return {
    server,
    owner,
    race,
    guest: server.guestOf(race),
    fill(leaveBytes) {
      const { bavail, bsize } = fs.statfsSync(disk);
      try {
        fs.writeFileSync(ballast, Buffer.alloc(bavail * bsize - leaveBytes));
      } catch (error) {
        // The server wrote something meanwhile.
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => fs.rmSync(ballast),
  };
}

describe('on a real disk', () => {
  it('stops taking files while there is still room to cheer and to delete', async ({ skip }) => {
    const { owner, race, guest, fill, free } = await onSmallDisk(skip);
    const photo = await guest.photo();
    fill(2000 * KB);
    const refused = await trySend(guest, race, { kind: 'photo', file: await makePhoto() });
    expect([outcome(refused), refused.body.error.message]).toEqual(['507 disk_full', expect.stringMatching(/disk/)]);
    expect(outcome(await startUpload(guest, 1000, { raceId: race.id, kind: 'clip' }))).toBe('507 disk_full');
    expect((await guest.cheer()).state).toBe('pending');
    expect(outcome(await guest.call('DELETE', `/moments/${photo.id}`))).toBe('204');

    free();
    fill(0);
    expect(outcome(await owner.call('PATCH', `/races/${race.id}`, { name: 'No room' }))).toBe('507 disk_full');
  });

  it(
    `keeps its word when the disk fills ${ROUNDS} times under work in progress`,
    { timeout: 300_000 },
    async ({ skip }) => {
      const { server, owner, race, guest, fill, free } = await onSmallDisk(skip);
      const files = {
        photo: await makePhoto({ width: 1200, height: 900 }),
        clip: makeClip({ seconds: 2, codec: 'mpeg4' }),
      };
      const ledger = createLedger();
      const tally = { accepted: 0, refused: 0 };
      function isAccepted(reply) {
        if (reply.status >= 300) expect(outcome(reply), server.output().slice(-2000)).toBe('507 disk_full');
        tally[reply.status < 300 ? 'accepted' : 'refused']++;
        return reply.status < 300;
      }
      const note = (reply) => isAccepted(reply) && ledger.kept.set(reply.body.id, reply.body);
      const originals = () =>
        tryFilesUnder(path.join(server.dataDir, 'holding'))?.filter((file) => file.endsWith('original'));

      for (let round = 0; round < ROUNDS; round++) {
        const kind = round % 5 === 2 ? 'clip' : 'photo';
        const form = openForm(server, guest, race, { kind, text: `form ${round}` });
        form.request.write(files[kind].subarray(0, 2000));
        await vi.waitUntil(() => originals()?.length === 1, { timeout: 20_000, interval: 5 });
        const uploadId = await upload(guest, files.photo, { raceId: race.id }, 0);
        const forSale = round % 5 === 0 && (await owner.createRace({ points: null }));

        // From no room at all to enough for everything, so that each step in turn is the one that fails.
        fill(Math.round(round ** 2 / 12) * 4 * KB);
        note(await form.finish(files[kind].subarray(2000)));
        if (isAccepted(await guest.call('PATCH', `/uploads/${uploadId}`, files.photo, patchHeaders(0)))) {
          note(await trySend(guest, race, { kind: 'photo', text: `resumed ${round}`, uploadId }));
        }
        note(await trySend(guest, race, { kind: 'cheer', text: `cheer ${round}` }));
        const receipt = forSale && writeTestReceipt(forSale.id, forSale.id);
        const isPaid = forSale && isAccepted(await owner.call('POST', `/races/${forSale.id}/purchases`, { receipt }));
        const [oldest] = ledger.kept.values();
        if (oldest && isAccepted(await guest.call('DELETE', `/moments/${oldest.id}`))) {
          ledger.kept.delete(oldest.id);
          ledger.deleted.push(oldest);
        }
        expect((await server.nobody.call('GET', race.shareUrl)).status).toBe(200);

        free();
        if (isPaid) ledger.paidRaceIds.add(forSale.id);
        else if (forSale) await owner.delete(`/races/${forSale.id}`);
        // A sender who was refused before the upload was looked at gives it up.
        if (await offsetOf(guest, uploadId)) await guest.delete(`/uploads/${uploadId}`, undefined, patchHeaders(0));
      }

      const findings = await audit(server, owner.token, ledger);
      console.log(`${ROUNDS} full disks (${tally.refused} requests refused, ${tally.accepted} accepted): ${findings}`);
      expect(Math.min(tally.accepted, tally.refused)).toBeGreaterThan(0);
    },
  );
});

describe('on a store that reports a full disk', () => {
  const day = useRaceDay();

  it.each([1, 2, 3])('says so and keeps nothing when copy %i of a photo does not fit', async (failing) => {
    const { files } = day.server;
    const { adopt } = files;
    let copies = 0;
    const full = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    const spy = vi
      .spyOn(files, 'adopt')
      .mockImplementation((...move) => (++copies % 3 === failing % 3 ? Promise.reject(full) : adopt(...move)));
    const file = await makePhoto();
    const key = { 'idempotency-key': 'retried' };
    const uploadId = await upload(day.guest, file, { raceId: day.race.id });
    for (const source of [{ file }, { uploadId }]) {
      expect(outcome(await trySend(day.guest, day.race, { kind: 'photo', ...source }, key))).toBe('507 disk_full');
    }
    expect([day.stored(), day.held(), await day.owner.moments(day.race)]).toEqual([[], [], []]);

    spy.mockRestore();
    expect(outcome(await trySend(day.guest, day.race, { kind: 'photo', file }, key))).toBe('201');
  });
});
