import fs from 'node:fs/promises';
import path from 'node:path';
import { type Db, openSqlite } from '../db/database';
import { unlessMissing } from '../files/diskStore';
import { type Settings, SetupError } from '../settings';
import { DATABASE_FILE, FILES_FOLDER, openStorage } from '../storage';
import { copyTables } from './copyTables';
import { copyStoredFile, listFileKeys } from './storedFiles';

/** Written last, so a backup that was cut short is never taken for a whole one. */
export const BACKUP_RECEIPT = 'backup.json';

export interface BackupReceipt {
  takenAt: string;
  files: number;
  /** Files that rows referred to and the server's own folder did not have. */
  missing: string[];
}

function snapshot(source: Db, target: Db, isPostgres: boolean): Promise<void> {
  // A SQLite transaction always reads one moment's state. A PostgreSQL one has to be asked.
  const reading = isPostgres ? source.transaction().setIsolationLevel('repeatable read') : source.transaction();
  return reading.execute((trx) => copyTables(trx, target));
}

/**
 * Copies the rows as of one moment, and the files that they refer to. A stored file never changes, but it can be
 * deleted before its turn. Then the rows are read again, and only what is new is copied.
 */
async function copyConsistently(settings: Settings, source: Db, target: Db, folder: string): Promise<BackupReceipt> {
  const [from, to] = [path.join(settings.dataDir, FILES_FOLDER), path.join(folder, FILES_FOLDER)];
  const copied = new Set<string>();
  const absentBefore = new Set<string>();
  for (;;) {
    const takenAt = new Date().toISOString();
    await snapshot(source, target, Boolean(settings.databaseUrl));
    const keys = await listFileKeys(target);
    const missing = [];
    for (const key of keys) {
      if (copied.has(key) || (await copyStoredFile(key, from, to))) copied.add(key);
      else missing.push(key);
    }
    // A file that is still referred to after it was seen to be absent is lost, not deleted. Waiting will not help.
    if (missing.every((key) => absentBefore.has(key))) {
      for (const key of copied) if (!keys.has(key)) await fs.rm(path.join(to, key));
      return { takenAt, files: keys.size - missing.length, missing };
    }
    for (const key of missing) absentBefore.add(key);
  }
}

export async function backUp(settings: Settings, folder: string): Promise<BackupReceipt> {
  if (!settings.databaseUrl && !(await unlessMissing(fs.stat(path.join(settings.dataDir, DATABASE_FILE))))) {
    throw new SetupError(
      `There is no data in ${settings.dataDir}. Set DATA_DIR, and DATABASE_URL if the server uses one.`,
    );
  }
  await fs.mkdir(folder, { recursive: true });
  if ((await fs.readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder.`);

  const source = (await openStorage(settings)).database.db;
  const target = (await openSqlite(path.join(folder, DATABASE_FILE))).db;
  const receipt = await copyConsistently(settings, source, target, folder).finally(() =>
    Promise.all([source.destroy(), target.destroy()]),
  );
  await fs.writeFile(path.join(folder, BACKUP_RECEIPT), `${JSON.stringify(receipt, null, 2)}\n`, { flush: true });
  return receipt;
}
