import { isBelievableTime, isDuringRoute } from '../route/times';
import type { MeasuredRoute } from '../route/types';
import type { CaptureClock } from './types';
import { wallClockToMs } from './wallClock';

function instantOf(clock: CaptureClock, timeZone: string, route: MeasuredRoute | null): number {
  if (clock.kind === 'instant') return Date.parse(clock.value);
  const asLocal = wallClockToMs(clock.value, timeZone);
  if (clock.kind === 'wall') return asLocal;
  // The standard says UTC. Local time wins only where it alone falls within the race.
  const asUtc = Date.parse(`${clock.value}Z`);
  return route && !isDuringRoute(route, asUtc) && isDuringRoute(route, asLocal) ? asLocal : asUtc;
}

/** The instant that a file's clock means, or null where it has none or was never set. */
export function resolveCaptureMs(
  clock: CaptureClock | null,
  timeZone: string,
  route: MeasuredRoute | null,
): number | null {
  const ms = clock ? instantOf(clock, timeZone, route) : NaN;
  return isBelievableTime(ms) ? ms : null;
}
