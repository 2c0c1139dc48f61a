import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateRoute, measureRoute, viewRoute } from '../route';
import { arrangeStoryMoments, placeAtDistance, placeAtTime, placeMoment, resolveCaptureMs } from '.';
import { wallClockAt, wallClockToMs } from './wallClock';

const utc = (time) => Date.parse(`2026-04-26T${time}Z`);
// Ten kilometres from 08:00 to 08:50 UTC, which is 09:00 in London.
const points = generateRoute({ shape: 'line', distanceM: 10_000, points: 501, paceSecPerKm: 300 });
const route = measureRoute(points);
const untimed = measureRoute(points.map((point) => ({ ...point, timeMs: null })));
const atPoint = (index, placedBy) => ({
  placedDistM: Math.round(route.distM[index]),
  placedAtMs: points[index].timeMs,
  placedBy,
});

describe('placing a moment', () => {
  it('uses the point nearest the capture time', () => {
    fc.assert(
      fc.property(fc.integer({ min: utc('08:00'), max: utc('08:50') }), (capturedMs) => {
        const gaps = points.map((point) => Math.abs(point.timeMs - capturedMs));
        expect(placeMoment({ capturedMs, uploadedMs: utc('08:10') }, route)).toEqual(
          atPoint(gaps.indexOf(Math.min(...gaps)), 'capture'),
        );
      }),
      { seed: 3 },
    );
  });

  it.each([null, utc('07:59:59'), utc('08:50:01')])('uses the upload time for a capture time of %s', (capturedMs) => {
    expect(placeMoment({ capturedMs, uploadedMs: points[100].timeMs }, route)).toEqual(atPoint(100, 'upload'));
  });

  it('counts the first and last instants as within the race', () => {
    expect(placeMoment({ capturedMs: utc('08:00'), uploadedMs: 0 }, route)).toEqual(atPoint(0, 'capture'));
    expect(placeMoment({ capturedMs: utc('08:50'), uploadedMs: 0 }, route)).toEqual(atPoint(500, 'capture'));
  });

  it('falls back to the finish', () => {
    const during = { capturedMs: utc('08:10'), uploadedMs: utc('08:10') };
    expect(placeMoment({ capturedMs: utc('07:00'), uploadedMs: utc('12:00') }, route)).toEqual(atPoint(500, 'finish'));
    expect(placeMoment(during, untimed)).toEqual({ ...atPoint(500, 'finish'), placedAtMs: null });
    expect(placeMoment(during, null)).toEqual({ placedDistM: 0, placedAtMs: null, placedBy: 'finish' });
  });

  it('stays within the timed part of a partly timed track', () => {
    const partly = measureRoute(points.map((point, index) => (index < 200 ? { ...point, timeMs: null } : point)));
    expect(placeMoment({ capturedMs: points[200].timeMs, uploadedMs: 0 }, partly)).toEqual(atPoint(200, 'capture'));
  });

  it("keeps the owner's choice on the route", () => {
    expect(placeAtDistance(route, 99_999)).toMatchObject({ placedDistM: route.distanceM, placedBy: 'owner' });
    expect(placeAtDistance(route, 0)).toEqual(atPoint(0, 'owner'));
    expect(placeAtDistance(untimed, 4321)).toEqual({ placedDistM: 4321, placedAtMs: null, placedBy: 'owner' });
    expect(placeAtTime(route, points[42].timeMs + 500)).toEqual(atPoint(42, 'owner'));
    expect(placeAtTime(route, utc('06:00'))).toEqual(atPoint(0, 'owner'));
  });
});

describe('capture clocks', () => {
  it.each([
    ['instant', '2026-04-26T10:30:00+02:00', '08:30'],
    ['wall', '2026-04-26T09:30:00', '08:30'],
    ['container', '2026-04-26T08:30:00', '08:30'],
    // Outside the race as UTC, and within it as local time.
    ['container', '2026-04-26T09:30:00', '08:30'],
    ['container', '2026-04-26T15:00:00', '15:00'],
  ])('reads the %s time %s', (kind, value, expected) => {
    expect(resolveCaptureMs({ kind, value }, 'Europe/London', route)).toBe(utc(expected));
  });

  it.each(['0000-00-00T00:00:00', '1904-01-01T00:00:00', '1970-01-01T00:00:00', 'never'])('disbelieves %s', (value) => {
    for (const kind of ['wall', 'container']) expect(resolveCaptureMs({ kind, value }, 'Asia/Tokyo', null)).toBeNull();
  });

  it.each([
    ['2026-04-26T00:15:00', 'Asia/Kathmandu', '2026-04-25T18:30:00Z'],
    ['2026-11-01T01:30:00', 'America/New_York', '2026-11-01T05:30:00Z'],
    ['2026-11-01T09:10:00', 'America/New_York', '2026-11-01T14:10:00Z'],
    ['2026-03-29T01:30:00', 'Europe/London', '2026-03-29T01:30:00Z'],
  ])('reads %s in %s, on days when the clocks change too', (wall, zone, instant) => {
    expect(wallClockToMs(wall, zone)).toBe(Date.parse(instant));
  });

  it('reads back any wall clock', () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
      fc.property(fc.integer({ min: 1e9, max: 2e9 }), zones, (seconds, zone) => {
        const wall = wallClockAt(seconds * 1000, zone);
        return wallClockAt(wallClockToMs(wall, zone), zone) === wall;
      }),
      { seed: 4 },
    );
  });
});

describe("arranging a story's moments", () => {
  const view = viewRoute(route, { trim: true });
  const iso = (ms) => (ms === null ? null : new Date(ms).toISOString());
  function moment(id, capturedMs, placement = placeMoment({ capturedMs, uploadedMs: utc('20:00') }, route)) {
    const { placedAtMs, ...placed } = placement;
    return { id, capturedAt: iso(capturedMs), createdAt: iso(utc('20:00')), placedAt: iso(placedAtMs), ...placed };
  }

  it('orders the day, and shows what was outside the race or in a hidden end at the visible end', () => {
    const arranged = arrangeStoryMoments(
      [
        moment('no time', null),
        moment('medal', utc('09:10')),
        moment('sprint', utc('08:49:55')),
        moment('moved', utc('21:00'), placeAtDistance(route, 5000)),
        moment('gun', utc('08:00:05')),
        moment('breakfast', utc('06:30')),
      ],
      view,
    );
    const [startM, endM] = [view.distM[0], view.distM.at(-1)];
    expect(arranged.map(({ id, phase, placedDistM }) => [id, phase, placedDistM])).toEqual([
      ['breakfast', 'before', endM],
      ['gun', 'during', startM],
      ['moved', 'during', 5000],
      ['sprint', 'during', endM],
      ['medal', 'after', endM],
      ['no time', 'after', endM],
    ]);
    expect(arranged[0].happenedAt).toBe(iso(utc('06:30')));
    expect(arranged[2].happenedAt).toBe(arranged[2].placedAt);
  });

  it('passes on nothing that is for the owner alone', () => {
    const [arranged] = arrangeStoryMoments([{ ...moment('a', null), contributorId: 'c', raceId: 'r' }], view);
    expect(Object.keys(arranged)).toEqual(expect.not.arrayContaining(['contributorId', 'raceId']));
  });
});
