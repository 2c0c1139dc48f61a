import type { Viewport } from '../map/camera';
import { clamp, extentOf, positionOf, roundStepUp, valueAtPosition } from '../map/columns';
import type { RouteLine } from '../route/types';

/** Heights at even steps along a line. */
export interface ElevationSeries {
  distM: number[];
  eleM: number[];
  /** Of the whole line, not only of these samples. */
  lowestM: number;
  highestM: number;
}

/** Ties a profile's pixels to distances and heights. Plain data, for `profileX`, `profileY` and `profileDistanceAt`. */
export interface ProfileScale extends Viewport {
  fromM: number;
  toM: number;
  /** The heights at the bottom and top edges. */
  floorM: number;
  ceilingM: number;
}

export interface ProfileShape {
  /** SVG path data for the skyline. */
  line: string;
  /** The skyline closed along the bottom edge, to be filled. */
  area: string;
  scale: ProfileScale;
}

/** A flat course must look flat, so the chart always spans at least this much height. */
const MIN_RANGE_M = 60;
const TICK_SPACING_PX = 56;

/** Null where there is no profile to draw: no heights, or no length. */
export function elevationSeries(line: Pick<RouteLine, 'distM' | 'eleM'>, samples: number): ElevationSeries | null {
  const { distM, eleM } = line;
  const fromM = distM[0] ?? 0;
  const lengthM = (distM[distM.length - 1] ?? 0) - fromM;
  if (!eleM || lengthM <= 0) return null;
  const steps = Math.max(Math.round(samples), 2) - 1;
  const distances = Array.from({ length: steps + 1 }, (_, step) => fromM + (lengthM * step) / steps);
  const { min, max } = extentOf(eleM);
  return {
    distM: distances,
    eleM: distances.map((distance) => valueAtPosition(eleM, positionOf(distM, distance))),
    lowestM: min,
    highestM: max,
  };
}

export function profileX(scale: ProfileScale, distM: number): number {
  'worklet';
  return clamp((distM - scale.fromM) / (scale.toM - scale.fromM), 0, 1) * scale.width;
}

export function profileY(scale: ProfileScale, eleM: number): number {
  'worklet';
  return (1 - (eleM - scale.floorM) / (scale.ceilingM - scale.floorM)) * scale.height;
}

/** The distance under a finger at `x`, clamped to the line. */
export function profileDistanceAt(scale: ProfileScale, x: number): number {
  'worklet';
  return scale.fromM + clamp(x / scale.width, 0, 1) * (scale.toM - scale.fromM);
}

/** Where a dot sits on the drawn skyline at this distance, in pixels. */
export function profilePoint(series: ElevationSeries, scale: ProfileScale, distM: number): { x: number; y: number } {
  'worklet';
  const eleM = valueAtPosition(series.eleM, positionOf(series.distM, distM));
  return { x: profileX(scale, distM), y: profileY(scale, eleM) };
}

/** Draws the series edge to edge, with room for a dot above the summit and ground below the lowest point. */
export function profilePath(series: ElevationSeries, size: Viewport): ProfileShape {
  const rangeM = Math.max(series.highestM - series.lowestM, MIN_RANGE_M);
  const scale: ProfileScale = {
    width: size.width,
    height: size.height,
    fromM: series.distM[0] ?? 0,
    toM: series.distM[series.distM.length - 1] ?? 0,
    floorM: series.lowestM - rangeM * 0.2,
    ceilingM: series.lowestM + rangeM * 1.2,
  };
  const tenths = (pixels: number) => Math.round(pixels * 10) / 10;
  const points = series.distM.map(
    (distM, index) => `${tenths(profileX(scale, distM))} ${tenths(profileY(scale, series.eleM[index] ?? 0))}`,
  );
  const line = `M${points.join('L')}`;
  return { line, area: `${line}V${size.height}H0Z`, scale };
}

/** Round kilometres to write along the profile, far enough from each other and from the edges to be read. */
export function profileTicks(scale: ProfileScale): { km: number; x: number }[] {
  const stepKm = roundStepUp(((scale.toM - scale.fromM) / 1000) * (TICK_SPACING_PX / Math.max(scale.width, 1)));
  const edge = TICK_SPACING_PX / 3;
  const ticks = [];
  for (let km = stepKm; km * 1000 < scale.toM; km += stepKm) {
    const x = profileX(scale, km * 1000);
    if (x >= edge && x <= scale.width - edge) ticks.push({ km, x });
  }
  return ticks;
}

/** Gathers moments into pins on the skyline that are at least `gap` pixels apart. `x` and `y` are pixels. */
export function profilePins<T extends { placedDistM: number }>(
  series: ElevationSeries,
  scale: ProfileScale,
  moments: readonly T[],
  gap: number,
): { x: number; y: number; distM: number; moments: T[] }[] {
  const pins: { x: number; y: number; distM: number; moments: T[] }[] = [];
  for (const moment of [...moments].sort((a, b) => a.placedDistM - b.placedDistM)) {
    const point = profilePoint(series, scale, moment.placedDistM);
    const last = pins[pins.length - 1];
    if (last && point.x - last.x < gap) last.moments.push(moment);
    else pins.push({ ...point, distM: moment.placedDistM, moments: [moment] });
  }
  return pins;
}
