import fs from 'node:fs/promises';
import path from 'node:path';
import { type Database, openPostgres, openSqlite } from './db/database';
import { diskStore } from './files/diskStore';
import type { FileStore } from './files/fileStore';
import { type Settings, SetupError } from './settings';

export const DATABASE_FILE = 'race-story.sqlite';
export const FILES_FOLDER = 'files';

/** Opens the database and the files that the settings name. */
export async function openStorage({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<{ database: Database; files: FileStore }> {
  try {
    await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
    const database = await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(path.join(dataDir, DATABASE_FILE)));
    return { database, files: diskStore(path.join(dataDir, FILES_FOLDER)) };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Could not open the stored data (${message || code}). Check ${databaseUrl ? 'DATABASE_URL and ' : ''}DATA_DIR.`,
    );
  }
}
