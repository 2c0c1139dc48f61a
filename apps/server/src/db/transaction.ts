import type { Transaction } from 'kysely';
import type { Context } from '../context';
import type { Tables } from './tables';

export type Trx = Transaction<Tables>;

type FollowUp = () => Promise<void> | void;
const followUps = new WeakMap<Trx, Set<FollowUp>>();

/**
 * Runs `work` in one transaction, then whatever it passed to `afterCommit`.
 * SQLite has one connection, so `work` must use `trx`, never `ctx.db`, and must not wait for files.
 */
export async function transact<T>(ctx: Context, work: (trx: Trx) => Promise<T>): Promise<T> {
  const pending = new Set<FollowUp>();
  const result = await ctx.db.transaction().execute((trx) => {
    followUps.set(trx, pending);
    return work(trx);
  });
  for (const followUp of pending) {
    try {
      await followUp();
    } catch (err) {
      // The change is committed, so the caller must hear that it worked. Durable work has a job to fall back on.
      ctx.log.error({ err }, 'Work after a commit failed');
    }
  }
  return result;
}

export function afterCommit(trx: Trx, followUp: FollowUp): void {
  const pending = followUps.get(trx);
  if (!pending) throw new Error('afterCommit needs a transaction opened by transact');
  pending.add(followUp);
}
