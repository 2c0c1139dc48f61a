import { once } from 'node:events';
import type { RecordedPoint } from '@race-story/core';
import timeZoneAt from '@photostructure/tz-lookup';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import { afterCommit } from '../db/transaction';
import { discardExports } from '../exports/discard';
import { Refusal } from '../http/refusal';
import { placeMomentsAgain } from '../moments/placement';
import { startWorkerThread } from '../workerThread';
import { changeRace, updateRace } from './access';
import type { RouteWorkerReply } from './route.worker';
import { type PreparedRoute, prepareRoute, prepareRouteBody, type RouteBody } from './routeReading';
import { rememberRoute } from './routeStore';

/** A larger body would hold up every other request while it is read. */
const INLINE_MAX_BYTES = 2 * 1024 * 1024;
/** The largest files take hundreds of megabytes to read. */
const oneAtATime = pLimit(1);

async function prepareInThread(body: RouteBody): Promise<PreparedRoute> {
  const [reply] = (await once(startWorkerThread('route', import.meta.url, body), 'message')) as [RouteWorkerReply];
  if ('code' in reply) throw new Refusal(reply.code, reply.message);
  return reply;
}

export async function importRouteBody(ctx: Context, raceId: string, body: RouteBody): Promise<RaceRow> {
  const preparing = body.bytes.length > INLINE_MAX_BYTES ? oneAtATime(prepareInThread, body) : prepareRouteBody(body);
  return storeRoute(ctx, raceId, await preparing);
}

export async function importRoute(ctx: Context, raceId: string, points: RecordedPoint[]): Promise<RaceRow> {
  return storeRoute(ctx, raceId, await prepareRoute(points));
}

/** Stores a race's route with the figures computed from its points, and places its moments again. */
function storeRoute(ctx: Context, raceId: string, { route, packed }: PreparedRoute): Promise<RaceRow> {
  return changeRace(ctx, raceId, async (trx, before) => {
    await trx
      .insertInto('routes')
      .values({ raceId, points: Buffer.from(packed) })
      .onConflict((conflict) => conflict.column('raceId').doUpdateSet((eb) => ({ points: eb.ref('excluded.points') })))
      .execute();
    const race = await updateRace(trx, raceId, {
      routeVersion: before.routeVersion + 1,
      distanceM: Math.round(route.distanceM),
      elevationGainM: route.elevationGainM && Math.round(route.elevationGainM),
      timeZone: timeZoneAt(route.lat[0] ?? 0, route.lon[0] ?? 0),
    });
    await placeMomentsAgain(trx, race, route);
    await discardExports(ctx, trx, raceId);
    afterCommit(trx, () => rememberRoute(race, route));
    return race;
  });
}
