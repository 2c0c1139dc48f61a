import { clamp } from '../map/columns';
import type { ReplayPlan } from './types';

export const MUSIC_FADE_MS = 3000;

/** From 0 to 1: full until the last seconds, and silent as the end card appears. */
export function musicVolumeAt(plan: Pick<ReplayPlan, 'totalMs'>, ms: number): number {
  'worklet';
  // Loudness is heard on a log scale, so a straight fade would seem to hang and then drop.
  return clamp((plan.totalMs - ms) / MUSIC_FADE_MS, 0, 1) ** 2;
}

/** Where in a looping track the music is at this point of the replay. Seek to it on play and after a scrub. */
export function musicPositionMs(ms: number, trackDurationSec: number): number {
  'worklet';
  return ms % (trackDurationSec * 1000);
}
