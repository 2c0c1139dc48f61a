import { z } from 'zod';
import { CHEER_MAX, NICKNAME_MAX } from '../plan/limits';
import { idSchema, instantSchema, typedText } from './common';

export const momentKindSchema = z.enum(['photo', 'clip', 'cheer'], { error: 'Send a photo, a clip or a cheer' });
export type MomentKind = z.infer<typeof momentKindSchema>;

export const momentStateSchema = z.enum(['pending', 'approved', 'hidden']);
export type MomentState = z.infer<typeof momentStateSchema>;

/** Which rule placed a moment: its capture time, its upload time, neither, or the owner's hand. */
export const placedBySchema = z.enum(['capture', 'upload', 'finish', 'owner']);
export type PlacedBy = z.infer<typeof placedBySchema>;

/** A clip that is still being converted is `processing`, with a poster and no `displayUrl` yet. */
export const mediaSchema = z.object({
  status: z.enum(['processing', 'ready', 'failed']),
  thumbUrl: z.string().nullable(),
  displayUrl: z.string().nullable(),
  fullUrl: z.string().nullable(),
  /** Of the full-size copy, upright. */
  width: z.int(),
  height: z.int(),
  /** False while the server has only the small copy that a guest's browser sends first. */
  fullSize: z.boolean(),
});
export type MomentMedia = z.infer<typeof mediaSchema>;

export const momentSchema = z.object({
  id: z.string(),
  raceId: z.string(),
  /** Null for the owner's own moments. */
  contributorId: z.string().nullable(),
  nickname: z.string(),
  kind: momentKindSchema,
  text: z.string().nullable(),
  state: momentStateSchema,
  capturedAt: instantSchema.nullable(),
  /** 0 until the race has a route. */
  placedDistM: z.number(),
  /** When the runner was at that place; null on an untimed route. */
  placedAt: instantSchema.nullable(),
  placedBy: placedBySchema,
  sizeBytes: z.int(),
  durationSec: z.number().nullable(),
  createdAt: instantSchema,
  media: mediaSchema.nullable(),
});
export type Moment = z.infer<typeof momentSchema>;
export const momentListSchema = z.object({ moments: z.array(momentSchema) });

/** The text parts of `POST /races/:id/moments`. They come before the `file` part. */
export const newMomentSchema = z.object({
  kind: momentKindSchema,
  nickname: typedText(NICKNAME_MAX, {
    empty: 'Add your name so the runner knows who this is from',
    tooLong: `Keep your name to ${NICKNAME_MAX} characters`,
  }),
  text: typedText(
    CHEER_MAX,
    { empty: 'Write a few words first', tooLong: `Keep your cheer to ${CHEER_MAX} characters` },
    'many',
  ).optional(),
  /** When a cheer was written or a small copy was taken. With no offset it is read in the race's zone. */
  capturedAt: z.iso
    .datetime({ offset: true, local: true, error: 'Use a time such as 2026-04-26T10:30:00+01:00' })
    .optional(),
  /** `small` marks a reduced photo whose full file follows through `PUT /moments/:id/full`. */
  copy: z.enum(['small', 'full']).default('full'),
  /** A finished resumable upload, in place of the `file` part. */
  uploadId: idSchema.optional(),
});
export type NewMoment = z.infer<typeof newMomentSchema>;

export const fullFileSchema = z.object({ uploadId: idSchema });

export const momentChangesSchema = z
  .object({
    state: momentStateSchema.optional(),
    placedDistM: z.number().min(0, 'The distance cannot be negative').optional(),
    placedAt: instantSchema.optional(),
  })
  .refine(
    (changes) => changes.placedDistM === undefined || changes.placedAt === undefined,
    'Give a distance or a time, not both',
  );
export type MomentChanges = z.infer<typeof momentChangesSchema>;

export const approvalSchema = z.object({ ids: z.array(idSchema).max(1000) });

/** One of a guest's own moments, with the race it went to. */
export const guestMomentSchema = momentSchema.extend({ raceName: z.string() });
export type GuestMoment = z.infer<typeof guestMomentSchema>;
export const guestMomentListSchema = z.object({ moments: z.array(guestMomentSchema) });
