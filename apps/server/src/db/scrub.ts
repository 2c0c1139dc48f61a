import type { Context } from '../context';
import { afterCommit, type Trx } from './transaction';

/** Call last in a transaction that deletes people's words, so that they do not linger in the database's files. */
export function scrubAfterCommit(ctx: Context, trx: Trx): void {
  afterCommit(trx, ctx.scrubDatabase);
}
