import { FINISH_MAX_SECONDS } from '../plan/limits';
import { at, fillGaps, firstIndexWhere } from './columns';
import type { MeasuredRoute, RouteLine } from './types';

/** 1 January 1995. Clocks that were never set read 1901, 1904, 1970, 1980 or 1989. */
const EARLIEST_MS = 788_918_400_000;
/** 1 January 2100. */
const LATEST_MS = 4_102_444_800_000;
/** Some planners number their points with times a millisecond apart. */
const FASTEST_METRES_PER_SECOND = 300;

export function isBelievableTime(ms: number): boolean {
  return ms >= EARLIEST_MS && ms < LATEST_MS;
}

/** The indexes of the longest run of times that rise, so that one stray time cannot discredit all that follow it. */
function longestForwardRun(times: (number | null)[]): number[] {
  const endTimes: number[] = [];
  const endIndexes: number[] = [];
  const previous = new Int32Array(times.length);
  times.forEach((ms, index) => {
    if (ms === null || !isBelievableTime(ms)) return;
    const extendsLongest = ms > (endTimes[endTimes.length - 1] ?? -Infinity);
    const length = extendsLongest ? endTimes.length : firstIndexWhere(endTimes, (end) => end >= ms);
    if (endTimes[length] === ms) return;
    endTimes[length] = ms;
    endIndexes[length] = index;
    previous[index] = endIndexes[length - 1] ?? -1;
  });
  const run: number[] = [];
  for (let index = endIndexes[endIndexes.length - 1] ?? -1; index >= 0; index = at(previous, index)) run.push(index);
  return run.reverse();
}

/** Keeps the times that run forward and fills in the rest. Null where the track has no believable times. */
export function readTimes(times: (number | null)[], distM: number[]): { startMs: number; elapsedSec: number[] } | null {
  const timeOf = (index: number) => times[index] ?? NaN;
  const run = longestForwardRun(times);
  const middleMs = timeOf(at(run, run.length >> 1));
  const kept = run.filter((index) => Math.abs(timeOf(index) - middleMs) <= FINISH_MAX_SECONDS * 1000);
  if (kept.length < 2) return null;

  const first = at(kept, 0);
  const last = at(kept, kept.length - 1);
  const startMs = timeOf(first);
  const seconds = (timeOf(last) - startMs) / 1000;
  if ((at(distM, last) - at(distM, first)) / seconds > FASTEST_METRES_PER_SECOND) return null;

  const known = new Array<number | null>(times.length).fill(null);
  for (const index of kept) known[index] = (timeOf(index) - startMs) / 1000;
  const elapsedSec = fillGaps(known, distM);
  return elapsedSec && { startMs, elapsedSec };
}

/** The points between which the clock runs. Before and after them a partly timed track only holds its time. */
export function timedRange(elapsedSec: number[]): { first: number; last: number } {
  const start = at(elapsedSec, 0);
  const end = at(elapsedSec, elapsedSec.length - 1);
  return {
    first: firstIndexWhere(elapsedSec, (seconds) => seconds > start) - 1,
    last: firstIndexWhere(elapsedSec, (seconds) => seconds >= end),
  };
}

/** The part of a stretch over which the clock runs. It has no length, or less, where there is none. */
export function timedPart(line: RouteLine, fromM: number, toM: number): { fromM: number; toM: number } {
  if (!line.elapsedSec) return { fromM, toM: fromM };
  const { first, last } = timedRange(line.elapsedSec);
  return { fromM: Math.max(fromM, at(line.distM, first)), toM: Math.min(toM, at(line.distM, last)) };
}

/** Whether the clock runs over nearly all of a stretch, so that the time across it means something. */
export function isTimedThroughout(line: RouteLine, fromM: number, toM: number): boolean {
  const timed = timedPart(line, fromM, toM);
  return timed.toM - timed.fromM > (toM - fromM) * 0.95;
}

export function finishMsOf({ startMs, elapsedSec }: MeasuredRoute): number | null {
  return startMs === null || !elapsedSec ? null : Math.round(startMs + at(elapsedSec, elapsedSec.length - 1) * 1000);
}

export function isDuringRoute(route: MeasuredRoute, ms: number): boolean {
  return ms >= (route.startMs ?? Infinity) && ms <= (finishMsOf(route) ?? -Infinity);
}
