import { FREE_RACES } from '@race-story/core';
import type { NewRace, RaceChanges } from '@race-story/core/api';
import { lockUser } from '../auth/account';
import { type Context, timestamp } from '../context';
import { toFlag } from '../db/flag';
import type { RaceRow } from '../db/tables';
import { transact } from '../db/transaction';
import { discardExports } from '../exports/discard';
import { Refusal } from '../http/refusal';
import { placeMomentsAgain } from '../moments/placement';
import { randomId, randomToken } from '../secrets';
import { changeRace, requirePro, updateRace } from './access';

export function createRace(
  ctx: Context,
  ownerId: string,
  details: NewRace,
  { isSample = false } = {},
): Promise<RaceRow> {
  return transact(ctx, async (trx) => {
    await lockUser(trx, ownerId);
    const freeRaces = await trx
      .selectFrom('races')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('isPro', '=', 0)
      .execute();
    if (freeRaces.length >= FREE_RACES) {
      throw new Refusal(
        'race_limit',
        `You have ${FREE_RACES} free races. Make one Pro, or delete one, to add another.`,
      );
    }
    const race: RaceRow = {
      ...details,
      id: randomId(),
      ownerId,
      timeZone: details.timeZone ?? 'UTC',
      finishSeconds: details.finishSeconds ?? null,
      distanceM: null,
      elevationGainM: null,
      routeVersion: 0,
      trimEnds: 1,
      isPro: 0,
      isSample: isSample ? 1 : 0,
      status: 'draft',
      inviteToken: randomToken(),
      shareToken: null,
      shareRevokedAt: null,
      musicTrackId: null,
      revision: 0,
      unalertedMoments: 0,
      lastAlertAt: null,
      createdAt: timestamp(ctx),
    };
    await trx.insertInto('races').values(race).execute();
    return race;
  });
}

export function listRaces(ctx: Context, ownerId: string): Promise<RaceRow[]> {
  return ctx.db
    .selectFrom('races')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

/** What the zip and the poster show of a race's own details. */
const PRINTED = ['name', 'date', 'type', 'finishSeconds', 'trimEnds', 'timeZone'] as const;

export function editRace(ctx: Context, raceId: string, changes: RaceChanges): Promise<RaceRow> {
  return changeRace(ctx, raceId, async (trx, before) => {
    if (changes.musicTrackId) requirePro(before, 'Music');
    if (changes.finishSeconds === null && before.shareToken) {
      throw new Refusal('not_ready', 'A published story needs its finish time. Revoke the share link first.');
    }
    // Once there is a route, the zone comes from where it starts.
    const timeZone = before.routeVersion === 0 ? changes.timeZone : undefined;
    const race = await updateRace(trx, raceId, { ...changes, timeZone, trimEnds: toFlag(changes.trimEnds) });
    if (race.timeZone !== before.timeZone) await placeMomentsAgain(trx, race, null);
    if (PRINTED.some((field) => race[field] !== before[field])) await discardExports(ctx, trx, raceId);
    return race;
  });
}
