import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { findSamples } from '../../../../test/samples';
import { routeUploadSchema, routeViewSchema } from '../api';
import { placeMoment } from '../placement';
import { decodeRouteView, fromRouteUpload, measureRoute, sampleRoute, toRouteUpload, viewRoute } from '../route';
import { haversineMetres, placeOf } from '../route/geometry';
import { readGpx } from './read';

const folder = findSamples('gpx');
const manifest = folder ? JSON.parse(fs.readFileSync(path.join(folder, 'manifest.json'), 'utf8')) : [];
const read = (name) => readGpx(fs.readFileSync(path.join(folder, name)));

describe.skipIf(!folder)('real GPX files', () => {
  it.each(manifest.filter((sample) => sample.distanceM === 0))('$name has no route', ({ name }) => {
    expect(() => read(name)).toThrow('No route found in this file');
  });

  describe.each(manifest.filter((sample) => sample.distanceM > 0))('$name', (sample) => {
    const { points } = read(sample.name);
    const route = measureRoute(points);

    it("gives the manifest's points, times, distance and gain", () => {
      const times = points.flatMap(({ timeMs }) => (timeMs === null ? [] : new Date(timeMs).toISOString()));
      expect(points).toHaveLength(sample.trackPoints);
      expect(times).toHaveLength(sample.pointsWithTime);
      expect([times[0] ?? null, times.at(-1) ?? null]).toEqual([sample.firstTime, sample.lastTime]);
      expect(Math.abs(route.distanceM - sample.distanceM)).toBeLessThanOrEqual(1);
      expect(route.elevationGainM === null).toBe(sample.elevationGainM === null);
      expect(Math.abs(route.elevationGainM - sample.elevationGainM)).toBeLessThanOrEqual(1);
    });

    it('measures the same after an upload', () => {
      const upload = routeUploadSchema.parse(JSON.parse(JSON.stringify(toRouteUpload(points))));
      expect(measureRoute(fromRouteUpload(upload))).toEqual(route);
    });

    it('is shared in under 30 kB, with both ends 200 m clear', () => {
      const view = routeViewSchema.parse(viewRoute(route, { trim: true }));
      const line = decodeRouteView(view);
      expect(JSON.stringify(view).length).toBeLessThan(30_000);
      expect(line.lat.length > 0).toBe(sample.distanceM > 400);
      if (line.lat.length === 0) return;
      expect(haversineMetres(points[0], placeOf(line, 0))).toBeGreaterThanOrEqual(200);
      expect(haversineMetres(points.at(-1), placeOf(line, line.lat.length - 1))).toBeGreaterThanOrEqual(200);
    });

    it('keeps its shape when simplified', () => {
      const line = decodeRouteView(viewRoute(route, { trim: false }));
      const errors = route.distM.map((distM, index) => haversineMetres(points[index], sampleRoute(line, distM)));
      expect(Math.max(...errors)).toBeLessThan(10);
    });
  });

  it('treats a track dated 1901 as untimed', () => {
    expect(measureRoute(read('times-all-1901.gpx').points).startMs).toBeNull();
  });

  it('places a photo at the point recorded when it was taken', () => {
    const { points } = read('trail-30k-strava.gpx');
    const route = measureRoute(points);
    const placement = placeMoment({ capturedMs: points[2000].timeMs, uploadedMs: 0 }, route);
    expect(placement).toMatchObject({ placedDistM: Math.round(route.distM[2000]), placedBy: 'capture' });
  });
});
