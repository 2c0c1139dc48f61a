import { z } from 'zod';
import { ROUTE_MAX_POINTS } from '../plan/limits';
import { instantSchema } from './common';

export const routeUploadSchema = z.object({
  points: z
    .array(
      z.object({
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
        eleM: z.number().nullish(),
        t: instantSchema.nullish(),
      }),
    )
    .max(ROUTE_MAX_POINTS, 'A route can hold up to 500,000 points'),
});
export type RouteUpload = z.infer<typeof routeUploadSchema>;

export const splitSchema = z.object({
  /** Where the split ends, measured along the whole race. */
  endDistM: z.number(),
  /** 1,000 except for the last. */
  lengthM: z.number(),
  seconds: z.number(),
  /** Net change in height, or null with no heights. */
  climbM: z.number().nullable(),
});
export type Split = z.infer<typeof splitSchema>;

/** A route as it is drawn: simplified to a bounded size. Each array has one entry per vertex of `polyline`. */
export const routeViewSchema = z.object({
  /** Google's encoded polyline format, five decimals. Empty, like the arrays, when nothing is visible. */
  polyline: z.string(),
  /** Distance along the whole race, so a trimmed line starts at 200 or more. Never falls. */
  distM: z.array(z.number()),
  eleM: z.array(z.number()).nullable(),
  /** Seconds since `startedAt`. Never falls. Null for an untimed track. */
  elapsedSec: z.array(z.number()).nullable(),
  /** The whole race's length, whatever is visible. */
  distanceM: z.number(),
  startedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  /** Empty for an untimed track. */
  splits: z.array(splitSchema),
});
export type RouteView = z.infer<typeof routeViewSchema>;

/** `shared` is exactly what guests get: trimmed while `trimEnds` is on, else the same as `whole`. */
export const ownerRouteSchema = z.object({ whole: routeViewSchema, shared: routeViewSchema });
export type OwnerRoute = z.infer<typeof ownerRouteSchema>;
