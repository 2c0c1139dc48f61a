import fs from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../context';
import { removeTree, unlessMissing } from '../files/diskStore';
import { expireUploads } from '../uploads/uploads';
import { isWorkspaceInUse, keysOf, momentFolder, removeIfEmpty } from './workspace';

// Files are always listed first and the database is asked afterwards. Whatever was listed either has its row by then
// or has a workspace that is still in use, so the sweep is safe beside work in any process.

/** The store, or the holding folder seen the same way. */
type Place = Pick<Context['files'], 'list' | 'remove'>;

function holdingPlace({ holdingDir }: Context): Place {
  return {
    list: async (folder) => (await unlessMissing(fs.readdir(path.join(holdingDir, folder)))) ?? [],
    remove: (key) => removeTree(path.join(holdingDir, key)),
  };
}

/** Only names that this server could have made. A mounted disk has `lost+found`, and a file manager leaves its own. */
async function listIds(place: Place, folder: string): Promise<string[]> {
  return (await place.list(folder)).filter((name) => /^[0-9a-f]{24}$/.test(name));
}

/** Removes abandoned uploads and dead processes' work, with whatever that work had already stored. */
export async function sweepHoldingFolder(ctx: Context, signal?: AbortSignal): Promise<void> {
  await expireUploads(ctx);
  const holding = holdingPlace(ctx);
  for await (const raceId of liveRacesIn(ctx, holding, signal)) {
    if ((await holding.list(`${raceId}/moments`)).length > 0) await sweepMoments(ctx, raceId);
    await sweepByRows(
      holding,
      `${raceId}/uploads`,
      ctx.db.selectFrom('uploads').select('id').where('raceId', '=', raceId),
    );
    await sweepByRows(holding, `${raceId}/exports`, exportsOf(ctx, raceId).where('status', '=', 'queued'));
  }
}

/** Removes every stored file that no row names. */
export async function sweepStore(ctx: Context, signal?: AbortSignal): Promise<void> {
  for await (const raceId of liveRacesIn(ctx, ctx.files, signal)) {
    await sweepMoments(ctx, raceId);
    await sweepByRows(ctx.files, `${raceId}/exports`, exportsOf(ctx, raceId).where('status', '!=', 'failed'));
  }
}

function exportsOf(ctx: Context, raceId: string) {
  return ctx.db.selectFrom('exports').select('id').where('raceId', '=', raceId);
}

/** Yields the races that have a folder in the place, and removes the folders of those that no longer exist. */
async function* liveRacesIn(ctx: Context, place: Place, signal?: AbortSignal): AsyncGenerator<string> {
  for (const raceId of await listIds(place, '')) {
    if (signal?.aborted) return;
    if (await ctx.db.selectFrom('races').select('id').where('id', '=', raceId).executeTakeFirst()) yield raceId;
    else await place.remove(raceId);
  }
}

/** Keeps the entries whose names begin with the id of one of the rows. */
async function sweepByRows(
  place: Place,
  folder: string,
  query: { execute(): Promise<{ id: string }[]> },
): Promise<void> {
  const names = await place.list(folder);
  const rows = names.length > 0 ? await query.execute() : [];
  for (const name of names) {
    if (!rows.some(({ id }) => name.startsWith(id))) await place.remove(`${folder}/${name}`);
  }
}

/** Removes the workspaces of dead processes, and returns the ids of the moments that are being worked on. */
async function sweepWorkspaces(ctx: Context, raceId: string): Promise<Set<string>> {
  const holding = holdingPlace(ctx);
  const busy = new Set<string>();
  for (const id of await listIds(holding, `${raceId}/moments`)) {
    const key = momentFolder({ raceId, id });
    for (const name of await holding.list(key)) {
      if (await isWorkspaceInUse(ctx, path.join(ctx.holdingDir, key, name))) busy.add(id);
      else await holding.remove(`${key}/${name}`);
    }
    await removeIfEmpty(path.join(ctx.holdingDir, key));
  }
  return busy;
}

async function sweepMoments(ctx: Context, raceId: string): Promise<void> {
  const stored = new Map<string, string[]>();
  for (const id of await listIds(ctx.files, `${raceId}/moments`)) {
    const folder = momentFolder({ raceId, id });
    stored.set(
      id,
      (await ctx.files.list(folder)).map((name) => `${folder}/${name}`),
    );
  }
  const busy = await sweepWorkspaces(ctx, raceId);
  const rows = await ctx.db
    .selectFrom('moments')
    .select(['id', 'mediaKey', 'displayKey', 'thumbKey'])
    .where('raceId', '=', raceId)
    .execute();
  const inUse = new Map(rows.map((row) => [row.id, keysOf(row)]));

  for (const [id, keys] of stored) {
    if (busy.has(id)) continue;
    const kept = inUse.get(id);
    const strays = kept ? keys.filter((key) => !kept.includes(key)) : [momentFolder({ raceId, id })];
    for (const key of strays) await ctx.files.remove(key);
  }
}
