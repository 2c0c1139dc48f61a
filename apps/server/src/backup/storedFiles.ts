import { constants } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Db } from '../db/database';
import { flush, unlessMissing } from '../files/diskStore';

/** The key of every file that a row refers to. */
export async function listFileKeys(db: Db): Promise<Set<string>> {
  const moments = await db.selectFrom('moments').select(['mediaKey', 'displayKey', 'thumbKey']).execute();
  const exports = await db.selectFrom('exports').select('fileKey').execute();
  return new Set([...moments, ...exports].flatMap((row) => Object.values(row)).filter((key) => key !== null));
}

/** Copies one file between two file folders. False where the source has none. */
export async function copyStoredFile(key: string, fromFolder: string, toFolder: string): Promise<boolean> {
  const target = path.join(toFolder, key);
  await fs.mkdir(path.dirname(target), { recursive: true });
  if ((await unlessMissing(fs.copyFile(path.join(fromFolder, key), target, constants.COPYFILE_FICLONE))) === null)
    return false;
  await flush(target);
  return true;
}
