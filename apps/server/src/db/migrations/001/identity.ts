import { type Kysely, sql } from 'kysely';
import { randomId } from '../../../secrets';
import { primary } from '../columns';

export async function createIdentity(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('identity').addColumn('id', 'text', primary).execute();
  await sql`insert into "identity" ("id") values (${randomId()})`.execute(db);
}
