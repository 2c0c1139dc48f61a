import { CLIP_MAX_BYTES, PHOTO_MAX_BYTES } from '@race-story/core';
import { isWithinRate, type RateRule } from '../auth/rateWindows';
import type { Context } from '../context';
import type { Trx } from '../db/transaction';
import { requireFreeBytes } from '../files/room';
import { Refusal } from '../http/refusal';
import { refuse } from '../media/refusals';

/** Filling a Pro race takes 1,300 sends, so all its guests can share one carrier's address and still retry twice. */
export const SENDS: RateRule = { name: 'sends', max: 4000, windowMs: 3600_000 };

export function requireWithinSize(kind: 'photo' | 'clip', bytes: number): void {
  const maxBytes = kind === 'photo' ? PHOTO_MAX_BYTES : CLIP_MAX_BYTES;
  if (bytes > maxBytes) throw refuse.tooManyBytes(kind, maxBytes);
}

/** Each race counts alone, since one carrier serves many races. */
export function sendsTo(raceId: string): RateRule {
  return { ...SENDS, name: `${SENDS.name}-${raceId}` };
}

export async function forgetSends(trx: Trx, raceId: string): Promise<void> {
  await trx
    .deleteFrom('rateWindows')
    .where('key', 'like', `${sendsTo(raceId).name} %`)
    .execute();
}

/** Counts one new moment or upload from an address. */
export async function requireWithinRate(ctx: Context, raceId: string, address: string): Promise<void> {
  if (await isWithinRate(ctx, sendsTo(raceId), address)) return;
  throw new Refusal('rate_limited', 'Too much has been sent from your network. Try again in a while.');
}

/** A file needs room for itself and for its clean copies, which come to about as much again. */
export function requireDiskRoom(ctx: Context, bytes: number): Promise<void> {
  return requireFreeBytes(ctx, 2 * bytes);
}
