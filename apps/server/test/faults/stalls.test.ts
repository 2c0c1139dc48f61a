import fs from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { outboxMailer } from '../../src/mail/mailer';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { openStorage } from '../../src/storage';
import { offsetOf, openForm, openRequest, patchHeaders, upload } from '../moments/sending';
import { BUILD_DIR, clientFor, makePhoto, temporaryFolder } from '../support';
import { audit, createLedger, tryFilesUnder } from './ledger';

const EACH_KIND = 25;

/** A server on a real disk, with a way to bring the time limit on its open connections forward. */
async function startWatchedServer() {
  const settings = readSettings({ PORT: '0', DATA_DIR: temporaryFolder() });
  const mailer = outboxMailer(path.join(settings.dataDir, 'outbox'), () => undefined);
  const running = await startServer({ settings, mailer, buildDir: BUILD_DIR, ...(await openStorage(settings)) });
  onTestFinished(async () => {
    running.app.server.closeAllConnections();
    await running.stop();
    fs.rmSync(settings.dataDir, { recursive: true });
  });
  const requests = [];
  running.app.server.on('request', (request) => requests.push(request));
  return {
    ...clientFor(`http://127.0.0.1:${running.port}`, settings.dataDir),
    runOutTimeLimits() {
      for (const { socket } of requests.filter((request) => !request.complete)) {
        expect(socket.timeout).toBe(120_000);
        socket.setTimeout(1);
      }
    },
  };
}

it('serves others beside stalled clients, then drops them and keeps only what can be resumed', async () => {
  const server = await startWatchedServer();
  const owner = await server.signIn();
  const race = await owner.buyPro(await owner.publishedRace());
  const ledger = createLedger();
  ledger.paidRaceIds.add(race.id);
  const keep = (moment) => ledger.kept.set(moment.id, moment);
  const file = await makePhoto({ width: 320, height: 240 });
  const start = file.subarray(0, 2000);
  const holding = path.join(server.dataDir, 'holding');

  const stalled = await Promise.all(
    Array.from({ length: EACH_KIND }, async () => {
      const guest = server.guestOf(race);
      const uploadId = await upload(guest, file, { raceId: race.id }, 0);
      const form = openForm(server, guest, race, { kind: 'photo' }, { 'idempotency-key': 'stalled' });
      const patch = openRequest(server, 'PATCH', `/uploads/${uploadId}`, { ...guest.headers, ...patchHeaders(0) });
      for (const { request } of [form, patch]) request.write(start);
      return { guest, uploadId, replies: [form.reply, patch.reply] };
    }),
  );
  await vi.waitFor(() => expect(tryFilesUnder(holding)).toHaveLength(2 * EACH_KIND), 30_000);

  // A stalled request holds no lock, no place in a queue and not even its own idempotency key.
  keep(await stalled[0].guest.send({ kind: 'photo', file }, { 'idempotency-key': 'stalled' }));
  keep(await owner.approve(await server.guestOf(race).cheer()));
  expect((await server.nobody.get(race.shareUrl)).moments).toHaveLength(1);

  server.runOutTimeLimits();
  expect(new Set(await Promise.all(stalled.flatMap(({ replies }) => replies)))).toEqual(new Set([null]));
  await vi.waitFor(() => expect(tryFilesUnder(holding)).toHaveLength(EACH_KIND), 30_000);

  for (const { guest, uploadId } of stalled) {
    expect(await offsetOf(guest, uploadId)).toBe(start.length);
    await guest.patch(`/uploads/${uploadId}`, file.subarray(start.length), patchHeaders(start.length));
    keep(await guest.send({ kind: 'photo', uploadId }));
  }
  console.log(
    `${2 * EACH_KIND} stalled clients dropped, ${EACH_KIND} resumed: ${await audit(server, owner.token, ledger)}`,
  );
});
