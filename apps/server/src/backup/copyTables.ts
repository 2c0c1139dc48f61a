import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Trx } from '../db/transaction';

/** Every table, parents first, with a unique column to page by. Null leaves a table out of backups. */
const PAGED_BY: { [Name in keyof Tables]: keyof Tables[Name] | null } = {
  identity: null,
  users: 'id',
  sessions: 'id',
  signInCodes: null,
  rateWindows: null,
  races: 'id',
  routes: 'raceId',
  contributors: 'id',
  moments: 'id',
  sentKeys: 'keyHash',
  // An unfinished upload is an original, with its location still in it. Its sender starts again.
  uploads: null,
  purchases: 'id',
  alerts: 'id',
  exports: 'id',
  jobs: 'id',
};

const PAGE_ROWS = 200;

async function copyTable(source: Db, target: Trx, table: keyof Tables, key: string): Promise<void> {
  let after = '';
  for (;;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .where(sql.ref(key), '>', after)
      .orderBy(sql.ref(key))
      .limit(PAGE_ROWS)
      .execute();
    const last: Record<string, unknown> | undefined = rows.at(-1);
    if (!last) return;
    await target.insertInto(table).values(rows).execute();
    after = String(last[key]);
  }
}

/** Replaces the target's rows with the source's. Either may be SQLite or PostgreSQL. */
export async function copyTables(source: Db, target: Db): Promise<void> {
  const tables = Object.entries(PAGED_BY).filter(([, key]) => key) as [keyof Tables, string][];
  await target.transaction().execute(async (trx) => {
    for (const [table] of tables.toReversed()) await trx.deleteFrom(table).execute();
    for (const [table, key] of tables) await copyTable(source, trx, table, key);
  });
}
