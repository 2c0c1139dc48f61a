import path from 'node:path';
import { expect, vi } from 'vitest';
import { FILES_FOLDER } from '../../src/storage';
import { filesUnder } from '../support';

/** What the server has told its callers, to hold it to afterwards. Each moment's text is unique. */
export function createLedger() {
  return { kept: new Map(), deleted: [], paidRaceIds: new Set(), deletedRaceIds: new Set() };
}

/** Null where a folder went away while it was being read. */
export function tryFilesUnder(folder) {
  try {
    return filesUnder(folder);
  } catch {
    return null;
  }
}

/** Checks that all that was acknowledged is there, once, that nothing else is, and that no other file is on the disk. */
export async function audit(server, token, ledger) {
  const owner = server.ownerWith(token);
  const { races } = await owner.get('/races');
  const proIds = races.filter((race) => race.isPro).map((race) => race.id);
  expect(new Set(proIds)).toEqual(ledger.paidRaceIds);
  expect((await owner.get('/me/purchases')).purchases).toHaveLength(proIds.length);
  expect(races.filter((race) => ledger.deletedRaceIds.has(race.id))).toEqual([]);

  const patiently = { timeout: 90_000, interval: 200 };
  const moments = await vi.waitFor(async () => {
    const all = (await Promise.all(races.map(owner.moments))).flat();
    expect(all.filter(({ media }) => media && !media.displayUrl?.includes('/display'))).toEqual([]);
    return all;
  }, patiently);
  const describe = ({ id, text, sizeBytes }) => `${id} ${text} ${sizeBytes}`;
  expect(moments.map(describe).sort()).toEqual([...ledger.kept.values()].map(describe).sort());

  const withMedia = moments.filter(({ media }) => media);
  for (const { media, sizeBytes } of withMedia) {
    const [full] = await Promise.all(
      [media.fullUrl, media.displayUrl, media.thumbUrl].map((url) => server.nobody.get(url)),
    );
    expect([full.length, full.includes('Exif'), full.includes('loci')]).toEqual([sizeBytes, false, false]);
  }
  for (const { media } of ledger.deleted.filter((moment) => moment.media)) {
    const { pathname, search } = new URL(media.fullUrl);
    expect((await server.nobody.call('GET', pathname + search)).status).toBe(404);
  }

  // Each moment has just served three files, so any further one is a stray.
  await vi.waitFor(() => {
    expect(filesUnder(path.join(server.dataDir, 'holding'))).toEqual([]);
    expect(filesUnder(path.join(server.dataDir, FILES_FOLDER))).toHaveLength(3 * withMedia.length);
  }, patiently);
  return `${moments.length} moments and ${proIds.length} purchases kept; ${ledger.deleted.length} moments and ${ledger.deletedRaceIds.size} races stayed deleted; no stray file`;
}
