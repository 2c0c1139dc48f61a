import { clamp, wallClockAt, wallClockToMs } from '@race-story/core';

const MINUTE_MS = 60_000;
/** Half a day, so that a day that summer time shortens is not stepped over. */
const STEP_MS = 12 * 60 * MINUTE_MS;
/** A moment goes to the nearest recorded point, which should still lie in the minute that was picked. */
const INTO_MINUTE_MS = 5_000;

export interface RaceClock {
  startMs: number;
  finishMs: number;
  timeZone: string;
}

/**
 * When the race's clocks showed `time`, such as 10:20, or null if the runner was not out then. A race of several days
 * passes that time more than once, and the pass nearest `nearMs` is taken.
 */
export function instantDuringRace(
  { startMs, finishMs, timeZone }: RaceClock,
  time: string,
  nearMs: number,
): number | null {
  const passes: number[] = [];
  for (let steps = -2; steps <= 2; steps++) {
    const day = wallClockAt(nearMs + steps * STEP_MS, timeZone).slice(0, 10);
    const ms = wallClockToMs(`${day}T${time}:00`, timeZone);
    if (ms > startMs - MINUTE_MS && ms <= finishMs) passes.push(clamp(ms + INTO_MINUTE_MS, startMs, finishMs));
  }
  return passes.sort((a, b) => Math.abs(a - nearMs) - Math.abs(b - nearMs))[0] ?? null;
}
