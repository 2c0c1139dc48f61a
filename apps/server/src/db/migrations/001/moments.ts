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
    .addUniqueConstraint('contributorsByRace', ['raceId', 'deviceSecretHash'])
    .execute();
  await schema.createIndex('contributorsByDevice').on('contributors').column('deviceSecretHash').execute();
  await schema
    .createTable('moments')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('contributorId', 'text', (column) => column.references('contributors.id').onDelete('cascade'))
    .addColumn('nickname', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text')
    .addColumn('state', 'text', required)
    .addColumn('clockKind', 'text')
    .addColumn('clockValue', 'text')
    .addColumn('capturedAt', 'text')
    .addColumn('placedDistM', 'double precision', required)
    .addColumn('placedAt', 'text')
    .addColumn('placedBy', 'text', required)
    .addColumn('mediaStatus', 'text')
    .addColumn('mediaKey', 'text')
    .addColumn('displayKey', 'text')
    .addColumn('thumbKey', 'text')
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('durationSec', 'double precision')
    .addColumn('createdAt', 'text', required)
    .addColumn('smallCopyFingerprint', 'text')
    .execute();
  await schema.createIndex('momentsByRace').on('moments').columns(['raceId', 'createdAt']).execute();
  await schema.createIndex('momentsByContributor').on('moments').column('contributorId').execute();
  await schema
    .createTable('sentKeys')
    .addColumn('keyHash', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('momentId', 'text', required)
    .execute();
  await schema.createIndex('sentKeysByRace').on('sentKeys').column('raceId').execute();
  await schema
    .createTable('uploads')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('senderKey', 'text', required)
    .addColumn('momentId', 'text')
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('uploadsByRace').on('uploads').column('raceId').execute();
}
