import fs from 'node:fs/promises';
import path from 'node:path';
import { type Db, openSqlite } from '../db/database';
import { removeTree, unlessMissing } from '../files/diskStore';
import { type Settings, SetupError } from '../settings';
import { DATABASE_FILE, FILES_FOLDER, openStorage } from '../storage';
import { BACKUP_RECEIPT, type BackupReceipt } from './backup';
import { copyTables } from './copyTables';
import { copyStoredFile, listFileKeys } from './storedFiles';

async function requireEmpty(db: Db): Promise<void> {
  if (
    await db
      .selectFrom('users')
      .select('id')
      .unionAll(db.selectFrom('purchases').select('id'))
      .limit(1)
      .executeTakeFirst()
  ) {
    throw new SetupError(
      'There is already data here. Restore into a new DATA_DIR, and a new database if you use DATABASE_URL.',
    );
  }
}

/** Files go first and rows last, in one transaction, so a restore that is cut short can simply be run again. */
export async function restore(settings: Settings, folder: string): Promise<BackupReceipt> {
  const receiptText = await unlessMissing(fs.readFile(path.join(folder, BACKUP_RECEIPT), 'utf8'));
  if (!receiptText) throw new SetupError(`${folder} is not a finished backup: it has no ${BACKUP_RECEIPT}.`);
  const receipt = JSON.parse(receiptText) as BackupReceipt;

  const target = (await openStorage(settings)).database.db;
  // Opening a database migrates it, so a copy is opened and the backup stays as it was.
  const scratch = path.join(settings.dataDir, 'restoring');
  let source: Db | undefined;
  try {
    await requireEmpty(target);
    await removeTree(scratch);
    if (!(await copyStoredFile(DATABASE_FILE, folder, scratch)))
      throw new SetupError(`The backup has lost ${DATABASE_FILE}.`);
    await fs.chmod(path.join(scratch, DATABASE_FILE), 0o600);
    source = (await openSqlite(path.join(scratch, DATABASE_FILE))).db;
    for (const key of await listFileKeys(source)) {
      const found = await copyStoredFile(
        key,
        path.join(folder, FILES_FOLDER),
        path.join(settings.dataDir, FILES_FOLDER),
      );
      if (!found && !receipt.missing.includes(key))
        throw new SetupError(`The backup has lost ${FILES_FOLDER}/${key}. No rows were restored.`);
    }
    await copyTables(source, target);
    return receipt;
  } finally {
    await Promise.all([source?.destroy(), target.destroy()]);
    await removeTree(scratch);
  }
}
