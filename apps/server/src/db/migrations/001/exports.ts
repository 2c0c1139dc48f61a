import type { Kysely } from 'kysely';
import { childOf, primary, required } from '../columns';

export async function createExportTable({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('exports')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('progress', 'double precision', required)
    .addColumn('fileKey', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('exportsByRace').on('exports').column('raceId').execute();
}
