import fs from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { databaseOf, newInstallation } from './faults/processes';
import { makeClip, upload } from './moments/sending';
import { filesUnder, furnishedRace, makeExport, makePhoto, readWhole } from './support';

/** The files that hold any of the words, in their names or their bytes. On SQLite the database is among them. */
function filesMentioning(folder, ...words) {
  return filesUnder(folder).filter((name) =>
    words.some((word) => name.includes(word) || fs.readFileSync(path.join(folder, name)).includes(word)),
  );
}

async function fullAccount(server, word) {
  const owner = await server.signIn(`${word.toLowerCase()}@example.com`);
  const { race, guest, photo, zip } = await furnishedRace(server, owner, word);
  const poster = await makeExport(owner, race, 'poster');
  await upload(guest, await makePhoto(), { raceId: race.id }, 500);
  await guest.send({ kind: 'clip', file: makeClip() }, { 'idempotency-key': 'clip' });
  await server.nobody.post('/auth/code', { email: owner.email });
  const links = [race.shareUrl, race.inviteUrl, photo.media.fullUrl, zip.downloadUrl, poster.downloadUrl];
  return { owner, race, guest, links, traces: [word, owner.email, owner.user.id, race.id, race.inviteToken] };
}

it('leaves no row, file or text of a deleted account, and all of another’s', async () => {
  const installation = await newInstallation();
  const server = await installation.serve();
  const [leaving, staying] = [await fullAccount(server, 'Zanzibar'), await fullAccount(server, 'Quixote')];
  const readStaying = () => readWhole(server, staying.owner.token, staying.race.id);
  await expect
    .poll(async () => (await staying.owner.moments(staying.race)).at(-1).media.displayUrl, { timeout: 60_000 })
    .toContain('/display');
  const before = await readStaying();
  expect(filesMentioning(server.dataDir, ...leaving.traces).length).toBeGreaterThan(5);

  await leaving.owner.delete('/me');
  expect(filesMentioning(server.dataDir, ...leaving.traces)).toEqual([]);
  for (const link of leaving.links) expect((await server.nobody.call('GET', link)).status).toBe(404);
  expect((await leaving.owner.call('GET', '/me')).status).toBe(401);
  expect(await leaving.guest.get('/guest/moments')).toEqual({ moments: [] });
  expect(await readStaying()).toEqual(before);

  const cheer = await staying.guest.cheer('Words that I regret', { nickname: 'Somebody else' });
  await staying.guest.delete(`/moments/${cheer.id}`);
  expect(filesMentioning(server.dataDir, cheer.text, cheer.nickname)).toEqual([]);
  await staying.owner.delete(`/races/${staying.race.id}`);
  expect(filesMentioning(server.dataDir, staying.race.id, staying.race.name, 'Quixote fan')).toEqual([]);

  await staying.owner.delete('/me');
  expect(filesUnder(server.dataDir).filter((name) => name.includes(path.sep))).toEqual([]);
  const db = await databaseOf(installation);
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== 'identity');
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  const nobody = { userId: null, raceId: null, providerRef: null, createdAt: null };
  expect(rows.flat()).toEqual(
    Array(2).fill({ id: expect.any(String), ...nobody, amountMinor: 499, currency: 'GBP', status: 'paid' }),
  );
});
