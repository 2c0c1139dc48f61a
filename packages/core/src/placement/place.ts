import type { PlacedBy } from '../api/moments';
import { at, clamp, interpolate, locate } from '../route/columns';
import { isDuringRoute, timedRange } from '../route/times';
import type { MeasuredRoute } from '../route/types';
import type { Placement } from './types';

function placeAtPoint(route: MeasuredRoute, index: number, placedBy: PlacedBy): Placement {
  return {
    placedDistM: Math.round(at(route.distM, index)),
    placedAtMs: route.elapsedSec && instantAfter(route, at(route.elapsedSec, index)),
    placedBy,
  };
}

function instantAfter({ startMs }: MeasuredRoute, seconds: number): number | null {
  return startMs === null ? null : Math.round(startMs + seconds * 1000);
}

function pointNearestTime({ elapsedSec, startMs, distM }: MeasuredRoute, ms: number): number {
  if (!elapsedSec || startMs === null) return distM.length - 1;
  const { index, fraction } = locate(elapsedSec, (ms - startMs) / 1000);
  const { first, last } = timedRange(elapsedSec);
  return clamp(fraction > 0.5 ? index + 1 : index, first, last);
}

/** Places a moment by its capture time, else by its upload time, else at the finish. */
export function placeMoment(
  { capturedMs, uploadedMs }: { capturedMs: number | null; uploadedMs: number },
  route: MeasuredRoute | null,
): Placement {
  if (!route) return { placedDistM: 0, placedAtMs: null, placedBy: 'finish' };
  if (capturedMs !== null && isDuringRoute(route, capturedMs)) {
    return placeAtPoint(route, pointNearestTime(route, capturedMs), 'capture');
  }
  if (isDuringRoute(route, uploadedMs)) return placeAtPoint(route, pointNearestTime(route, uploadedMs), 'upload');
  return placeAtPoint(route, route.distM.length - 1, 'finish');
}

/** The owner's choice of a distance, kept on the route. */
export function placeAtDistance(route: MeasuredRoute, distM: number): Placement {
  const placedDistM = Math.round(clamp(distM, 0, route.distanceM));
  const placedAtMs =
    route.elapsedSec && instantAfter(route, interpolate(route.elapsedSec, locate(route.distM, placedDistM)));
  return { placedDistM, placedAtMs, placedBy: 'owner' };
}

/** The owner's choice of a time: the point nearest it, or the finish of an untimed route. */
export function placeAtTime(route: MeasuredRoute, ms: number): Placement {
  return placeAtPoint(route, pointNearestTime(route, ms), 'owner');
}
