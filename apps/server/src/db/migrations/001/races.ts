import type { Kysely } from 'kysely';
import { childOf, primary, required, unique } from '../columns';

export async function createRaceTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('races')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', childOf('users'))
    .addColumn('name', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('finishSeconds', 'integer')
    .addColumn('distanceM', 'bigint')
    .addColumn('elevationGainM', 'bigint')
    .addColumn('routeVersion', 'integer', required)
    .addColumn('trimEnds', 'integer', required)
    .addColumn('isPro', 'integer', required)
    .addColumn('isSample', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('inviteToken', 'text', unique)
    .addColumn('shareToken', 'text', (column) => column.unique())
    .addColumn('shareRevokedAt', 'text')
    .addColumn('musicTrackId', 'text')
    .addColumn('revision', 'integer', required)
    .addColumn('unalertedMoments', 'integer', required)
    .addColumn('lastAlertAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('racesByOwner').on('races').column('ownerId').execute();
  // SQLite has no `bytea`, but stores a blob unchanged whatever a column's declared type.
  await schema
    .createTable('routes')
    .addColumn('raceId', 'text', (column) => childOf('races')(column).primaryKey())
    .addColumn('points', 'bytea', required)
    .execute();
  await schema
    .createTable('purchases')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .addColumn('raceId', 'text', (column) => column.references('races.id'))
    .addColumn('providerRef', 'text', (column) => column.unique())
    .addColumn('createdAt', 'text')
    .addColumn('amountMinor', 'integer', required)
    .addColumn('currency', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await schema.createIndex('purchasesByUser').on('purchases').column('userId').execute();
  await schema.createIndex('purchasesByRace').on('purchases').column('raceId').execute();
  await schema
    .createTable('alerts')
    .addColumn('id', 'text', primary)
    .addColumn('raceId', 'text', childOf('races'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('alertsByRace').on('alerts').column('raceId').execute();
}
