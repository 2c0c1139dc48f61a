import { clamp, countBelow, positionOf, valueAtPosition } from '../map/columns';
import type { MapPoint } from '../map/mercator';
import { POPUP_MS } from './schedule';
import type { ReplayFrame, ReplayPlan, ReplayTrack } from './types';

/** The pace is averaged over this much replay time on each side of the dot, so that it can be read as it changes. */
const PACE_WINDOW_MS = 1500;
const PRELOAD_MS = 6000;

function dotPosition(plan: ReplayPlan, ms: number): number {
  'worklet';
  return ms >= plan.runMs ? plan.track.atMs.length - 1 : positionOf(plan.track.atMs, ms);
}

/** The dot alone, in world units. */
export function replayDotAt(plan: ReplayPlan, ms: number): MapPoint {
  'worklet';
  const position = dotPosition(plan, ms);
  return { x: valueAtPosition(plan.track.x, position), y: valueAtPosition(plan.track.y, position) };
}

function paceAround(track: ReplayTrack, ms: number): number {
  'worklet';
  const from = positionOf(track.atMs, ms - PACE_WINDOW_MS);
  const to = positionOf(track.atMs, ms + PACE_WINDOW_MS);
  const seconds = valueAtPosition(track.movingSec, to) - valueAtPosition(track.movingSec, from);
  const metres = valueAtPosition(track.distM, to) - valueAtPosition(track.distM, from);
  return metres > 0 ? (seconds / metres) * 1000 : 0;
}

function popupsStartedBy(plan: ReplayPlan, ms: number): number {
  'worklet';
  // Popups start on whole milliseconds.
  return countBelow(plan.popupStartsMs, Math.floor(ms) + 1);
}

/** What is on screen at `ms`, clamped to the replay. It depends on nothing else, so scrubbing matches playing. O(log n). */
export function replayFrameAt(plan: ReplayPlan, atMs: number): ReplayFrame {
  'worklet';
  const { track } = plan;
  const ms = clamp(atMs, 0, plan.totalMs);
  const position = dotPosition(plan, ms);
  const arrived = ms >= plan.runMs;
  const averagePace = (plan.finishSeconds / plan.distanceM) * 1000;
  return {
    ms,
    phase: ms >= plan.totalMs ? 'ended' : arrived ? 'finale' : 'running',
    position,
    x: valueAtPosition(track.x, position),
    y: valueAtPosition(track.y, position),
    distM: arrived ? plan.distanceM : valueAtPosition(track.distM, position),
    clockSec: arrived ? plan.finishSeconds : valueAtPosition(track.clockSec, position),
    paceSecPerKm: arrived ? averagePace : paceAround(track, ms) || averagePace,
    eleM: track.eleM ? valueAtPosition(track.eleM, position) : null,
    popupsFrom: popupsStartedBy(plan, ms - POPUP_MS),
    popupsTo: popupsStartedBy(plan, ms),
  };
}

/** The popups whose pictures should be loaded at `ms`, on screen or a few seconds off: `plan.popups.slice(from, to)`. */
export function preloadWindow(plan: ReplayPlan, ms: number): { from: number; to: number } {
  'worklet';
  return { from: popupsStartedBy(plan, ms - POPUP_MS), to: popupsStartedBy(plan, ms + PRELOAD_MS) };
}
