import fs from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../context';
import { removeTree, unlessMissing } from '../files/diskStore';
import { requireFreeBytes } from '../files/room';
import { toRefusal } from '../http/errors';
import type { CleanFile } from '../media';
import { randomId } from '../secrets';
import type { Copy } from './present';
import type { MomentRow } from './tables';

const HEARTBEAT_MS = 10_000;
/** Another process's workspace that has been silent this long belongs to a dead one. */
const SILENT_MS = 120_000;
const LONGEST_WAIT_MS = 3600_000;

const ownWorkspaces = new Set<string>();

type MomentRef = Pick<MomentRow, 'id' | 'raceId'>;

/** A private folder in which one of a moment's files is received or converted. */
export interface Workspace {
  folder: string;
  /** Moves a clean file into the store under a key that was never used before, and returns the key. */
  store(file: CleanFile, copy: Copy): Promise<string>;
}

/** The key of all that belongs to a moment, in the store and in the holding folder alike. */
export function momentFolder({ raceId, id }: MomentRef): string {
  return `${raceId}/moments/${id}`;
}

/**
 * Lends a workspace and removes it afterwards. `use` must name what it stored in the moment's row, or throw.
 * The workspace outlasts that commit, which is how the sweep tells a file that is on its way from a stray one.
 */
export async function withWorkspace<T>(
  ctx: Context,
  moment: MomentRef,
  use: (workspace: Workspace) => Promise<T>,
): Promise<T> {
  const workId = randomId();
  const folder = path.join(ctx.holdingDir, momentFolder(moment), workId);
  const keys: string[] = [];
  const beat = () => fs.utimes(folder, ctx.now(), ctx.now()).catch(() => undefined);
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  ownWorkspaces.add(folder);
  try {
    await fs.mkdir(folder, { recursive: true });
    return await use({
      folder,
      async store(file, copy) {
        const key = `${momentFolder(moment)}/${workId}-${copy}.${file.extension}`;
        keys.push(key);
        await ctx.files.adopt(file.path, key);
        return key;
      },
    });
  } catch (error) {
    if (keys.length > 0) await removeUnusedOrRetry(ctx, moment, keys);
    // An encoder that runs out of room does not always say so, and the file must not take the blame.
    if (toRefusal(error).code === 'bad_file') await requireFreeBytes(ctx, 0);
    throw error;
  } finally {
    clearInterval(heartbeat);
    await removeTree(folder).catch((err: unknown) => ctx.log.error({ err }, 'A workspace is left for the sweep'));
    await removeIfEmpty(path.dirname(folder));
    ownWorkspaces.delete(folder);
  }
}

export function removeIfEmpty(folder: string): Promise<void> {
  return fs.rmdir(folder).catch(() => undefined);
}

export function keysOf(moment: Pick<MomentRow, 'mediaKey' | 'displayKey' | 'thumbKey'>): string[] {
  return [moment.mediaKey, moment.displayKey, moment.thumbKey].filter((key) => key !== null);
}

/** A commit that failed on a lost connection may have happened all the same, so the row decides what is unused. */
async function removeUnused(ctx: Context, moment: MomentRef, keys: string[]): Promise<void> {
  // Waits for that commit, if PostgreSQL is still busy with it.
  if (ctx.settings.databaseUrl)
    await ctx.db.selectFrom('races').select('id').where('id', '=', moment.raceId).forShare().execute();
  const row = await ctx.db.selectFrom('moments').selectAll().where('id', '=', moment.id).executeTakeFirst();
  const unused = row ? keys.filter((key) => !keysOf(row).includes(key)) : [momentFolder(moment)];
  await Promise.all(unused.map((key) => ctx.files.remove(key)));
}

/** The work may have failed because the database is away. If it stays away, the store's sweep takes the files. */
function removeUnusedOrRetry(ctx: Context, moment: MomentRef, keys: string[], waitMs = 500): Promise<void> {
  return removeUnused(ctx, moment, keys).catch(() => {
    if (waitMs < LONGEST_WAIT_MS)
      setTimeout(() => void removeUnusedOrRetry(ctx, moment, keys, 2 * waitMs), waitMs).unref();
  });
}

/** Whether a live process is using a workspace. Only on PostgreSQL can that be another one. */
export async function isWorkspaceInUse(ctx: Context, folder: string): Promise<boolean> {
  if (ownWorkspaces.has(folder)) return true;
  const stats = ctx.settings.databaseUrl ? await unlessMissing(fs.stat(folder)) : null;
  return stats !== null && ctx.now().getTime() - stats.mtimeMs < SILENT_MS;
}
