import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';

/** Resolves to null where the file or folder does not exist. */
export async function unlessMissing<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Retries, because a writer that has not yet heard of the deletion may be adding to the folder. */
export function removeTree(target: string): Promise<void> {
  return fs.rm(target, { recursive: true, force: true, maxRetries: 3 });
}

/** Waits until a file, or a folder’s list of names, is on the disk. */
export async function flush(target: string): Promise<void> {
  const handle = await fs.open(target);
  await handle.sync().finally(() => handle.close());
}

/** Keeps files under `root`, which must be on the same file system as the holding folder. */
export function diskStore(root: string): FileStore {
  const locate = (key: string): string => path.join(root, key);
  return {
    async adopt(localPath, key) {
      const target = locate(key);
      await Promise.all([flush(localPath), fs.mkdir(path.dirname(target), { recursive: true })]);
      await fs.rename(localPath, target);
      await flush(path.dirname(target));
    },
    async open(key) {
      const stats = await unlessMissing(fs.stat(locate(key)));
      return (
        stats && {
          size: stats.size,
          read: (range, highWaterMark) => createReadStream(locate(key), { ...range, highWaterMark }),
        }
      );
    },
    withLocalCopy: (key, use) => use(locate(key)),
    remove: (key) => removeTree(locate(key)),
    list: async (folder) => (await unlessMissing(fs.readdir(locate(folder)))) ?? [],
  };
}
