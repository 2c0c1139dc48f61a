import { z } from 'zod';
import { instantSchema } from './common';
import { momentSchema } from './moments';
import { musicTrackSchema, raceSchema } from './races';
import { routeViewSchema } from './routes';

export const storyMomentSchema = momentSchema
  .pick({
    id: true,
    kind: true,
    nickname: true,
    text: true,
    placedDistM: true,
    placedAt: true,
    durationSec: true,
    media: true,
  })
  .extend({
    /** When it really happened, which orders the timeline. Null where nothing tells. */
    happenedAt: instantSchema.nullable(),
    /** Moments from `before` and `after` the race sit at the finish on the map. */
    phase: z.enum(['before', 'during', 'after']),
  });
export type StoryMoment = z.infer<typeof storyMomentSchema>;

export const storySchema = z.object({
  race: raceSchema
    .pick({
      name: true,
      date: true,
      type: true,
      timeZone: true,
      elevationGainM: true,
      isPro: true,
      isSample: true,
      musicTrackId: true,
    })
    .extend({
      finishSeconds: z.int(),
      distanceM: z.int(),
      avgPaceSecPerKm: z.int(),
      /** Null unless the race is Pro and has a track chosen. */
      music: musicTrackSchema.nullable(),
    }),
  route: routeViewSchema,
  /** Approved moments in timeline order, each placed on the visible line. */
  moments: z.array(storyMomentSchema),
});
export type Story = z.infer<typeof storySchema>;

/** All that an invite link tells a guest about a race. */
export const inviteSchema = z.object({
  race: raceSchema.pick({ id: true, name: true, date: true, type: true, isSample: true }),
});
export type Invite = z.infer<typeof inviteSchema>;
