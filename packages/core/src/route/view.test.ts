import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { routeViewSchema } from '../api';
import { decodeRouteView, generateRoute, measureRoute, sampleRoute, viewRoute } from '.';
import { haversineMetres, METRES_PER_DEGREE, placeOf } from './geometry';

const courses = fc.record({
  shape: fc.constantFrom('loop', 'out-and-back', 'laps', 'line'),
  distanceM: fc.integer({ min: 300, max: 50_000 }),
  points: fc.integer({ min: 20, max: 1200 }),
  seed: fc.nat(1000),
  origin: fc.record({ lat: fc.integer({ min: -78, max: 78 }), lon: fc.constantFrom(-179.999, -70, 0, 179.999) }),
});
const shared = (points) => viewRoute(measureRoute(points), { trim: true });
const neverFalls = (values) => values.every((value, index) => index === 0 || value >= values[index - 1]);
const northwards = (metres) =>
  metres.map((north) => ({ lat: north / METRES_PER_DEGREE, lon: 0, eleM: north, timeMs: null }));

describe('trim', () => {
  it('leaves both ends 200 m clear, along the route and in a straight line, after rounding', () => {
    fc.assert(
      fc.property(courses, (course) => {
        const points = generateRoute(course);
        const view = routeViewSchema.parse(shared(points));
        const line = decodeRouteView(view);
        for (const column of [line.distM, line.eleM, line.elapsedSec]) expect(column).toHaveLength(line.lat.length);
        expect(neverFalls(line.distM) && neverFalls(line.elapsedSec)).toBe(true);
        if (view.polyline === '') return;
        expect(line.distM[0]).toBeGreaterThanOrEqual(200);
        expect(line.distM.at(-1)).toBeLessThanOrEqual(view.distanceM - 200);
        expect(haversineMetres(points[0], placeOf(line, 0))).toBeGreaterThanOrEqual(200);
        expect(haversineMetres(points.at(-1), placeOf(line, line.lat.length - 1))).toBeGreaterThanOrEqual(200);
      }),
      { seed: 2, numRuns: 150 },
    );
  });

  it('goes on past a warm-up that stays near the start', () => {
    const view = shared(northwards([0, 150, 0, 150, 190, 250, 600, 900, 1000]));
    expect(view.distM).toEqual([550, 900]);
  });

  it('keeps later laps past the start', () => {
    const points = generateRoute({ shape: 'laps', distanceM: 10_000, points: 3001 });
    const secondLap = sampleRoute(decodeRouteView(shared(points)), 10_000 / 3);
    expect(haversineMetres(points[0], secondLap)).toBeLessThan(10);
  });

  it('leaves nothing of laps of a running track', () => {
    const view = shared(generateRoute({ shape: 'laps', laps: 25, distanceM: 10_000, points: 5000 }));
    expect(view).toMatchObject({ polyline: '', distM: [], eleM: [], elapsedSec: [] });
    expect(view.splits.map((split) => split.climbM)).toEqual(Array(10).fill(null));
  });

  it('gives away nothing of the hidden heights', () => {
    const points = generateRoute({ shape: 'line', distanceM: 5000, points: 501 });
    const raised = points.map((point, index) => (index < 19 || index > 481 ? { ...point, eleM: 500 } : point));
    expect(shared(raised)).toEqual(shared(points));
  });
});

describe('simplifying', () => {
  it('keeps the shape, heights and pacing of a marathon in under 30 kB', () => {
    const points = generateRoute({ shape: 'out-and-back', distanceM: 42_195, points: 15_000 }).map((point, index) => ({
      ...point,
      lat: point.lat + Math.sin(index / 7) * 3e-5,
      // A halt of two minutes.
      timeMs: point.timeMs + (index > 9000 ? 120_000 : 0),
    }));
    const route = measureRoute(points);
    const view = viewRoute(route, { trim: false });
    const line = decodeRouteView(view);
    expect(JSON.stringify(view).length).toBeLessThan(30_000);
    for (let index = 3; index < points.length; index += 10) {
      const sample = sampleRoute(line, route.distM[index]);
      expect(haversineMetres(points[index], sample)).toBeLessThan(8);
      expect(Math.abs(sample.eleM - route.eleM[index])).toBeLessThan(3);
      expect(Math.abs(sample.elapsedSec - route.elapsedSec[index])).toBeLessThan(5);
    }
  });

  it('bounds the view of 500,000 scattered points', () => {
    const points = Array.from({ length: 500_000 }, (_, index) => ({
      lat: Math.sin(index ** 2) / 100,
      lon: Math.cos(index ** 1.5) / 100,
      eleM: index % 97,
      timeMs: 1.8e12 + index * 5000,
    }));
    expect(JSON.stringify(shared(points)).length).toBeLessThan(100_000);
  });

  it('draws a route across the 180th meridian with no jump', () => {
    const points = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon, eleM: null, timeMs: null }));
    const { lon } = decodeRouteView(viewRoute(measureRoute(points), { trim: false }));
    expect(lon[1] - lon[0]).toBeCloseTo(0.02);
  });

  it("writes Google's own example of its format", () => {
    const points = [
      [38.5, -120.2],
      [40.7, -120.95],
      [43.252, -126.453],
    ].map(([lat, lon]) => ({ lat, lon, eleM: null, timeMs: null }));
    expect(viewRoute(measureRoute(points), { trim: false }).polyline).toBe('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
  });
});

describe('splits', () => {
  const points = generateRoute({ shape: 'loop', distanceM: 5400, points: 541, paceSecPerKm: 300 });

  it('cover the whole race, whatever is visible, and add up to its time', () => {
    const { splits } = shared(points);
    expect(splits.map((split) => split.lengthM)).toEqual([1000, 1000, 1000, 1000, 1000, 400]);
    expect(splits.reduce((sum, split) => sum + split.seconds, 0)).toBe(1620);
  });

  it('leave out kilometres with no times', () => {
    const timedTo = (last) => points.map((point, index) => (index > last ? { ...point, timeMs: null } : point));
    expect(shared(timedTo(250)).splits.map((split) => split.endDistM)).toEqual([1000, 2000]);
    expect(shared(timedTo(-1))).toMatchObject({ splits: [], elapsedSec: null, startedAt: null, finishedAt: null });
  });
});
