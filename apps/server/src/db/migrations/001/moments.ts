import type { Kysely } from 'kysely';
import { childOf, primary, required } from '../columns';

export async function createMomentTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('contributors')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('nickname', 'text', required)
    .addColumn('deviceSecretHash', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createTable('moments')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('contributorId', 'text', (column) => column.references('contributors.id').onDelete('cascade'))
    .addColumn('nickname', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text')
    .addColumn('state', 'text', required)
    .addColumn('capturedAt', 'text')
    .addColumn('placedDistM', 'double precision', required)
    .addColumn('placedAt', 'text')
    .addColumn('placedBy', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('durationSec', 'double precision')
    .addColumn('createdAt', 'text', required)
    .execute();
}
