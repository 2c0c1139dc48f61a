import fs from 'node:fs/promises';
import path from 'node:path';
import { type Database, type Db, openPostgres, openSqlite } from './db/database';
import { diskStore, unlessMissing } from './files/diskStore';
import type { FileStore } from './files/fileStore';
import { type Settings, SetupError } from './settings';

export const DATABASE_FILE = 'race-story.sqlite';
export const FILES_FOLDER = 'files';

/** How long to wait for a server that is shutting down. */
const HANDOVER_MS = 2000;

/** The sweep removes files that no row refers to. With the wrong database, that would be all of them. */
async function requireMatchingFiles(db: Db, files: FileStore, dataDir: string): Promise<void> {
  const { id } = await db.selectFrom('identity').select('id').executeTakeFirstOrThrow();
  const marker = path.join(dataDir, 'database-id');
  const known = await unlessMissing(fs.readFile(marker, 'utf8'));
  if (known === id) return;
  if (known && (await files.list('')).length > 0) {
    throw new SetupError(
      `The files in ${dataDir} belong to another database. Check DATABASE_URL and DATA_DIR. ` +
        'To move between databases, run backup with the old settings, then restore into a new DATA_DIR.',
    );
  }
  await fs.writeFile(marker, id, { flush: true });
}

async function openDatabase({ dataDir, databaseUrl }: Settings): Promise<Database> {
  try {
    await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
    return await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(path.join(dataDir, DATABASE_FILE)));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const advice = message.includes('corrupted migrations')
      ? 'A newer release wrote it, so run that one'
      : `Check ${databaseUrl ? 'DATABASE_URL and ' : ''}DATA_DIR`;
    throw new SetupError(`Could not open the stored data (${message || code}). ${advice}.`);
  }
}

/** Opens the database and the files that the settings name. */
export async function openStorage(settings: Settings): Promise<{ database: Database; files: FileStore }> {
  const database = await openDatabase(settings);
  const files = diskStore(path.join(settings.dataDir, FILES_FOLDER));
  await requireMatchingFiles(database.db, files, settings.dataDir);
  return { database, files };
}

/**
 * A server on SQLite takes all unfinished work in its folder for a dead process's, so no second one may run there.
 * SQLite's own file lock is used because the system drops it however the process ends. The result releases it.
 */
export async function claimDataFolder({ dataDir, databaseUrl }: Settings): Promise<() => void> {
  if (databaseUrl) return () => undefined;
  const { default: Sqlite } = await import('better-sqlite3');
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: HANDOVER_MS });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `Another server is using ${dataDir}. Stop it, or set DATA_DIR. To run several, set DATABASE_URL.`,
    );
  }
  return () => void lock.close();
}
