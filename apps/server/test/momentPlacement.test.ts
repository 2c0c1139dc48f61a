import { toRouteUpload } from '@race-story/core';
import { describe, expect, it } from 'vitest';
import { outcome, useRaceDay } from './moments/support';
import { makePhoto, makePoints, RACE_START_MS } from './support';

const day = useRaceDay();
const minutesIn = (minutes) => new Date(RACE_START_MS + minutes * 60_000).toISOString();
/** The generated runner's pace varies with the hills. */
const nearKm = (km) => expect.closeTo(km * 1000, -3);
const putRoute = (race, options) => day.owner.put(`/races/${race.id}/route`, toRouteUpload(makePoints(options)));

describe('a moment is placed', () => {
  it('by the time in its file, before the time in the form', async () => {
    const photo = await day.guest.photo(await makePhoto({ takenMs: Date.parse(minutesIn(10)) }), {
      capturedAt: minutesIn(40),
    });
    expect(photo).toMatchObject({ placedBy: 'capture', capturedAt: minutesIn(10), placedDistM: nearKm(2) });
  });

  it('by the time that a cheer was written', async () => {
    const cheer = await day.guest.cheer('Go!', { capturedAt: '2026-04-26T11:25:00+02:00' });
    expect(cheer).toMatchObject({ placedBy: 'capture', capturedAt: minutesIn(25), placedDistM: nearKm(5) });
  });

  it('else by its upload time, else at the finish', async () => {
    expect(await day.guest.cheer()).toMatchObject({ placedBy: 'finish', placedDistM: day.race.distanceM });
    await putRoute(day.race, { startMs: Date.now() - 15 * 60_000 });
    const cheer = await day.guest.cheer('Go!', { capturedAt: '2020-01-01T00:00:00Z' });
    expect(cheer).toMatchObject({ placedBy: 'upload', placedDistM: nearKm(3) });
  });

  it('when the route arrives, with its wall clock read again in the route’s zone', async () => {
    const race = await day.owner.createRace({ points: null, timeZone: 'UTC' });
    const early = await day.server.guestOf(race).cheer('Go!', { capturedAt: '2026-04-26T18:20:00' });
    expect(early).toMatchObject({ placedDistM: 0, placedAt: null, capturedAt: '2026-04-26T18:20:00.000Z' });
    expect(outcome(await day.owner.call('PATCH', `/moments/${early.id}`, { placedDistM: 5 }))).toBe('409 not_ready');

    await putRoute(race, { origin: { lat: 35.68, lon: 139.69 } });
    expect(await day.owner.moments(race)).toMatchObject([
      { placedBy: 'capture', capturedAt: minutesIn(20), placedDistM: nearKm(4) },
    ]);
  });
});

describe('a moment that the owner moved', () => {
  it('goes to a distance or a time, and stays on the route', async () => {
    const { id } = await day.guest.cheer();
    const move = (changes) => day.owner.patch(`/moments/${id}`, changes);
    expect(await move({ placedDistM: 2500 })).toMatchObject({ placedBy: 'owner', placedDistM: 2500, state: 'pending' });
    expect(await move({ placedAt: minutesIn(30), state: 'approved' })).toMatchObject({
      placedDistM: nearKm(6),
      state: 'approved',
    });
    expect((await move({ placedDistM: 1e9 })).placedDistM).toBe(day.race.distanceM);
  });

  it('keeps its distance on a new route, with the time at which the runner was there', async () => {
    const cheer = await day.guest.cheer('Go!', { capturedAt: minutesIn(5) });
    const moved = await day.owner.patch(`/moments/${cheer.id}`, { placedDistM: 7000 });
    await putRoute(day.race, { startMs: RACE_START_MS + 60_000 });
    const [after] = await day.owner.moments(day.race);
    expect(after).toMatchObject({ placedBy: 'owner', placedDistM: 7000 });
    expect(Date.parse(after.placedAt) - Date.parse(moved.placedAt)).toBe(60_000);
  });
});
