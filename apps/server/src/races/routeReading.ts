import {
  fromRouteUpload,
  type MeasuredRoute,
  measureRoute,
  type RecordedPoint,
  ROUTE_MAX_POINTS,
} from '@race-story/core';
import { routeUploadSchema } from '@race-story/core/api';
import { GpxError, readGpx } from '@race-story/core/gpx';
import { describeInvalid } from '../http/errors';
import { Refusal } from '../http/refusal';
import { packPoints } from './routeStore';

/** The body of `PUT /races/:id/route`. */
export interface RouteBody {
  format: 'gpx' | 'json';
  bytes: Uint8Array;
}

export interface PreparedRoute {
  route: MeasuredRoute;
  packed: Uint8Array;
}

const pointSchema = routeUploadSchema.shape.points.element;

function readGpxPoints(bytes: Uint8Array): RecordedPoint[] {
  try {
    return readGpx(bytes).points;
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    throw new Refusal('bad_file', [error.message, error.hint].filter(Boolean).join('\n'));
  }
}

function tooManyPoints(): Refusal {
  return new Refusal('bad_input', `A route can hold up to ${ROUTE_MAX_POINTS.toLocaleString('en')} points`);
}

function pointsFieldOf(bytes: Uint8Array): unknown {
  const text = new TextDecoder().decode(bytes);
  // Millions of empty objects fit in the size limit, and would take gigabytes to parse.
  const opening = /[{[]/g;
  for (let count = 0; opening.test(text); count++) if (count > 2 * ROUTE_MAX_POINTS) throw tooManyPoints();
  try {
    return (JSON.parse(text) as { points?: unknown }).points;
  } catch {
    return undefined;
  }
}

/** Checks one point at a time. Given them all, the schema would describe every bad one, and there may be millions. */
function readJsonPoints(bytes: Uint8Array): RecordedPoint[] {
  const given = pointsFieldOf(bytes);
  if (!Array.isArray(given)) throw new Refusal('bad_input', 'Send the route as JSON with a list of points');
  if (given.length > ROUTE_MAX_POINTS) throw tooManyPoints();
  const points = given.map((point, index) => {
    const { data, error } = pointSchema.safeParse(point);
    if (data) return data;
    const { path = [], message } = error.issues[0] ?? {};
    throw new Refusal('bad_input', describeInvalid({ instancePath: ['/points', index, ...path].join('/'), message }));
  });
  return fromRouteUpload({ points });
}

export async function prepareRoute(points: RecordedPoint[]): Promise<PreparedRoute> {
  const route = measureRoute(points);
  if (!route) throw new Refusal('bad_file', 'No route found in this file');
  return { route, packed: await packPoints(points) };
}

export async function prepareRouteBody({ format, bytes }: RouteBody): Promise<PreparedRoute> {
  return prepareRoute(format === 'gpx' ? readGpxPoints(bytes) : readJsonPoints(bytes));
}
