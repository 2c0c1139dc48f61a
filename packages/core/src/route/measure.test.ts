import { describe, expect, it } from 'vitest';
import { generateRoute, measureRoute, paceSecPerKm, suggestRace } from '.';
import { METRES_PER_DEGREE } from './geometry';

const START = Date.parse('2026-04-26T08:00:00Z');
const everyHundredMetres = (values, fields) =>
  measureRoute(
    values.map((value, index) => ({
      lat: (index * 100) / METRES_PER_DEGREE,
      lon: 0,
      eleM: null,
      timeMs: null,
      ...fields(value),
    })),
  );
const withHeights = (heights) => everyHundredMetres(heights, (eleM) => ({ eleM }));
const withTimes = (times) =>
  everyHundredMetres(times, (time) => ({
    timeMs: typeof time === 'string' ? Date.parse(time) : time === null ? null : START + time * 1000,
  }));

describe('distance and gain', () => {
  it('uses a sphere of radius 6,371,008.8 m', () => {
    const points = [0, 90].map((lon) => ({ lat: 0, lon, eleM: null, timeMs: null }));
    expect(measureRoute(points).distanceM).toBe(Math.round((6_371_008.8 * Math.PI) / 2));
  });

  it('has no route without a distance', () => {
    const point = { lat: 1, lon: 1, eleM: 0, timeMs: null };
    expect([[], [point], [point, point]].map(measureRoute)).toEqual([null, null, null]);
  });

  it.each([
    ['a gentle climb', [0, 1, 2, 3, 4, 5, 6], 6],
    ['jitter', [10, 12, 10, 8, 10, 12], 0],
    ['two hills', [0, 10, 4, 9], 15],
    ['missing heights', [null, 900, null, 905, null], 5],
    ["a device's mark for an unknown height", [100, -32768, 110], 10],
    ['no heights', [null, null], null],
  ])('measures the gain of %s', (_, heights, gain) => {
    expect(withHeights(heights).elevationGainM).toBe(gain);
  });

  it('fills missing heights from their neighbours', () => {
    expect(withHeights([null, 10, null, 20, null]).eleM.map(Math.round)).toEqual([10, 10, 15, 20, 20]);
  });

  it('gives the pace of a 3:45:10 marathon', () => {
    expect(paceSecPerKm(13_510, 42_195)).toBe(320);
  });
});

describe('times', () => {
  it.each([
    ['partial', [null, 0, null, 60, null], [0, 0, 30, 60, 60]],
    ['repeated', [0, 30, 30, 90], [0, 30, 60, 90]],
    ['backward', [0, 30, -500, 90, 120], [0, 30, 60, 90, 120]],
    ['with a leap ahead', [0, 9000, 60, 90, 120], [0, 30, 60, 90, 120]],
    ['from an unset clock at first', ['1989-12-31T00:00:00Z', 0, 30], [0, 0, 30]],
    ['years out at the end', [0, 30, 60, '2045-01-01T00:00:00Z'], [0, 30, 60, 60]],
  ])('uses what runs forward of times that are %s', (_, times, elapsed) => {
    const route = withTimes(times);
    expect(route.startMs).toBe(START);
    expect(route.elapsedSec.map(Math.round)).toEqual(elapsed);
  });

  it.each([
    ['none', [null, null]],
    ['one', [null, 0, null]],
    ['all the same', [0, 0, 0]],
    ['all backward', [60, 30, 0]],
    ['from 1970', ['1970-01-01T00:00:00Z', '1970-01-01T00:00:30Z']],
    ['a millisecond apart', [0, 0.001, 0.002]],
  ])('keeps the route, untimed, where its times are %s', (_, times) => {
    expect(withTimes(times)).toMatchObject({ startMs: null, elapsedSec: null, distanceM: (times.length - 1) * 100 });
  });
});

describe('suggestions for the form', () => {
  const course = (distanceM, more) => measureRoute(generateRoute({ shape: 'loop', distanceM, points: 300, ...more }));

  it("fills every field, with the date in the race's zone", () => {
    expect(suggestRace('City', course(42_500), 'Pacific/Honolulu')).toEqual({
      name: 'City',
      date: '2026-04-25',
      type: 'marathon',
      finishSeconds: 13_600,
    });
  });

  it.each([
    [null, 21_300, 'half'],
    [null, 10_080, '10K'],
    [null, 4950, 'parkrun'],
    ['Lakes Trail Marathon', 42_300, 'trail'],
    [null, 16_000, 'other'],
  ])('calls %s over %d m a %s', (name, distanceM, type) => {
    expect(suggestRace(name, course(distanceM), 'UTC').type).toBe(type);
  });

  it('offers no time that covers only part of the route, and no name too long to save', () => {
    const suggestion = suggestRace('🏃'.repeat(100), withTimes([0, 30, null, null]), 'UTC');
    expect(suggestion).toMatchObject({ name: '🏃'.repeat(80), finishSeconds: null });
  });
});
