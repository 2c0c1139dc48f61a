import { at, mapColumns } from './columns';
import { flatten, placeOf } from './geometry';
import type { RouteLine } from './types';

/** Errors are compared in metres on the map. A metre of height or a second of time shows more than one of those. */
const HEIGHT_WEIGHT = 2;
const TIME_WEIGHT = 1.5;
/** Below the accuracy of a watch. */
const TOLERANCE_M = 1.5;
/** Bounds the work on a huge recording, which is first thinned evenly. */
const CANDIDATES_MAX = 30_000;

/** A straight piece of the simplified line, and the dropped point that it misses by most. */
interface Span {
  from: number;
  to: number;
  worst: number;
  squaredError: number;
}

function thinEvenly(line: RouteLine): RouteLine {
  const stride = Math.ceil(line.distM.length / CANDIDATES_MAX);
  const last = line.distM.length - 1;
  if (stride === 1) return line;
  return mapColumns(line, (column) =>
    Array.from({ length: Math.ceil(last / stride) + 1 }, (_, step) => at(column, Math.min(last, step * stride))),
  );
}

/** The line's columns, each scaled so that its errors compare with the others'. */
function weightedAxes(line: RouteLine): number[][] {
  const { x, y } = flatten(line, placeOf(line, 0));
  const heights = line.eleM ? [line.eleM.map((height) => height * HEIGHT_WEIGHT)] : [];
  const times = line.elapsedSec ? [line.elapsedSec.map((seconds) => seconds * TIME_WEIGHT)] : [];
  return [x, y, ...heights, ...times];
}

/** Compares each point with where the span is at the same distance, so a turnaround or a halt counts as an error. */
function measureSpan(axes: number[][], distM: number[], from: number, to: number): Span {
  const span = { from, to, worst: from, squaredError: 0 };
  const length = at(distM, to) - at(distM, from);
  for (let index = from + 1; index < to; index++) {
    const fraction = length > 0 ? (at(distM, index) - at(distM, from)) / length : (index - from) / (to - from);
    let squaredError = 0;
    for (const axis of axes) {
      const error = at(axis, from) + (at(axis, to) - at(axis, from)) * fraction - at(axis, index);
      squaredError += error * error;
    }
    if (squaredError > span.squaredError) {
      span.worst = index;
      span.squaredError = squaredError;
    }
  }
  return span;
}

/** Douglas–Peucker over place, height and time together, always mending the worst error first, up to `maxPoints`. */
export function simplifyRoute(whole: RouteLine, maxPoints: number): RouteLine {
  if (whole.distM.length < 3) return whole;
  const line = thinEvenly(whole);
  const axes = weightedAxes(line);
  const spans = [measureSpan(axes, line.distM, 0, line.distM.length - 1)];
  while (spans.length + 1 < maxPoints) {
    const span = spans.reduce((worst, other) => (other.squaredError > worst.squaredError ? other : worst));
    if (span.squaredError <= TOLERANCE_M ** 2) break;
    spans.splice(
      spans.indexOf(span),
      1,
      measureSpan(axes, line.distM, span.from, span.worst),
      measureSpan(axes, line.distM, span.worst, span.to),
    );
  }
  const kept = [0, ...spans.map((span) => span.to)];
  return mapColumns(line, (column) => kept.map((index) => at(column, index)));
}
