import type { User, UserChanges } from '@race-story/core/api';
import type { Context } from '../context';
import { toFlag } from '../db/flag';
import { scrubAfterCommit } from '../db/scrub';
import type { UserRow } from '../db/tables';
import { afterCommit, transact, type Trx } from '../db/transaction';
import { eraseRace } from '../races/deletion';
import { signedOut } from './session';
import { forgetSignIns } from './signIn';

export function presentUser(user: UserRow): User {
  return { ...user, notificationsEnabled: user.notificationsEnabled === 1 };
}

export function findUser(ctx: Context, userId: string): Promise<UserRow> {
  return ctx.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(signedOut);
}

/** Holds back other changes to this account until `trx` ends. A write is the lock that both databases have. */
export function lockUser(trx: Trx, userId: string): Promise<UserRow> {
  return trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
}

export function changeUser(ctx: Context, userId: string, changes: UserChanges): Promise<UserRow> {
  return ctx.db
    .updateTable('users')
    .set((eb) => ({
      pushToken: changes.pushToken,
      notificationsEnabled: toFlag(changes.notificationsEnabled) ?? eb.ref('notificationsEnabled'),
    }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
}

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (trx) => {
    const { email } = await lockUser(trx, userId);
    const races = await trx.selectFrom('races').select('id').where('ownerId', '=', userId).execute();
    for (const race of races) await eraseRace(ctx, trx, race.id);
    await forgetSignIns(trx, email);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    afterCommit(trx, () => ctx.mailer.forget?.(email));
    scrubAfterCommit(ctx, trx);
  });
}
