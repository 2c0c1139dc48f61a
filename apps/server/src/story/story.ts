import { arrangeStoryMoments } from '@race-story/core';
import type { Story } from '@race-story/core/api';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { listSharedMoments } from '../moments/present';
import { averagePace } from '../races/present';
import { loadSharedView } from '../races/routeStore';
import { listMusic } from './music';

export function storyGone(): Refusal {
  return new Refusal('link_ended', 'This story is no longer available');
}

/** All that a share link reveals. Each field is named here, so nothing private can ride along. */
export async function buildStory(ctx: Context, race: RaceRow, origin: string): Promise<Story> {
  const route = await loadSharedView(ctx.db, race);
  const { name, date, type, timeZone, finishSeconds, distanceM, elevationGainM } = race;
  const avgPaceSecPerKm = averagePace(race);
  if (!route || finishSeconds === null || distanceM === null || avgPaceSecPerKm === null) throw storyGone();
  const music = (race.isPro && listMusic(origin).find((track) => track.id === race.musicTrackId)) || null;
  return {
    race: {
      name,
      date,
      type,
      timeZone,
      finishSeconds,
      distanceM,
      elevationGainM,
      avgPaceSecPerKm,
      isPro: race.isPro === 1,
      isSample: race.isSample === 1,
      musicTrackId: music?.id ?? null,
      music,
    },
    route,
    moments: arrangeStoryMoments(await listSharedMoments(ctx, race, origin), route),
  };
}
