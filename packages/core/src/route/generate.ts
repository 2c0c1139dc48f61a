import { at, interpolate, locate } from './columns';
import { METRES_PER_DEGREE, metresPerDegreeEast, type Place } from './geometry';
import { longitudeNear } from './longitude';
import type { RecordedPoint } from './types';

export interface CourseOptions {
  shape: 'loop' | 'out-and-back' | 'laps' | 'line';
  distanceM: number;
  points: number;
  seed?: number;
  /** Null for an untimed track. */
  startMs?: number | null;
  paceSecPerKm?: number;
  /** Where the course starts. */
  origin?: Place;
  /** For the `laps` shape. */
  laps?: number;
}

/** East and north of the start. */
type Spot = [number, number];
type Random = () => number;

const TURN = 2 * Math.PI;
/** 26 April 2026, 09:00 in Britain. */
const DEFAULT_START_MS = 1_777_190_400_000;

/** Park and Miller's generator: the same seed gives the same course on every engine. */
function seededRandom(seed: number): Random {
  let state = ((Math.abs(Math.trunc(seed)) * 7919 + 104_729) % 2_147_483_646) + 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A smooth wobble between -1 and 1 that repeats every turn. */
function wobble(random: Random, frequencies: number[]): (angle: number) => number {
  const waves = frequencies.map((frequency) => ({ frequency, phase: random() * TURN }));
  return (angle) => waves.reduce((sum, wave) => sum + Math.sin(wave.frequency * angle + wave.phase), 0) / waves.length;
}

/** Junctions around a lopsided ring, or along two fifths of one. */
function junctions(random: Random, closed: boolean): Spot[] {
  const count = closed ? 34 : 22;
  const radius = wobble(random, [2, 3, 5]);
  const heading = random() * TURN;
  const spots = Array.from({ length: count }, (_, index): Spot => {
    const angle = heading + ((index + random() * 0.6) / count) * TURN * (closed ? 1 : 0.4);
    const reach = 1 + 0.55 * radius(angle);
    return [1.25 * reach * Math.cos(angle), reach * Math.sin(angle)];
  });
  return closed ? [...spots, ...spots.slice(0, 1)] : spots;
}

/** Joins junctions as streets do: some directly, and some round the corner of a block. */
function alongStreets(random: Random, spots: Spot[]): Spot[] {
  return spots.flatMap((spot, index): Spot[] => {
    const next = spots[index + 1];
    if (!next || random() < 0.45) return [spot];
    const [east, north] = [next[0] - spot[0], next[1] - spot[1]];
    const bend = (random() < 0.5 ? -1 : 1) * (0.3 + random() * 0.4);
    const [along, across] = [Math.cos(bend) ** 2, Math.cos(bend) * Math.sin(bend)];
    return [spot, [spot[0] + east * along - north * across, spot[1] + north * along + east * across]];
  });
}

function corners(random: Random, shape: CourseOptions['shape'], laps: number): Spot[] {
  const streets = alongStreets(random, junctions(random, shape === 'loop' || shape === 'laps'));
  if (shape === 'out-and-back') return [...streets, ...streets.slice(0, -1).reverse()];
  if (shape === 'laps') return Array.from({ length: laps }, (_, lap) => streets.slice(lap > 0 ? 1 : 0)).flat();
  return streets;
}

function runningLengths(x: number[], y: number[]): number[] {
  let length = 0;
  return x.map(
    (_, index) => (length += index && Math.hypot(at(x, index) - at(x, index - 1), at(y, index) - at(y, index - 1))),
  );
}

/** Evenly spaced spots along the corners, starting at 0, 0 and scaled to measure `distanceM`. */
function spaceOut(path: Spot[], count: number, distanceM: number): { x: number[]; y: number[] } {
  const cornerX = path.map(([east]) => east);
  const cornerY = path.map(([, north]) => north);
  const lengths = runningLengths(cornerX, cornerY);
  const total = at(lengths, lengths.length - 1);
  const places = Array.from({ length: count }, (_, index) => locate(lengths, (total * index) / (count - 1)));
  const x = places.map((place) => interpolate(cornerX, place) - at(cornerX, 0));
  const y = places.map((place) => interpolate(cornerY, place) - at(cornerY, 0));
  const scale = distanceM / (at(runningLengths(x, y), count - 1) || 1);
  return { x: x.map((east) => east * scale), y: y.map((north) => north * scale) };
}

/** Each point's share of the whole time: slower uphill and towards the end, with surges between. */
function timeShares(random: Random, heights: number[], stepM: number): number[] {
  const surge = wobble(random, [3, 7, 17]);
  let effort = 0;
  const efforts = heights.map((height, index) => {
    if (index === 0) return 0;
    const progress = index / heights.length;
    const gradient = (height - at(heights, index - 1)) / stepM;
    return (effort += Math.max(0.7, 1 + gradient * 3) * (1 + 0.08 * progress + 0.04 * surge(progress * TURN)));
  });
  return efforts.map((soFar) => soFar / effort);
}

const roundTo = (value: number, decimals: number) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** An invented but believable course, for the sample story, tests and benchmarks. */
export function generateRoute({
  shape,
  distanceM,
  points,
  seed = 1,
  startMs = DEFAULT_START_MS,
  paceSecPerKm = 320,
  origin = { lat: 53.3811, lon: -1.4701 },
  laps = 3,
}: CourseOptions): RecordedPoint[] {
  const random = seededRandom(seed);
  const { x, y } = spaceOut(corners(random, shape, laps), points, distanceM);
  // Height depends on the place, so every lap climbs the same hill.
  const [eastHills, northHills] = [wobble(random, [1, 2.3, 5.1]), wobble(random, [1.2, 2.9, 6.7])];
  const heights = x.map((east, index) => 90 + 32 * eastHills(east / 1300) + 26 * northHills(at(y, index) / 1300));
  const shares = timeShares(random, heights, distanceM / (points - 1));

  return heights.map((height, index) => {
    const lat = origin.lat + at(y, index) / METRES_PER_DEGREE;
    return {
      lat: roundTo(lat, 7),
      lon: roundTo(longitudeNear(origin.lon + at(x, index) / metresPerDegreeEast(lat), 0), 7),
      eleM: roundTo(height, 1),
      timeMs: startMs === null ? null : startMs + Math.round(at(shares, index) * paceSecPerKm * distanceM),
    };
  });
}
