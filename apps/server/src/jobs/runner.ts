import { type Context, timestamp } from '../context';
import type { JobRow } from '../db/tables';
import { randomId } from '../secrets';

const POLL_MS = 1000;
/** A job whose worker has been silent this long is taken over by another. */
const LEASE_MS = 15_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Background work that survives a restart. It may run twice, so `run` must be safe to repeat. */
export interface JobKind {
  name: string;
  /** How many run at once in one process. */
  concurrency: number;
  /** Throwing retries later. `job.attempts` counts this one, so `run` can decide when to give up. */
  run(ctx: Context, job: JobRow, signal: AbortSignal): Promise<void>;
}

export interface JobRunner {
  start(): void;
  /** Looks for due and cancelled jobs now, not at the next poll. */
  wake: () => void;
  /** Aborts running jobs and hands them back to the queue. */
  stop(): Promise<void>;
}

interface Attempt {
  job: JobRow;
  abort: AbortController;
  ended: Promise<void>;
}

export function createJobRunner(context: () => Context, kinds: JobKind[]): JobRunner {
  const running = new Map<string, Attempt>();
  let timer: NodeJS.Timeout | undefined;
  let looking: Promise<void> | undefined;
  let lookAgain = false;

  function wake(): void {
    lookAgain = true;
    if (!timer || looking) return;
    lookAgain = false;
    looking = look()
      .catch((err: unknown) => context().log.error({ err }, 'Could not read the job queue'))
      .finally(() => {
        looking = undefined;
        if (lookAgain) wake();
      });
  }

  async function look(): Promise<void> {
    const ctx = context();
    for (const attempt of running.values()) {
      if (!(await keepLease(ctx, attempt.job))) attempt.abort.abort();
    }
    for (const kind of kinds) {
      while (timer && [...running.values()].filter(({ job }) => job.kind === kind.name).length < kind.concurrency) {
        const job = await claim(ctx, kind, [...running.keys()]);
        if (!job) break;
        const abort = new AbortController();
        const ended = perform(ctx, kind, job, abort.signal).finally(() => {
          running.delete(job.id);
          wake();
        });
        running.set(job.id, { job, abort, ended });
      }
    }
  }

  return {
    wake,
    start() {
      timer = setInterval(wake, POLL_MS);
      wake();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      await looking;
      for (const attempt of running.values()) attempt.abort.abort();
      await Promise.all([...running.values()].map((attempt) => attempt.ended));
    },
  };
}

function held(ctx: Context, job: JobRow) {
  return ctx.db.updateTable('jobs').where('id', '=', job.id).where('lease', '=', job.lease);
}

/** Takes the oldest due job. The update matches nothing if another process took it first. */
async function claim(ctx: Context, kind: JobKind, ownJobIds: string[]): Promise<JobRow | undefined> {
  const due = await ctx.db
    .selectFrom('jobs')
    .select(['id', 'runAt'])
    .where('kind', '=', kind.name)
    .where('runAt', '<=', timestamp(ctx))
    .$if(ownJobIds.length > 0, (query) => query.where('id', 'not in', ownJobIds))
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) return undefined;
  return ctx.db
    .updateTable('jobs')
    .set((eb) => ({ lease: randomId(), runAt: timestamp(ctx, LEASE_MS), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', due.id)
    .where('runAt', '=', due.runAt)
    .returningAll()
    .executeTakeFirst();
}

/** False once the job is cancelled or another process has taken it over. */
async function keepLease(ctx: Context, job: JobRow): Promise<boolean> {
  const row = await ctx.db.selectFrom('jobs').select(['lease', 'runAt']).where('id', '=', job.id).executeTakeFirst();
  if (row?.lease !== job.lease) return false;
  if (row.runAt < timestamp(ctx, LEASE_MS * 0.7))
    await held(ctx, job)
      .set({ runAt: timestamp(ctx, LEASE_MS) })
      .execute();
  return true;
}

async function perform(ctx: Context, kind: JobKind, job: JobRow, signal: AbortSignal): Promise<void> {
  try {
    await kind.run(ctx, job, signal);
    await ctx.db.deleteFrom('jobs').where('id', '=', job.id).where('lease', '=', job.lease).execute();
  } catch (err) {
    if (!signal.aborted) ctx.log.error({ err, job: kind.name }, 'A job failed and will be tried again');
    const retry = signal.aborted
      ? { runAt: timestamp(ctx), attempts: job.attempts - 1 }
      : { runAt: timestamp(ctx, Math.min(1000 * 2 ** job.attempts, MAX_RETRY_DELAY_MS)) };
    // If the database is away, the lease runs out instead.
    await held(ctx, job)
      .set({ ...retry, lease: null })
      .execute()
      .catch(() => undefined);
  }
}
