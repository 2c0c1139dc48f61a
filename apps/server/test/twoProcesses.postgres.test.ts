import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { audit, createLedger, tryFilesUnder } from './faults/ledger';
import { databaseOf, newInstallation } from './faults/processes';
import { makeClip, offsetOf, openForm, openRequest, outcome, patchHeaders, trySend, upload } from './moments/sending';
import { makeExport, makePhoto, RACE_DETAILS } from './support';

const patiently = { timeout: 60_000 };

/** Two processes, started together on one empty database and one folder. */
async function startPair() {
  const installation = await newInstallation();
  const servers = await Promise.all([installation.serve(), installation.serve()]);
  const { token } = await servers[0].signIn();
  const owners = servers.map((server) => server.ownerWith(token));
  /** Makes `count` calls at once, to each process in turn, and counts the outcomes. */
  async function tally(count, call) {
    const outcomes = {};
    for (const reply of await Promise.all(Array.from({ length: count }, (_, turn) => call(servers[turn % 2])))) {
      outcomes[outcome(reply)] = (outcomes[outcome(reply)] ?? 0) + 1;
    }
    return outcomes;
  }
  return { installation, servers, owners, token, tally, race: await owners[1].publishedRace() };
}

describe('two processes on one PostgreSQL and one folder', () => {
  it('share every cap and sign-in limit', async () => {
    const { servers, owners, token, race, tally } = await startPair();
    const addRace = (server) => server.ownerWith(token).call('POST', '/races', RACE_DETAILS);
    expect(await tally(8, addRace)).toEqual({ 201: 2, '403 race_limit': 6 });
    const cheer = { kind: 'cheer', text: 'Go!' };
    expect(await tally(16, (server) => trySend(server.guestOf(race), race, cheer))).toEqual({
      201: 10,
      '409 race_full': 6,
    });
    const photo = { kind: 'photo', file: await makePhoto({ width: 64, height: 48 }) };
    const send = (headers?) => (server) => trySend(server.ownerWith(token), race, photo, headers);
    expect(await tally(6, send({ 'idempotency-key': 'once' }))).toEqual({ 201: 1, 200: 5 });
    expect(await tally(54, send())).toEqual({ 201: 49, '409 race_full': 5 });
    expect((await owners[0].get(`/races/${race.id}`)).counts).toMatchObject({ media: 50, contributors: 10 });
    expect(tryFilesUnder(path.join(servers[0].dataDir, 'files'))).toHaveLength(150);

    const ask = (email) => (server) => server.nobody.call('POST', '/auth/code', { email });
    const verify = (email, code) => (server) => server.nobody.call('POST', '/auth/verify', { email, code });
    expect(await tally(8, ask('eager@example.com'))).toEqual({ 204: 5, '429 rate_limited': 3 });
    for (const [email, wrongTries, outcomes] of [
      ['careful@example.com', 0, { 200: 1, '400 bad_input': 3 }],
      ['guessing@example.com', 5, { '400 bad_input': 4 }],
    ]) {
      await tally(1, ask(email));
      const code = servers[0].codeFor(email);
      await tally(wrongTries, verify(email, code === '000000' ? '000001' : '000000'));
      expect(await tally(4, verify(email, code))).toEqual(outcomes);
    }
  });

  it('show each other’s approvals, deletions and revocations at once, and send one alert between them', async () => {
    const { installation, servers, owners, race, tally } = await startPair();
    const [owner] = owners;
    const viewed = (address) => servers[1].nobody.call('GET', address.replace(servers[0].url, ''));
    const shown = async () => (await viewed(race.shareUrl)).body.moments;
    const alerts = async () => (await owner.get('/me/alerts')).alerts.map(({ body }) => body);
    await owner.patch('/me', { notificationsEnabled: true });

    const photo = await servers[0].guestOf(race).photo();
    expect(await shown()).toEqual([]);
    await owner.approve(photo);
    const [{ media }] = await shown();
    expect((await viewed(media.fullUrl)).status).toBe(200);
    await owner.delete(`/moments/${photo.id}`);
    expect([await shown(), (await viewed(media.fullUrl)).status]).toEqual([[], 404]);
    await owner.post(`/races/${race.id}/revoke`);
    expect((await viewed(race.shareUrl)).status).toBe(404);

    await expect.poll(alerts, patiently).toEqual(['1 new moment']);
    await tally(6, (server) => trySend(server.guestOf(race), race, { kind: 'cheer', text: 'Go!' }));
    const { downloadUrl } = await makeExport(owner, await owner.buyPro(race), 'zip');
    expect([(await viewed(downloadUrl)).status, await alerts()]).toEqual([200, ['1 new moment']]);
    const db = await databaseOf(installation);
    await vi.waitFor(async () => {
      const waiting = await db.selectFrom('jobs').select('runAt').where('kind', '=', 'alert').execute();
      expect(waiting.map(({ runAt }) => Math.ceil((Date.parse(runAt) - Date.now()) / 60_000))).toEqual([5]);
    }, patiently);
    await db.updateTable('jobs').set({ runAt: new Date().toISOString() }).where('kind', '=', 'alert').execute();
    await expect.poll(alerts, patiently).toEqual(['1 new moment', '6 new moments']);
  });

  it('finish the upload and the transcode of one that is killed, and clear up after it', async () => {
    const installation = await newInstallation();
    const doomed = await installation.serve();
    const owner = await doomed.signIn();
    const race = await owner.publishedRace();
    const guest = doomed.guestOf(race);
    const file = await makePhoto();
    const uploadId = await upload(guest, file, { raceId: race.id }, 0);
    const patch = openRequest(doomed, 'PATCH', `/uploads/${uploadId}`, { ...guest.headers, ...patchHeaders(0) });
    for (const { request } of [patch, openForm(doomed, guest, race, { kind: 'photo' })])
      request.write(file.subarray(0, 2000));
    const clip = await guest.send({ kind: 'clip', file: makeClip({ seconds: 8, size: '960x540', codec: 'mpeg4' }) });
    const holding = path.join(doomed.dataDir, 'holding');
    await vi.waitUntil(() => tryFilesUnder(holding)?.some((name) => name.endsWith('display.mp4')), {
      ...patiently,
      interval: 2,
    });
    await doomed.stop('SIGKILL');

    // Another process's work is left alone until it has been silent for two minutes.
    for (const name of tryFilesUnder(holding)) fs.utimesSync(path.join(holding, path.dirname(name)), 0, 0);
    const [other] = await Promise.all([installation.serve(), installation.serve()]);
    const returning = other.guestOf(race, guest);
    expect(await offsetOf(returning, uploadId)).toBe(2000);
    await returning.patch(`/uploads/${uploadId}`, file.subarray(2000), patchHeaders(2000));
    const ledger = createLedger();
    for (const moment of [clip, await returning.send({ kind: 'photo', uploadId })]) ledger.kept.set(moment.id, moment);
    await audit(other, owner.token, ledger);
  });
});
