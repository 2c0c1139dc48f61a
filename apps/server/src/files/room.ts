import fs from 'node:fs/promises';
import type { Context } from '../context';
import { refuse } from '../media/refusals';

/** Left free so that the database can still record deletions. A small disk keeps a twentieth instead. */
const RESERVE_BYTES = 256 * 1024 * 1024;

export async function requireFreeBytes(ctx: Context, bytes: number): Promise<void> {
  const { bavail, blocks, bsize } = await fs.statfs(ctx.holdingDir);
  if (bavail * bsize - bytes < Math.min(RESERVE_BYTES, (blocks * bsize) / 20)) throw refuse.diskFull();
}
