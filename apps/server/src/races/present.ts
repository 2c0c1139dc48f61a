import { paceSecPerKm } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';

export function averagePace({ finishSeconds, distanceM }: RaceRow): number | null {
  return finishSeconds && distanceM ? Math.round(paceSecPerKm(finishSeconds, distanceM)) : null;
}

export function raceLinks(race: RaceRow, origin: string): Pick<Race, 'inviteUrl' | 'shareUrl'> {
  return {
    inviteUrl: `${origin}/invite/${race.inviteToken}`,
    shareUrl: race.shareToken && `${origin}/story/${race.shareToken}`,
  };
}

/** A race as its owner sees it. */
export async function presentRace(ctx: Context, race: RaceRow, origin: string): Promise<Race> {
  const counts = await ctx.db
    .selectFrom('moments')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('state', '=', 'pending').as('pending'),
      fn.countAll<number>().filterWhere('state', '=', 'approved').as('approved'),
      fn.countAll<number>().filterWhere('state', '=', 'hidden').as('hidden'),
      fn.countAll<number>().filterWhere('kind', '!=', 'cheer').as('media'),
      fn.count<number>('contributorId').distinct().as('contributors'),
    ])
    .where('raceId', '=', race.id)
    .executeTakeFirstOrThrow();
  return {
    ...race,
    ...raceLinks(race, origin),
    avgPaceSecPerKm: averagePace(race),
    trimEnds: race.trimEnds === 1,
    isPro: race.isPro === 1,
    isSample: race.isSample === 1,
    counts,
  };
}
