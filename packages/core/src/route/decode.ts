import polyline from 'google-polyline';
import type { RouteView } from '../api/routes';
import { unwrapLongitudes } from './longitude';
import type { RouteLine } from './types';

export function decodeRouteView(view: RouteView): RouteLine {
  const vertices = polyline.decode(view.polyline);
  return {
    lat: vertices.map(([lat]) => lat),
    lon: unwrapLongitudes(vertices.map(([, lon]) => lon)),
    distM: view.distM,
    eleM: view.eleM,
    elapsedSec: view.elapsedSec,
  };
}
