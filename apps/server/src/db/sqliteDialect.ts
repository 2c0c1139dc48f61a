import type { Database } from 'better-sqlite3';
import { type DatabaseConnection, type Dialect, SqliteDialect, SqliteDriver, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

export function sqliteDialect(database: Database): Dialect {
  // Preparing a look-up takes longer than running it.
  const statements = new LRUCache<string, SqliteStatement>({ max: 300, memoMethod: (text) => database.prepare(text) });
  const config = { database: { prepare: (text: string) => statements.memo(text), close: () => database.close() } };

  class CarefulDriver extends SqliteDriver {
    /** On a full disk SQLite rolls back by itself. A second rollback would fail, and its error would hide the cause. */
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  class CarefulDialect extends SqliteDialect {
    override createDriver = () => new CarefulDriver(config);
  }

  return new CarefulDialect(config);
}
