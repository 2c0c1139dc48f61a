import { TRIM_METRES } from '../plan/limits';
import { at, firstIndexWhere, mapColumns } from './columns';
import { metresBetween } from './geometry';
import type { MeasuredRoute, RouteLine } from './types';

/** Rounding to five decimals moves a point by up to 0.8 m, and either of two points may be rounded. */
const CLEARANCE_M = TRIM_METRES + 1.6;

/**
 * Drops the first and last 200 m, and then more until each end is 200 m from the recorded one in a straight line:
 * a warm-up in the car park covers 200 m without leaving it. Empty where nothing is left.
 */
export function trimRoute(route: MeasuredRoute): RouteLine {
  const finish = route.distM.length - 1;
  const lastVisibleM = Math.min(route.distanceM, at(route.distM, finish)) - TRIM_METRES;
  let first = firstIndexWhere(route.distM, (distM) => distM >= TRIM_METRES);
  let last = firstIndexWhere(route.distM, (distM) => distM > lastVisibleM) - 1;
  while (first < last && metresBetween(route, 0, first) < CLEARANCE_M) first++;
  while (first < last && metresBetween(route, finish, last) < CLEARANCE_M) last--;
  const hasLine = first < last && at(route.distM, last) - at(route.distM, first) >= 1;
  return mapColumns(route, (column) => (hasLine ? column.slice(first, last + 1) : []));
}
