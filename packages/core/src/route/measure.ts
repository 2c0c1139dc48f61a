import { fillGaps } from './columns';
import { haversineMetres } from './geometry';
import { unwrapLongitudes } from './longitude';
import { readTimes } from './times';
import type { MeasuredRoute, RecordedPoint } from './types';

const CLIMB_NOISE_M = 2;
/** Devices write values such as -32768 and 99999 for an unknown height. */
const HEIGHT_LIMIT_M = 9000;

/** Measures from an anchor height, not from the last point, so that a long gentle climb counts and jitter does not. */
function elevationGain(heights: (number | null)[]): number | null {
  let anchor: number | null = null;
  let gain = 0;
  for (const height of heights) {
    if (height === null) continue;
    anchor ??= height;
    if (Math.abs(height - anchor) <= CLIMB_NOISE_M) continue;
    gain += Math.max(0, height - anchor);
    anchor = height;
  }
  return anchor === null ? null : Math.round(gain);
}

function stepTo(points: RecordedPoint[], point: RecordedPoint, index: number): number {
  return haversineMetres(points[index - 1] ?? point, point);
}

/** Whether the points make a route: one whose length rounds to a metre or more. */
export function coversDistance(points: RecordedPoint[]): boolean {
  let travelled = 0;
  return points.some((point, index) => (travelled += stepTo(points, point, index)) >= 0.5);
}

/** A recording in columns, with its distance and gain in whole metres. Null where it covers no distance. */
export function measureRoute(points: RecordedPoint[]): MeasuredRoute | null {
  if (!coversDistance(points)) return null;
  let travelled = 0;
  const distM = points.map((point, index) => (travelled += stepTo(points, point, index)));
  const heights = points.map(({ eleM }) => (eleM !== null && Math.abs(eleM) <= HEIGHT_LIMIT_M ? eleM : null));
  const times = readTimes(
    points.map((point) => point.timeMs),
    distM,
  );
  return {
    lat: points.map((point) => point.lat),
    lon: unwrapLongitudes(points.map((point) => point.lon)),
    distM,
    eleM: fillGaps(heights, distM),
    elapsedSec: times?.elapsedSec ?? null,
    distanceM: Math.round(travelled),
    elevationGainM: elevationGain(heights),
    startMs: times?.startMs ?? null,
  };
}
