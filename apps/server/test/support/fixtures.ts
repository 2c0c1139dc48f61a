import { generateRoute } from '@race-story/core';
import { writeGpx } from '@race-story/core/gpx';
import sharp from 'sharp';

export const RACE_START_MS = Date.parse('2026-04-26T09:00:00Z');
export const RACE_DETAILS = { name: 'Riverside 10K', date: '2026-04-26', type: '10K', finishSeconds: 3000 };

/** A generated course: by default a 10 km loop run from `RACE_START_MS` at 5:00 a kilometre. */
export function makePoints(options = {}) {
  return generateRoute({
    shape: 'loop',
    distanceM: 10_000,
    points: 1000,
    startMs: RACE_START_MS,
    paceSecPerKm: 300,
    ...options,
  });
}

export function makeGpx(options = {}) {
  return Buffer.from(writeGpx({ name: RACE_DETAILS.name, points: makePoints(options) }));
}

/** A JPEG with a GPS position, and a capture time if `takenMs` is given. Each `seed` gives another picture. */
export function makePhoto({ width = 640, height = 480, seed = 1, takenMs = undefined } = {}) {
  const cells = Buffer.from(
    Array.from({ length: 4 * 3 * 3 }, (_, i) => Math.abs(Math.sin(seed * 131 + i * 17) * 10_000) % 256),
  );
  const taken = takenMs && new Date(takenMs).toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  return sharp(cells, { raw: { width: 4, height: 3, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .withExif({
      IFD2: taken ? { DateTimeOriginal: taken, OffsetTimeOriginal: '+00:00' } : {},
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 3230/100',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 4366/100',
      },
    })
    .jpeg()
    .toBuffer();
}
