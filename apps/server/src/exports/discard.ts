import type { Context } from '../context';
import type { Trx } from '../db/transaction';
import { discardFiles } from '../files/discard';
import { cancelJobs } from '../jobs/queue';

/** Removes a race's exports, finished or not, because they show something that has changed. */
export async function discardExports(ctx: Context, trx: Trx, raceId: string): Promise<void> {
  const removed = await trx.deleteFrom('exports').where('raceId', '=', raceId).returning('id').execute();
  for (const { id } of removed) {
    await cancelJobs(ctx, trx, raceId, id);
    await discardFiles(ctx, trx, `${raceId}/exports/${id}`);
  }
}
