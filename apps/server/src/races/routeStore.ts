import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { type MeasuredRoute, measureRoute, type RecordedPoint, viewRoute } from '@race-story/core';
import type { RouteView } from '@race-story/core/api';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import type { RaceRow } from '../db/tables';

/** The stored form: gzipped JSON with one array for each field, which loses nothing and compresses well. */
interface PointColumns {
  lat: number[];
  lon: number[];
  eleM: (number | null)[];
  timeMs: (number | null)[];
}

export function packPoints(points: RecordedPoint[]): Promise<Buffer> {
  const columns: PointColumns = {
    lat: points.map((point) => point.lat),
    lon: points.map((point) => point.lon),
    eleM: points.map((point) => point.eleM),
    timeMs: points.map((point) => point.timeMs),
  };
  return promisify(zlib.gzip)(JSON.stringify(columns), { level: 4 });
}

function unpackPoints(packed: Buffer): RecordedPoint[] {
  const { lat, lon, eleM, timeMs } = JSON.parse(zlib.gunzipSync(packed).toString()) as PointColumns;
  return lat.map((value, i) => ({ lat: value, lon: lon[i] ?? 0, eleM: eleM[i] ?? null, timeMs: timeMs[i] ?? null }));
}

type RouteKey = Pick<RaceRow, 'id' | 'routeVersion'>;

/** A route never changes under one version, so every process may keep its own copy. */
const recent = new LRUCache<string, MeasuredRoute>({
  maxSize: 600_000,
  sizeCalculation: (route) => route.lat.length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});
const views = new WeakMap<MeasuredRoute, Partial<Record<'whole' | 'trimmed', RouteView>>>();

export function rememberRoute(race: RouteKey, route: MeasuredRoute): void {
  recent.set(`${race.id}/${race.routeVersion}`, route);
}

/** The race's whole recording, or null before it has one. Inside a transaction, pass that as `db`. */
export async function loadRoute(db: Db, race: RouteKey): Promise<MeasuredRoute | null> {
  if (race.routeVersion === 0) return null;
  const known = recent.get(`${race.id}/${race.routeVersion}`);
  if (known) return known;
  const stored = await db
    .selectFrom('routes')
    .innerJoin('races', 'races.id', 'routes.raceId')
    .select(['points', 'id', 'routeVersion'])
    .where('raceId', '=', race.id)
    .executeTakeFirst();
  const route = stored ? measureRoute(unpackPoints(stored.points)) : null;
  if (stored && route) rememberRoute(stored, route);
  return route;
}

export function viewOf(route: MeasuredRoute, trim: boolean): RouteView {
  const made = views.get(route) ?? {};
  views.set(route, made);
  return (made[trim ? 'trimmed' : 'whole'] ??= viewRoute(route, { trim }));
}

/** The route as guests may see it. */
export async function loadSharedView(db: Db, race: RaceRow): Promise<RouteView | null> {
  const route = await loadRoute(db, race);
  return route && viewOf(route, race.trimEnds === 1);
}
