import type { Context } from '../context';
import { scrubAfterCommit } from '../db/scrub';
import type { Trx } from '../db/transaction';
import { discardExports } from '../exports/discard';
import { discardFiles } from '../files/discard';
import { cancelJobs } from '../jobs/queue';
import { changeRace } from '../races/access';
import { dropUploadsFor } from '../uploads/uploads';
import type { MomentRow } from './tables';
import { momentFolder } from './workspace';

/** A contributor's row repeats the name on their newest moment, and goes with their last. */
async function settleContributor(trx: Trx, contributorId: string): Promise<void> {
  const newest = await trx
    .selectFrom('moments')
    .select('nickname')
    .where('contributorId', '=', contributorId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (newest) await trx.updateTable('contributors').set(newest).where('id', '=', contributorId).execute();
  else await trx.deleteFrom('contributors').where('id', '=', contributorId).execute();
}

/** Removes a moment with every copy of it: stored, half-uploaded, half-transcoded or inside an export. */
export function deleteMoment(ctx: Context, moment: MomentRow): Promise<void> {
  return changeRace(ctx, moment.raceId, async (trx) => {
    await trx.deleteFrom('moments').where('id', '=', moment.id).execute();
    if (moment.contributorId) await settleContributor(trx, moment.contributorId);
    if (moment.kind !== 'cheer') {
      await cancelJobs(ctx, trx, moment.raceId, moment.id);
      await dropUploadsFor(ctx, trx, moment);
      await discardFiles(ctx, trx, momentFolder(moment));
    }
    await discardExports(ctx, trx, moment.raceId);
    scrubAfterCommit(ctx, trx);
  });
}
