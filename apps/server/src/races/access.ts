import type { IncomingHttpHeaders } from 'node:http';
import { requireSession } from '../auth/session';
import type { Context } from '../context';
import type { RaceRow, SessionRow } from '../db/tables';
import { transact, type Trx } from '../db/transaction';
import { Refusal } from '../http/refusal';

export function raceNotFound(): Refusal {
  return new Refusal('not_found', 'This race no longer exists');
}

/** Another owner's race is refused exactly as a missing one is. */
export async function requireOwnRace(
  ctx: Context,
  request: { headers: IncomingHttpHeaders },
  raceId: string,
): Promise<{ session: SessionRow; race: RaceRow }> {
  const session = await requireSession(ctx, request);
  const race = await ctx.db
    .selectFrom('races')
    .selectAll()
    .where('id', '=', raceId)
    .where('ownerId', '=', session.userId)
    .executeTakeFirstOrThrow(raceNotFound);
  return { session, race };
}

/** The race that a live share or invite token opens. */
export async function findRaceByLink(
  ctx: Context,
  link: 'shareToken' | 'inviteToken',
  token: string,
): Promise<RaceRow | undefined> {
  if (!/^[\w-]{22,43}$/.test(token)) return undefined;
  return ctx.db.selectFrom('races').selectAll().where(link, '=', token).executeTakeFirst();
}

export function requirePro(race: RaceRow, feature: string): void {
  if (!race.isPro) throw new Refusal('pro_required', `${feature} comes with Pro for this race`);
}

/** A story and a poster both need the route and the finish time. */
export function requireResult(race: RaceRow, action: string): void {
  const missing = [race.routeVersion === 0 && 'the route', race.finishSeconds === null && 'your finish time'].filter(
    Boolean,
  );
  if (missing.length > 0) throw new Refusal('not_ready', `Add ${missing.join(' and ')} before you ${action}`);
}

/** Raises the revision, which locks the race until `trx` ends and outdates its cached story. */
export function lockRace(trx: Trx, raceId: string): Promise<RaceRow> {
  return trx
    .updateTable('races')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', raceId)
    .returningAll()
    .executeTakeFirstOrThrow(raceNotFound);
}

/** Every change to a race or its moments goes through here, one at a time across all processes. */
export function changeRace<T>(
  ctx: Context,
  raceId: string,
  change: (trx: Trx, race: RaceRow) => Promise<T>,
): Promise<T> {
  return transact(ctx, async (trx) => change(trx, await lockRace(trx, raceId)));
}

export function updateRace(trx: Trx, raceId: string, changes: Partial<RaceRow>): Promise<RaceRow> {
  return trx
    .updateTable('races')
    .set((eb) => ({ ...changes, revision: eb.ref('revision') }))
    .where('id', '=', raceId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
