import { z } from 'zod';
import { FINISH_MAX_SECONDS, RACE_NAME_MAX } from '../plan/limits';
import { MUSIC_TRACKS } from '../plan/music';
import { instantSchema, typedText } from './common';

export const raceTypeSchema = z.enum(['marathon', 'half', '10K', 'trail', 'parkrun', 'other'], {
  error: 'Choose marathon, half, 10K, trail, parkrun or other',
});
export type RaceType = z.infer<typeof raceTypeSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const newRaceSchema = z.object({
  name: typedText(RACE_NAME_MAX, {
    empty: 'Give the race a name',
    tooLong: `Keep the name to ${RACE_NAME_MAX} characters`,
  }),
  date: z.iso.date({ error: 'Choose the date of the race' }),
  type: raceTypeSchema,
  finishSeconds: z
    .int({ error: 'Give the finish time in whole seconds' })
    .min(1, 'The finish time must be more than zero')
    .max(FINISH_MAX_SECONDS, 'The finish time must be under 30 days')
    .nullable()
    .optional(),
  timeZone: z.string().max(64).refine(isTimeZone, 'Use a time zone name such as Europe/London').optional(),
});
export type NewRace = z.infer<typeof newRaceSchema>;

export const raceChangesSchema = newRaceSchema.partial().extend({
  trimEnds: z.boolean().optional(),
  musicTrackId: z
    .enum(
      MUSIC_TRACKS.map((track) => track.id),
      { error: 'Choose one of the listed tracks' },
    )
    .nullable()
    .optional(),
});
export type RaceChanges = z.infer<typeof raceChangesSchema>;

export const raceSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  date: z.iso.date(),
  type: raceTypeSchema,
  timeZone: z.string(),
  finishSeconds: z.int().nullable(),
  /** Null until the race has a route. */
  distanceM: z.int().nullable(),
  /** Null where the route has no heights. */
  elevationGainM: z.int().nullable(),
  avgPaceSecPerKm: z.int().nullable(),
  /** Rises each time the route is replaced; 0 with no route. */
  routeVersion: z.int(),
  trimEnds: z.boolean(),
  isPro: z.boolean(),
  isSample: z.boolean(),
  status: z.enum(['draft', 'published']),
  inviteToken: z.string(),
  inviteUrl: z.string(),
  /** Null before publishing and after revoking, like `shareUrl`. */
  shareToken: z.string().nullable(),
  shareUrl: z.string().nullable(),
  shareRevokedAt: instantSchema.nullable(),
  musicTrackId: z.string().nullable(),
  createdAt: instantSchema,
  counts: z.object({ pending: z.int(), approved: z.int(), hidden: z.int(), media: z.int(), contributors: z.int() }),
});
export type Race = z.infer<typeof raceSchema>;
export const raceListSchema = z.object({ races: z.array(raceSchema) });

export const musicTrackSchema = z.object({ id: z.string(), title: z.string(), durationSec: z.int(), url: z.string() });
export type MusicTrack = z.infer<typeof musicTrackSchema>;
export const musicListSchema = z.object({ tracks: z.array(musicTrackSchema) });
