import fc from 'fast-check';
import { decodeRouteView, generateRoute, measureRoute, viewRoute } from '../src';

export const SEEDED = { seed: 20260426, numRuns: 150 };
export const METRES_PER_DEGREE = 111_195.08;

const MEDIA = { status: 'ready', thumbUrl: 'thumb', displayUrl: 'display', fullUrl: 'full', width: 4, height: 3 };

export function momentAt(placedDistM, id = `at-${placedDistM}`, kind = 'cheer') {
  return { id, kind, nickname: 'Gran', text: 'Go on!', placedDistM, media: kind === 'cheer' ? null : MEDIA };
}

export function crowdAt(placedDistM, count, kind = 'cheer') {
  return Array.from({ length: count }, (_, index) => momentAt(placedDistM, `at-${placedDistM}-${index}`, kind));
}

/** A race due north, from legs of `[metres, seconds]`. With no seconds it is untimed. */
export function straightRace(legs, moments = []) {
  const totals = (column) => legs.reduce((sums, leg) => [...sums, sums.at(-1) + leg[column]], [0]);
  const distM = totals(0);
  const elapsedSec = legs[0].length > 1 ? totals(1) : null;
  const lat = distM.map((metres) => 50 + metres / METRES_PER_DEGREE);
  return {
    line: { lat, lon: lat.map(() => 0), distM, eleM: distM.map((metres) => metres / 100), elapsedSec },
    distanceM: distM.at(-1),
    finishSeconds: elapsedSec?.at(-1) ?? 3000,
    moments,
  };
}

/** A generated course as a guest receives it. */
export function sharedCourse({ trim = true, ...options }) {
  const route = measureRoute(generateRoute({ shape: 'loop', distanceM: 10_000, points: 300, ...options }));
  return { line: decodeRouteView(viewRoute(route, { trim })), distanceM: route.distanceM };
}

const believableCourses = fc
  .record({
    shape: fc.constantFrom('loop', 'out-and-back', 'laps', 'line'),
    distanceM: fc.integer({ min: 2000, max: 100_000 }),
    seed: fc.nat(1000),
    startMs: fc.constantFrom(undefined, null),
    trim: fc.boolean(),
  })
  .map(sharedCourse)
  // Trim can hide the whole of a short lap. That case has tests of its own.
  .filter(({ line }) => line.distM.length > 1);

/** Sparse points, long stops, repeated places and repeated times. */
const awkwardCourses = fc
  .array(fc.tuple(fc.constantFrom(0, 1, 40, 900, 8000), fc.constantFrom(0, 1, 15, 300, 20_000)), { maxLength: 30 })
  .map((legs) => straightRace([[500, 150], ...legs]));

export const races = fc
  .record({
    course: fc.oneof(believableCourses, awkwardCourses),
    finishSeconds: fc.integer({ min: 600, max: 100_000 }),
    spots: fc.array(
      fc.record({
        permille: fc.oneof(fc.integer({ min: 0, max: 1000 }), fc.constantFrom(0, 500, 1000)),
        count: fc.constantFrom(1, 1, 1, 2, 5, 23),
        kind: fc.constantFrom('photo', 'clip', 'cheer'),
      }),
      { maxLength: 25 },
    ),
  })
  .map(({ course, finishSeconds, spots }) => ({
    ...course,
    finishSeconds,
    moments: spots.flatMap(({ permille, count, kind }, spot) =>
      Array.from({ length: count }, (_, index) =>
        momentAt((course.distanceM * permille) / 1000, `${spot}-${index}`, kind),
      ),
    ),
  }));
