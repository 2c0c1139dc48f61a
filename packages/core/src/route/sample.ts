import { at, clamp, firstIndexWhere, interpolate, locate, mapColumns } from './columns';
import { paceSecPerKm } from './pace';
import { timedPart } from './times';
import type { RouteLine, RouteSample } from './types';

/** Long enough to even out GPS jitter, and short enough to show a hill. */
const PACE_REACH_M = 200;

function paceAround(line: RouteLine, distM: number): number | null {
  const { fromM, toM } = timedPart(line, distM - PACE_REACH_M, distM + PACE_REACH_M);
  if (!line.elapsedSec || toM <= fromM) return null;
  const seconds =
    interpolate(line.elapsedSec, locate(line.distM, toM)) - interpolate(line.elapsedSec, locate(line.distM, fromM));
  return seconds > 0 ? paceSecPerKm(seconds, toM - fromM) : null;
}

/** The runner's place and figures at a distance, clamped to the line, which must not be empty. */
export function sampleRoute(line: RouteLine, distM: number): RouteSample {
  const onLine = clamp(distM, at(line.distM, 0), at(line.distM, line.distM.length - 1));
  const place = locate(line.distM, onLine);
  return {
    lat: interpolate(line.lat, place),
    lon: interpolate(line.lon, place),
    distM: onLine,
    eleM: line.eleM && interpolate(line.eleM, place),
    elapsedSec: line.elapsedSec && interpolate(line.elapsedSec, place),
    paceSecPerKm: paceAround(line, onLine),
  };
}

/** The part of a line between two distances, cut exactly there. Empty where they leave nothing. */
export function sliceRoute(line: RouteLine, fromM: number, toM: number): RouteLine {
  const startM = Math.max(fromM, line.distM[0] ?? Infinity);
  const endM = Math.min(toM, line.distM[line.distM.length - 1] ?? -Infinity);
  if (endM <= startM) return mapColumns(line, () => []);
  const start = locate(line.distM, startM);
  const end = locate(line.distM, endM);
  const firstBeyond = firstIndexWhere(line.distM, (distM) => distM >= endM);
  return mapColumns(line, (column) => [
    interpolate(column, start),
    ...column.slice(start.index + 1, firstBeyond),
    interpolate(column, end),
  ]);
}

/** How far the runner had come after `seconds`, clamped to the line. Null for an untimed or empty line. */
export function distanceAtElapsed(line: RouteLine, seconds: number): number | null {
  return line.elapsedSec?.length ? interpolate(line.distM, locate(line.elapsedSec, seconds)) : null;
}
