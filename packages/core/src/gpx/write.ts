import { PRODUCT_NAME } from '../design/tokens';
import type { RecordedPoint } from '../route/types';
import type { GpxRecording } from './types';
import { escapeXml } from './values';

function writePoint({ lat, lon, eleM, timeMs }: RecordedPoint): string {
  const height = eleM === null ? '' : `<ele>${eleM}</ele>`;
  const time = timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `<trkpt lat="${lat}" lon="${lon}">${height}${time}</trkpt>`;
}

/** A GPX 1.1 file with one track. */
export function writeGpx({ name, points }: GpxRecording): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${PRODUCT_NAME}" xmlns="http://www.topografix.com/GPX/1/1">`,
    `<trk>${name === null ? '' : `<name>${escapeXml(name)}</name>`}<trkseg>`,
    points.map(writePoint).join('\n'),
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
