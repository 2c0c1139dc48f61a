import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { folderForTest, newInstallation } from './faults/processes';
import { upload } from './moments/sending';
import { filesUnder, furnishedRace, makePhoto, readWhole } from './support';

const succeeds = { code: 0, output: expect.stringContaining('the database as of') };
const failsWith = (words) => ({ code: 1, output: expect.stringContaining(words) });

async function servingInstallation() {
  const installation = await newInstallation();
  const server = await installation.serve();
  const owner = await server.signIn();
  return { installation, server, owner, backup: folderForTest(), ...(await furnishedRace(server, owner)) };
}

describe('a backup', () => {
  it('taken while moments come and go restores whole, on this database and on SQLite', async () => {
    const { installation, server, owner, race, backup } = await servingInstallation();
    const busyRace = await owner.buyPro(await owner.publishedRace());
    const guest = server.guestOf(busyRace);
    const file = await makePhoto({ width: 64, height: 48 });
    await upload(guest, file, { raceId: busyRace.id });
    const photos = await Promise.all(Array.from({ length: 20 }, () => guest.photo(file)));

    let result;
    const backingUp = installation.run('backup', backup).then((ended) => (result = ended));
    while (!result) {
      photos.push(await guest.photo(file));
      await guest.delete(`/moments/${photos.shift().id}`);
    }
    expect(await backingUp).toEqual(succeeds);
    expect(server.output()).not.toContain('failed');
    expect(filesUnder(backup).filter((name) => fs.readFileSync(path.join(backup, name)).includes('Exif\0'))).toEqual(
      [],
    );

    const before = await readWhole(server, owner.token, race.id);
    for (const clusterUrl of new Set([process.env.TEST_POSTGRES_URL ?? '', ''])) {
      const target = await newInstallation(clusterUrl);
      expect(await target.run('restore', backup)).toEqual(succeeds);
      const restoredFiles = filesUnder(path.join(target.dataDir, 'files', busyRace.id));
      const restored = await target.serve();
      expect(await readWhole(restored, owner.token, race.id)).toEqual(before);
      const [{ counts }] = await readWhole(restored, owner.token, busyRace.id);
      expect([20, 21]).toContain(counts.media);
      expect(restoredFiles).toHaveLength(3 * counts.media);
      expect((await restored.guestOf(busyRace, guest).get('/guest/moments')).moments).toHaveLength(counts.media);
    }
  });

  it('overwrites nothing, and is not restored in part', async () => {
    const { installation, backup } = await servingInstallation();
    const empty = await newInstallation();
    expect(await empty.run('restore', backup)).toEqual(failsWith('is not a finished backup'));
    expect(await installation.run('backup', backup)).toEqual(succeeds);
    expect(await installation.run('backup', backup)).toEqual(failsWith('is not empty'));
    expect(await installation.run('restore', backup)).toEqual(failsWith('There is already data here'));

    const photo = path.join(
      backup,
      filesUnder(backup).find((name) => name.endsWith('.jpg')),
    );
    fs.renameSync(photo, `${photo}.moved`);
    expect(await empty.run('restore', backup)).toEqual(failsWith('No rows were restored'));
    fs.renameSync(`${photo}.moved`, photo);
    expect(await empty.run('restore', backup)).toEqual(succeeds);
  });
});
