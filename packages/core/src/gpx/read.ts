import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { GPX_MAX_BYTES, ROUTE_MAX_POINTS } from '../plan/limits';
import { coversDistance } from '../route/measure';
import type { RecordedPoint } from '../route/types';
import { GpxError } from './errors';
import { identifyBinary, identifyText } from './identify';
import { scanGpx, type GpxContents } from './scan';
import type { GpxRecording } from './types';

/** A name is a line of text, and this is far more than any race's. */
const NAME_LENGTH_MAX = 1000;
const NEAREST_LAND_DEGREES = 5;

/** Refuses a file by its size, for callers that know it before they read the file. */
export function checkGpxSize(byteLength: number): void {
  if (byteLength > GPX_MAX_BYTES) throw new GpxError('too_large');
}

/** Counts opening tags, the ones with attributes to follow, far sooner than the parser could. */
function checkPointCount(xml: string): void {
  let count = 0;
  for (let found = xml.indexOf('trkpt'); found >= 0; found = xml.indexOf('trkpt', found + 5)) {
    if (xml[found + 5] !== '>' && ++count > ROUTE_MAX_POINTS) throw new GpxError('too_many_points');
  }
}

function scan(xml: string): GpxContents {
  try {
    // The parser would rewrite Windows line ends with a whole-file regex, which is very slow on Hermes.
    return scanGpx(xml.includes('\r') ? xml.split('\r').join(' ') : xml);
  } catch {
    throw new GpxError('damaged');
  }
}

/** A watch with no fix may write 0, 0. That spot is open sea, so it counts only on a track that is there anyway. */
function withoutLostFixes(points: RecordedPoint[]): RecordedPoint[] {
  const isElsewhere = points.some(({ lat, lon }) => Math.hypot(lat, lon) > NEAREST_LAND_DEGREES);
  return isElsewhere ? points.filter(({ lat, lon }) => lat !== 0 || lon !== 0) : points;
}

function whyNoRoute({ points, sections }: GpxContents): GpxError {
  if (points.length === 0 && sections.has('rte')) return new GpxError('planned_route');
  return new GpxError(points.length === 0 && sections.has('wpt') ? 'waypoints' : 'no_route');
}

/** Reads a recorded track. It throws `GpxError` unless `measureRoute` can make a route of the points. */
export function readGpx(bytes: Uint8Array): GpxRecording {
  checkGpxSize(bytes.length);
  const binary = identifyBinary(bytes);
  if (binary) throw new GpxError(binary);

  const xml = legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  const fault = identifyText(xml);
  if (fault) throw new GpxError(fault);
  checkPointCount(xml);

  const contents = scan(xml);
  const points = withoutLostFixes(contents.points);
  if (!coversDistance(points)) throw whyNoRoute(contents);
  const name = (contents.trackName || contents.fileName).slice(0, NAME_LENGTH_MAX).replace(/\s+/g, ' ').trim();
  return { name: name || null, points };
}
