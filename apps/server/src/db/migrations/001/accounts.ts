import type { Kysely } from 'kysely';
import { childOf, primary, required, unique } from '../columns';

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('notificationsEnabled', 'integer', required)
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('tokenHash', 'text', unique)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('signInCodes')
    .addColumn('email', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema
    .createTable('rateWindows')
    .addColumn('key', 'text', primary)
    .addColumn('hits', 'integer', required)
    .addColumn('endsAt', 'text', required)
    .execute();
}
