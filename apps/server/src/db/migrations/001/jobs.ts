import type { Kysely } from 'kysely';
import { primary, required } from '../columns';

export async function createJobTable({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('raceId', 'text', (column) => column.references('races.id').onDelete('cascade'))
    .addColumn('subject', 'text', required)
    .addColumn('runAt', 'text', required)
    .addColumn('lease', 'text')
    .addColumn('attempts', 'integer', required)
    .execute();
  await schema.createIndex('jobsByDueTime').on('jobs').columns(['kind', 'runAt']).execute();
  await schema.createIndex('jobsByRace').on('jobs').column('raceId').execute();
}
