import { CHEERS_PER_RACE, raceCaps } from '@race-story/core';
import type { MomentKind } from '@race-story/core/api';
import type { Db } from '../db/database';
import type { RaceRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Sender } from './access';

function raceFull(race: RaceRow, sender: Sender, holds: string): Refusal {
  const advice = sender.role === 'owner' ? 'Pro makes room for more.' : 'The runner can make room for more with Pro.';
  return new Refusal('race_full', `This race is full: it already has ${holds}.${race.isPro ? '' : ` ${advice}`}`);
}

/** Refuses a moment that would pass one of the race's caps. The answer is final only inside `changeRace`. */
export async function requireRoom(db: Db, race: RaceRow, sender: Sender, kind: MomentKind): Promise<void> {
  const caps = raceCaps(race.isPro === 1);
  if (sender.role === 'guest') {
    const known = await db
      .selectFrom('contributors')
      .select('deviceSecretHash')
      .where('raceId', '=', race.id)
      .execute();
    const isNew = known.every((contributor) => contributor.deviceSecretHash !== sender.secretHash);
    if (isNew && known.length >= caps.contributors) throw raceFull(race, sender, `${caps.contributors} contributors`);
  }

  const { count } = await db
    .selectFrom('moments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('raceId', '=', race.id)
    .where('kind', kind === 'cheer' ? '=' : '!=', 'cheer')
    .executeTakeFirstOrThrow();
  if (kind !== 'cheer' && count >= caps.media) throw raceFull(race, sender, `${caps.media} photos and clips`);
  if (kind === 'cheer' && count >= CHEERS_PER_RACE) {
    throw new Refusal('race_full', `This race is full: it already has ${CHEERS_PER_RACE} cheers.`);
  }
}
