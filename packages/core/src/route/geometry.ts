import { distance } from '@turf/distance';
import { at } from './columns';
import type { RouteLine } from './types';

export interface Place {
  lat: number;
  lon: number;
}

const IN_METRES = { units: 'meters' } as const;
/** On the sphere that Turf uses, of radius 6,371,008.8 m. */
export const METRES_PER_DEGREE = 111_195.08;

export function haversineMetres(from: Place, to: Place): number {
  const metres = distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
  // Rounding can push the formula out of its domain for points exactly opposite each other.
  return Number.isNaN(metres) ? 180 * METRES_PER_DEGREE : metres;
}

export function placeOf(line: RouteLine, index: number): Place {
  return { lat: at(line.lat, index), lon: at(line.lon, index) };
}

/** The straight-line distance between two points of a line. */
export function metresBetween(line: RouteLine, from: number, to: number): number {
  return haversineMetres(placeOf(line, from), placeOf(line, to));
}

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A line on a flat sheet, in metres east and north of `origin`. Good for comparing nearby places. */
export function flatten(line: RouteLine, origin: Place): { x: number[]; y: number[] } {
  const eastScale = metresPerDegreeEast(origin.lat);
  return {
    x: line.lon.map((lon) => (lon - origin.lon) * eastScale),
    y: line.lat.map((lat) => (lat - origin.lat) * METRES_PER_DEGREE),
  };
}
