import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { migrate } from './migrations';
import { sqliteDialect } from './sqliteDialect';
import type { Tables } from './tables';

const SILENCE_MS = 30_000;

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Overwrites what deleted rows left behind in the database's files. */
  scrub(): Promise<void>;
}

/** Opens a file, or `:memory:`, and brings it to the present format. */
export async function openSqlite(file: string): Promise<Database> {
  const { default: Sqlite } = await import('better-sqlite3');
  // Waiting for a lock stops the whole process. Only a backup's read can hold one, and only `scrub` waits for it.
  const database = new Sqlite(file, { timeout: 200 });
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    database.pragma(pragma);
  }
  const db = new Kysely<Tables>({ dialect: sqliteDialect(database) });
  await migrate(db);
  // `secure_delete` zeroes the page, but the log keeps its older versions until it is emptied.
  return { db, scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)) };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    // Frees a race that is locked by a machine that has vanished.
    idle_in_transaction_session_timeout: SILENCE_MS,
    // `query_timeout` would hand the connection back to the pool with its transaction still open.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(SILENCE_MS, () => socket.destroy(new Error('The database did not answer')));
    },
  });
  // A lost connection fails its query and the pool opens another. With no listener it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  // PostgreSQL reuses dead rows' space in its own time, and offers no way to overwrite it.
  return { db, scrub: async () => undefined };
}
