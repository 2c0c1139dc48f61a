import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { at, clamp, interpolate } from './columns';
import { flatten, metresBetween, type Place } from './geometry';
import { longitudeNear } from './longitude';
import type { RouteLine } from './types';

/** Passes this close together look like one line: a road's width, or a fingertip's share of the whole map. */
const SAME_LINE = { metres: 30, shareOfMap: 0.04 };
/** Near a turnaround the two passes join. A metre along the route then weighs this much against a metre off it. */
const ALONG_WEIGHT = 0.1;

/** How near one segment comes to the target, and how far along the route that is from the marker. */
interface Approach {
  segment: number;
  offM: number;
  alongM: number;
}

function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item {
  return items.reduce((best, item) => (cost(item) < cost(best) ? item : best));
}

const extentOf = (values: number[]) =>
  values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));

/** Groups the segments that come near the target into runs of neighbours: one run for each time the route passes. */
function passesNear(line: RouteLine, target: Place, currentDistM: number): Approach[][] {
  const { x, y } = flatten(line, target);
  const approaches = line.distM.slice(1).map((_, segment): Approach => {
    const east = at(x, segment + 1) - at(x, segment);
    const north = at(y, segment + 1) - at(y, segment);
    const fraction = clamp(-(at(x, segment) * east + at(y, segment) * north) / (east ** 2 + north ** 2 || 1), 0, 1);
    const place = { index: segment, fraction };
    return {
      segment,
      offM: Math.hypot(interpolate(x, place), interpolate(y, place)),
      alongM: Math.abs(interpolate(line.distM, place) - currentDistM),
    };
  });
  const slackM = Math.max(SAME_LINE.metres, SAME_LINE.shareOfMap * Math.max(extentOf(x), extentOf(y)));
  const reachM = leastBy(approaches, ({ offM }) => offM).offM + slackM;

  const passes: Approach[][] = [];
  let previousSegment = -Infinity;
  for (const approach of approaches.filter(({ offM }) => offM <= reachM)) {
    if (approach.segment > previousSegment + 1) passes.push([]);
    passes[passes.length - 1]?.push(approach);
    previousSegment = approach.segment;
  }
  return passes;
}

/**
 * The distance along the line nearest a place, for dragging a marker. Where the route passes that place more than
 * once, as on laps or an out-and-back, the marker stays on the pass that it is on.
 */
export function nearestDistanceOnPass(line: RouteLine, place: Place, currentDistM: number): number {
  if (line.distM.length < 2) return line.distM[0] ?? currentDistM;
  const middleLon = at(line.lon, line.lon.length >> 1);
  const target = { lat: place.lat, lon: longitudeNear(place.lon, middleLon) };
  const bestOfEachPass = passesNear(line, target, currentDistM).map((pass) =>
    leastBy(pass, ({ offM, alongM }) => offM + alongM * ALONG_WEIGHT),
  );
  const { segment } = leastBy(bestOfEachPass, ({ alongM }) => alongM);

  const coordinates = [segment, segment + 1].map((index) => [at(line.lon, index), at(line.lat, index)]);
  const nearest = nearestPointOnLine({ type: 'LineString', coordinates }, [target.lon, target.lat], {
    units: 'meters',
  });
  const fraction = clamp(nearest.properties.totalDistance / (metresBetween(line, segment, segment + 1) || 1), 0, 1);
  return interpolate(line.distM, { index: segment, fraction });
}
