import { measureRoute, type RecordedPoint } from '@race-story/core';
import { GpxError, readGpx } from '@race-story/core/gpx';
import timeZoneAt from '@photostructure/tz-lookup';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import { afterCommit } from '../db/transaction';
import { discardExports } from '../exports/discard';
import { Refusal } from '../http/refusal';
import { placeMomentsAgain } from '../moments/placement';
import { changeRace, updateRace } from './access';
import { packPoints, rememberRoute } from './routeStore';

export function readGpxUpload(bytes: Uint8Array): RecordedPoint[] {
  try {
    return readGpx(bytes).points;
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    throw new Refusal('bad_file', [error.message, error.hint].filter(Boolean).join('\n'));
  }
}

/** Stores a race's route, computes its figures from the points, and places its moments again. */
export async function importRoute(ctx: Context, raceId: string, points: RecordedPoint[]): Promise<RaceRow> {
  const route = measureRoute(points);
  const [first] = points;
  if (!route || !first) throw new Refusal('bad_file', 'No route found in this file');
  const packed = await packPoints(points);
  return changeRace(ctx, raceId, async (trx, before) => {
    await trx
      .insertInto('routes')
      .values({ raceId, points: packed })
      .onConflict((conflict) => conflict.column('raceId').doUpdateSet((eb) => ({ points: eb.ref('excluded.points') })))
      .execute();
    const race = await updateRace(trx, raceId, {
      routeVersion: before.routeVersion + 1,
      distanceM: Math.round(route.distanceM),
      elevationGainM: route.elevationGainM && Math.round(route.elevationGainM),
      timeZone: timeZoneAt(first.lat, first.lon),
    });
    await placeMomentsAgain(trx, race, route);
    await discardExports(ctx, trx, raceId);
    afterCommit(trx, () => rememberRoute(race, route));
    return race;
  });
}
