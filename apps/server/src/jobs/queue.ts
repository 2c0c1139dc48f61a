import { type Context, timestamp } from '../context';
import { afterCommit, type Trx } from '../db/transaction';
import { randomId } from '../secrets';
import type { JobKind } from './runner';

/** Adds a job that exists only if `trx` commits, and returns its id. */
export async function enqueue(
  ctx: Context,
  trx: Trx,
  kind: Pick<JobKind, 'name'>,
  job: { raceId: string | null; subject: string; delayMs?: number },
): Promise<string> {
  const { raceId, subject, delayMs } = job;
  const id = randomId();
  await trx
    .insertInto('jobs')
    .values({ id, kind: kind.name, raceId, subject, runAt: timestamp(ctx, delayMs), lease: null, attempts: 0 })
    .execute();
  afterCommit(trx, ctx.jobs.wake);
  return id;
}

/** Drops a subject's jobs. One that is running is aborted: at once in this process, within a second in another. */
export async function cancelJobs(ctx: Context, trx: Trx, raceId: string, subject: string): Promise<void> {
  await trx.deleteFrom('jobs').where('raceId', '=', raceId).where('subject', '=', subject).execute();
  afterCommit(trx, ctx.jobs.wake);
}
