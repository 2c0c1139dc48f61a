import { setTimeout as sleep } from 'node:timers/promises';
import { sweepSignIns } from './auth/signIn';
import type { Context } from './context';
import { sweepHoldingFolder, sweepStore } from './moments/sweep';

const SWEEP_MS = 5 * 60_000;
/** Walking the whole store reads a folder for every photo, so it is done at start-up and then daily. */
const STORE_SWEEP_MS = 24 * 3600_000;

/** Clears up after crashes and abandoned work, now and from time to time. The function returned stops it. */
export function startSweeper(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let storeDueMs = 0;

  async function sweep(): Promise<void> {
    await ctx.scrubDatabase();
    await sweepHoldingFolder(ctx, signal);
    await sweepSignIns(ctx);
    if (Date.now() < storeDueMs) return;
    await sweepStore(ctx, signal);
    storeDueMs = Date.now() + STORE_SWEEP_MS;
  }

  async function keepSweeping(): Promise<void> {
    while (!signal.aborted) {
      await sweep().catch((err: unknown) => ctx.log.error({ err }, 'The sweep failed and will run again'));
      await sleep(SWEEP_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const sweeping = keepSweeping();
  return () => {
    stopping.abort();
    return sweeping;
  };
}
