import type { RouteLine } from '../route/types';
import { clamp, positionOf, valueAtPosition } from './columns';

/** A place in world units (0 to 1 across the Web Mercator square, y downward) or, where said, in pixels. */
export interface MapPoint {
  x: number;
  y: number;
}

/** A line in world units, one entry per vertex. */
export interface ProjectedLine {
  x: number[];
  y: number[];
}

const RADIANS = Math.PI / 180;
/** Where the Web Mercator square ends. */
const MAX_LATITUDE = 85.0511;
const EQUATOR_M = 40_075_016.686;

/** A longitude past ±180 gives an x outside 0 to 1, which keeps a route across that meridian in one piece. */
export function toWorld(lat: number, lon: number): MapPoint {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function toLatLon(x: number, y: number): { lat: number; lon: number } {
  'worklet';
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lon: (x - 0.5) * 360 };
}

/** The ground length of one world unit at this height on the map. */
export function metresPerWorldUnit(y: number): number {
  return EQUATOR_M / Math.cosh((0.5 - y) * 2 * Math.PI);
}

export function projectLine(line: Pick<RouteLine, 'lat' | 'lon'>): ProjectedLine {
  const projected: ProjectedLine = { x: [], y: [] };
  line.lat.forEach((lat, index) => {
    const { x, y } = toWorld(lat, line.lon[index] ?? 0);
    projected.x.push(x);
    projected.y.push(y);
  });
  return projected;
}

/** The place on the line at a distance along the race, clamped to its ends. */
export function worldAtDistance(line: Pick<RouteLine, 'distM'>, projected: ProjectedLine, distM: number): MapPoint {
  'worklet';
  const position = positionOf(line.distM, distM);
  return { x: valueAtPosition(projected.x, position), y: valueAtPosition(projected.y, position) };
}
