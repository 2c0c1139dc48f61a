import type { RouteUpload } from '../api/routes';
import type { RecordedPoint } from './types';

/** Nothing is rounded, so the server measures exactly what the device previewed. */
export function toRouteUpload(points: RecordedPoint[]): RouteUpload {
  return {
    points: points.map(({ lat, lon, eleM, timeMs }) => ({
      lat,
      lon,
      eleM: eleM ?? undefined,
      t: timeMs === null ? undefined : new Date(timeMs).toISOString(),
    })),
  };
}

export function fromRouteUpload(upload: RouteUpload): RecordedPoint[] {
  return upload.points.map(({ lat, lon, eleM, t }) => ({
    lat,
    lon,
    eleM: eleM ?? null,
    timeMs: t ? Date.parse(t) : null,
  }));
}
