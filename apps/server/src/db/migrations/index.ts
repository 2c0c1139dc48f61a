import { type Kysely, type Migration, Migrator } from 'kysely';
import { createAccountTables } from './001/accounts';
import { createExportTable } from './001/exports';
import { createIdentity } from './001/identity';
import { createJobTable } from './001/jobs';
import { createMomentTables } from './001/moments';
import { createRaceTables } from './001/races';

/** A released migration never changes. A new format is a new entry. */
const MIGRATIONS: Record<string, (db: Kysely<unknown>) => Promise<void>> = {
  '001': async (db) => {
    await createIdentity(db);
    await createAccountTables(db);
    await createRaceTables(db);
    await createMomentTables(db);
    await createExportTable(db);
    await createJobTable(db);
  },
};

/** Kysely opens a transaction only on PostgreSQL. SQLite needs one too, to survive being killed half-way. */
function atomically(up: Migration['up']): Migration {
  return { up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)) };
}

export async function migrate<Schema>(db: Kysely<Schema>): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, up]) => [name, atomically(up)]));
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
