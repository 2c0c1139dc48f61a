import type { Split } from '../api/routes';
import { at, interpolate, locate } from './columns';
import { isTimedThroughout } from './times';
import type { MeasuredRoute, RouteLine } from './types';

const SPLIT_M = 1000;
/** A last piece shorter than this says nothing about pace. */
const SHORTEST_SPLIT_M = 50;
/** Nobody reads a longer table, and a junk recording can measure millions of kilometres. */
const SPLITS_MAX = 500;

/** Read from the visible line, so that a split gives away no hidden height. */
function climbBetween({ eleM, distM }: RouteLine, fromM: number, toM: number): number | null {
  if (!eleM?.length) return null;
  const climbM = interpolate(eleM, locate(distM, toM)) - interpolate(eleM, locate(distM, fromM));
  return Math.round(climbM) || 0;
}

/** One split per kilometre over which the clock ran. Their seconds add up to the time that they cover. */
export function kilometreSplits(route: MeasuredRoute, visible: RouteLine): Split[] {
  const { elapsedSec, distanceM } = route;
  if (!elapsedSec || distanceM > SPLITS_MAX * SPLIT_M) return [];
  const secondsAt = (distM: number) =>
    Math.round(
      distM < distanceM ? interpolate(elapsedSec, locate(route.distM, distM)) : at(elapsedSec, elapsedSec.length - 1),
    );

  const splits: Split[] = [];
  for (let fromM = 0; distanceM - fromM >= SHORTEST_SPLIT_M; fromM += SPLIT_M) {
    const endDistM = Math.min(distanceM, fromM + SPLIT_M);
    if (!isTimedThroughout(route, fromM, endDistM)) continue;
    splits.push({
      endDistM,
      lengthM: endDistM - fromM,
      seconds: secondsAt(endDistM) - secondsAt(fromM),
      climbM: climbBetween(visible, fromM, endDistM),
    });
  }
  return splits;
}
