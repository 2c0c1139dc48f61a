import type { Context } from '../context';
import { scrubAfterCommit } from '../db/scrub';
import { transact, type Trx } from '../db/transaction';
import { discardFiles } from '../files/discard';
import { forgetSends } from '../uploads/limits';
import { lockRace } from './access';

/** Removes a race with its rows and files. A paid purchase stays as an amount that is tied to nobody. */
export async function eraseRace(ctx: Context, trx: Trx, raceId: string): Promise<void> {
  await lockRace(trx, raceId);
  await trx.deleteFrom('purchases').where('raceId', '=', raceId).where('status', '!=', 'paid').execute();
  await trx
    .updateTable('purchases')
    .set({ userId: null, raceId: null, providerRef: null, createdAt: null })
    .where('raceId', '=', raceId)
    .execute();
  await trx.deleteFrom('races').where('id', '=', raceId).execute();
  await forgetSends(trx, raceId);
  await discardFiles(ctx, trx, raceId);
}

export function deleteRace(ctx: Context, raceId: string): Promise<void> {
  return transact(ctx, async (trx) => {
    await eraseRace(ctx, trx, raceId);
    scrubAfterCommit(ctx, trx);
  });
}
