import { describe, expect, it } from 'vitest';
import {
  decodeRouteView,
  distanceAtElapsed,
  generateRoute,
  measureRoute,
  nearestDistanceOnPass,
  sampleRoute,
  sliceRoute,
  viewRoute,
} from '.';

const line = {
  lat: [0, 1, 2],
  lon: [0, 0, 4],
  distM: [200, 1200, 2200],
  eleM: [10, 20, 0],
  elapsedSec: [60, 360, 960],
};

describe('reading a line', () => {
  it('interpolates every figure', () => {
    expect(sampleRoute(line, 1700)).toEqual({
      lat: 1.5,
      lon: 2,
      distM: 1700,
      eleM: 10,
      elapsedSec: 660,
      paceSecPerKm: 600,
    });
  });

  it('clamps to the ends', () => {
    expect(sampleRoute(line, 0)).toMatchObject({ lat: 0, distM: 200, paceSecPerKm: 300 });
    expect(sampleRoute(line, 9999)).toMatchObject({ lat: 2, distM: 2200 });
    expect([0, 210, 9999].map((seconds) => distanceAtElapsed(line, seconds))).toEqual([200, 700, 2200]);
  });

  it('has no pace where the clock does not run', () => {
    expect(sampleRoute({ ...line, elapsedSec: null }, 700).paceSecPerKm).toBeNull();
    expect(sampleRoute({ ...line, elapsedSec: [0, 0, 300] }, 700).paceSecPerKm).toBeNull();
    expect(distanceAtElapsed({ ...line, elapsedSec: null }, 5)).toBeNull();
  });

  it('cuts a slice exactly', () => {
    expect(sliceRoute(line, 700, 1700)).toMatchObject({ distM: [700, 1200, 1700], lat: [0.5, 1, 1.5] });
    expect(sliceRoute(line, 0, 1200).distM).toEqual([200, 1200]);
    expect(sliceRoute(line, 0, 200).lat).toEqual([]);
  });
});

describe('dragging a marker', () => {
  const course = (shape, origin) =>
    decodeRouteView(
      viewRoute(measureRoute(generateRoute({ shape, distanceM: 12_000, points: 3001, origin })), { trim: false }),
    );

  it.each([
    ['out-and-back', 1000, 5500],
    ['out-and-back', 11_000, 6500],
    ['laps', 4200, 11_500],
    ['laps', 7000, 500],
    ['loop', 100, 11_900],
  ])('follows a %s course from %d m to %d m without changing pass', (shape, fromM, toM) => {
    const route = course(shape);
    const step = Math.sign(toM - fromM) * 100;
    let markerM = fromM;
    for (let fingerM = fromM; fingerM !== toM; fingerM += step) {
      const { lat, lon } = sampleRoute(route, fingerM);
      markerM = nearestDistanceOnPass(route, { lat: lat + 5e-5, lon }, markerM);
      // At a hairpin the marker may trail by a step. Another pass is at least 1,000 m away.
      expect(Math.abs(markerM - fingerM)).toBeLessThan(100);
    }
  });

  it('jumps to a far part of the route when the finger does', () => {
    const route = course('loop');
    expect(nearestDistanceOnPass(route, sampleRoute(route, 7000), 1000)).toBeCloseTo(7000, -2);
  });

  it('works across the 180th meridian', () => {
    const route = course('line', { lat: -16.8, lon: 179.999 });
    const { lat, lon } = sampleRoute(route, 5000);
    expect(nearestDistanceOnPass(route, { lat, lon: lon - 360 }, 4950)).toBeCloseTo(5000, -2);
  });
});
