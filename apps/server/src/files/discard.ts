import path from 'node:path';
import type { Context } from '../context';
import { afterCommit, type Trx } from '../db/transaction';
import { enqueue } from '../jobs/queue';
import type { JobKind } from '../jobs/runner';
import { removeTree } from './diskStore';

export async function removeEverywhere(ctx: Context, key: string): Promise<void> {
  await Promise.all([ctx.files.remove(key), removeTree(path.join(ctx.holdingDir, key))]);
}

export const removeFilesJob: JobKind = {
  name: 'remove-files',
  concurrency: 2,
  run: (ctx, job) => removeEverywhere(ctx, job.subject),
};

/**
 * Removes a file or folder from the store and the holding folder as soon as `trx` commits.
 * A job is written with the transaction, so the removal happens even if the process dies first.
 */
export async function discardFiles(ctx: Context, trx: Trx, key: string): Promise<void> {
  const jobId = await enqueue(ctx, trx, removeFilesJob, { raceId: null, subject: key });
  afterCommit(trx, async () => {
    await removeEverywhere(ctx, key);
    await ctx.db.deleteFrom('jobs').where('id', '=', jobId).execute();
  });
}
