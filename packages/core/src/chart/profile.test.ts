import { describe, expect, it } from 'vitest';
import { momentAt } from '../../test/replayInputs';
import { elevationSeries, profileDistanceAt, profilePath, profilePins, profilePoint, profileTicks } from '..';

const size = { width: 300, height: 140 };
const hill = elevationSeries({ distM: [200, 5200, 10_200], eleM: [100, 600, 100] }, 5);
const { scale, line, area } = profilePath(hill, size);

describe('the elevation profile', () => {
  it('samples the visible line evenly', () => {
    expect(hill).toEqual({
      distM: [200, 2700, 5200, 7700, 10_200],
      eleM: [100, 350, 600, 350, 100],
      lowestM: 100,
      highestM: 600,
    });
  });

  it('is absent with no heights or no length', () => {
    expect(elevationSeries({ distM: [0, 100], eleM: null }, 5)).toBeNull();
    expect(elevationSeries({ distM: [], eleM: [] }, 5)).toBeNull();
  });

  it('is drawn from edge to edge and closed along the bottom', () => {
    expect(line).toBe('M0 120L75 70L150 20L225 70L300 120');
    expect(area).toBe(`${line}V140H0Z`);
  });

  it('leaves a flat course looking flat', () => {
    const flat = elevationSeries({ distM: [0, 1000], eleM: [-2, 1] }, 2);
    const heights = [0, 1000].map((distM) => profilePoint(flat, profilePath(flat, size).scale, distM).y);
    expect(heights[0] - heights[1]).toBeCloseTo(5);
  });

  it('turns a finger into a distance and back, within the line', () => {
    expect([-40, 150, 999].map((x) => profileDistanceAt(scale, x))).toEqual([200, 5200, 10_200]);
    expect(profilePoint(hill, scale, 5200)).toEqual({ x: 150, y: expect.closeTo(20) });
  });

  it('labels round kilometres that have room', () => {
    expect(profileTicks(scale).map(({ km }) => km)).toEqual([2, 4, 6, 8]);
  });

  it('gathers moments that would overlap', () => {
    const moments = [9000, 1000, 1500].map((metres) => momentAt(metres));
    expect(profilePins(hill, scale, moments, 44).map((pin) => pin.moments.length)).toEqual([2, 1]);
  });
});
