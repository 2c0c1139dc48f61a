import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { tryFilesUnder } from './faults/ledger';
import { databaseOf, newInstallation } from './faults/processes';
import { makeClip, openForm } from './moments/sending';
import { filesUnder, finishedExport, furnishedRace, makePhoto } from './support';

const patiently = { timeout: 60_000, interval: 2 };

function untilHeld({ dataDir }, ending) {
  return vi.waitUntil(
    () => tryFilesUnder(path.join(dataDir, 'holding'))?.some((name) => name.endsWith(ending)),
    patiently,
  );
}

describe('a server that is told to stop', () => {
  it('finishes the upload in progress, parks the transcode and the waiting alert, and leaves no original', async () => {
    const installation = await newInstallation();
    const server = await installation.serve();
    const owner = await server.signIn();
    await owner.patch('/me', { notificationsEnabled: true });
    const race = await owner.publishedRace();
    const guest = server.guestOf(race);
    await guest.cheer();
    await expect.poll(async () => (await owner.get('/me/alerts')).alerts, patiently).toHaveLength(1);
    const photo = await makePhoto();
    const form = openForm(server, guest, race, { kind: 'photo' });
    form.request.write(photo.subarray(0, 2000));
    await untilHeld(server, 'original');
    await guest.send({ kind: 'clip', file: makeClip({ seconds: 8, size: '960x540', codec: 'mpeg4' }) });
    await untilHeld(server, 'display.mp4');

    const stopping = server.stop('SIGTERM');
    await vi.waitFor(() => expect(server.nobody.get('/health')).rejects.toThrow(), patiently);
    expect((await form.finish(photo.subarray(2000))).status).toBe(201);
    expect(await stopping).toBe(0);
    expect(filesUnder(path.join(server.dataDir, 'holding'))).toEqual([]);

    const back = (await installation.serve()).ownerWith(owner.token);
    const statuses = async () => (await back.moments(race)).map(({ media }) => media?.status);
    await expect.poll(statuses, { timeout: 60_000 }).toEqual([undefined, 'ready', 'ready']);
    const alerts = async () => (await back.get('/me/alerts')).alerts.map(({ body }) => body);
    expect(await alerts()).toEqual(['1 new moment']);
    const db = await databaseOf(installation);
    await vi.waitFor(
      () => db.updateTable('jobs').set({ runAt: new Date().toISOString() }).where('kind', '=', 'alert').execute(),
      patiently,
    );
    await expect.poll(alerts, { timeout: 60_000 }).toEqual(['1 new moment', '2 new moments']);
  });
});

describe.skipIf(process.env.TEST_POSTGRES_URL)('on SQLite', () => {
  it('an export that a kill cut short is made after the restart', async () => {
    const installation = await newInstallation();
    const server = await installation.serve();
    const owner = await server.signIn();
    const { race, zip } = await furnishedRace(server, owner);
    const { length } = await owner.get(zip.downloadUrl);

    // A pipe in the photo's place holds the zip half-way.
    const photo = path.join(
      server.dataDir,
      filesUnder(server.dataDir).find((name) => name.endsWith('full.jpg')),
    );
    fs.renameSync(photo, `${photo}.aside`);
    execFileSync('mkfifo', [photo]);
    await owner.post(`/races/${race.id}/exports`, { kind: 'zip' });
    await untilHeld(server, '.zip');
    await server.stop('SIGKILL');
    fs.renameSync(`${photo}.aside`, photo);

    const back = (await installation.serve()).ownerWith(owner.token);
    expect(await back.get((await finishedExport(back, race, 'zip')).downloadUrl)).toHaveLength(length);
    const zips = filesUnder(server.dataDir).filter((name) => name.endsWith('.zip'));
    expect(zips).toHaveLength(1);
    expect(String(execFileSync('unzip', ['-t', zips[0]], { cwd: server.dataDir }))).toContain('No errors detected');
  });

  it('a second server on the same folder is refused', async () => {
    const installation = await newInstallation();
    await installation.serve();
    await expect(installation.serve()).rejects.toThrow('Another server is using');
  });
});
