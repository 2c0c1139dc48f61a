import polyline from 'google-polyline';
import type { RouteView } from '../api/routes';
import { at, clamp } from './columns';
import { longitudeNear } from './longitude';
import { simplifyRoute } from './simplify';
import { kilometreSplits } from './splits';
import { finishMsOf } from './times';
import { trimRoute } from './trim';
import type { MeasuredRoute } from './types';

/** A marathon gets the smallest allowance, which comes to under 30 kB of JSON. Ultras get more. */
const VERTICES = { metresEach: 40, least: 1100, most: 3000 };

const toInstant = (ms: number | null) => (ms === null ? null : new Date(ms).toISOString());

/** The route as it is sent and drawn. With `trim`, it is built from the visible points alone. */
export function viewRoute(route: MeasuredRoute, { trim }: { trim: boolean }): RouteView {
  const visible = trim ? trimRoute(route) : route;
  const line = simplifyRoute(visible, clamp(route.distanceM / VERTICES.metresEach, VERTICES.least, VERTICES.most));
  return {
    polyline: polyline.encode(line.lat.map((lat, index) => [lat, longitudeNear(at(line.lon, index), 0)])),
    distM: line.distM.map(Math.round),
    eleM: line.eleM && line.eleM.map((height) => Math.round(height * 10) / 10),
    elapsedSec: line.elapsedSec && line.elapsedSec.map(Math.round),
    distanceM: route.distanceM,
    startedAt: toInstant(route.startMs),
    finishedAt: toInstant(finishMsOf(route)),
    splits: kilometreSplits(route, visible),
  };
}
