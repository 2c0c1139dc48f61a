import { clamp } from '../map/columns';
import type { ReplayPlan } from './types';

type Timing = Pick<ReplayPlan, 'runMs' | 'totalMs'>;

/** One press of an arrow key, or one step of a screen reader. */
export const REPLAY_STEP_MS = 5000;
/** A finish-line sequence can outlast the run, but never takes more than a quarter of the scrubber. */
const LEAST_RUN_SHARE = 0.75;
const MARK_GAP_PX = 7;

/** Where the dot's arrival lies along the scrubber, from 0 to 1. */
export function scrubberFinish(plan: Timing): number {
  'worklet';
  return Math.max(plan.runMs / plan.totalMs, LEAST_RUN_SHARE);
}

/** Where a time lies along the scrubber, from 0 to 1. */
export function scrubberFraction(plan: Timing, ms: number): number {
  'worklet';
  const finish = scrubberFinish(plan);
  if (ms >= plan.totalMs) return 1;
  if (ms <= plan.runMs) return (Math.max(ms, 0) / plan.runMs) * finish;
  return finish + ((ms - plan.runMs) / (plan.totalMs - plan.runMs)) * (1 - finish);
}

/** The time at a fraction of the scrubber, clamped to the replay. */
export function scrubberTime(plan: Timing, fraction: number): number {
  'worklet';
  const finish = scrubberFinish(plan);
  const along = clamp(fraction, 0, 1);
  if (along <= finish) return (along / finish) * plan.runMs;
  return plan.runMs + ((along - finish) / (1 - finish)) * (plan.totalMs - plan.runMs);
}

/** Where popups appear along a scrubber `width` pixels wide, from 0 to 1, thinned so that no two marks touch. */
export function scrubberMarks(plan: ReplayPlan, width: number): number[] {
  const marks: number[] = [];
  for (const startMs of plan.popupStartsMs) {
    const fraction = scrubberFraction(plan, startMs);
    if (marks.length === 0 || (fraction - (marks.at(-1) ?? 0)) * width >= MARK_GAP_PX) marks.push(fraction);
  }
  return marks;
}
