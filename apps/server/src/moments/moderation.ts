import { placeAtDistance, placeAtTime, type Placement } from '@race-story/core';
import type { MomentChanges } from '@race-story/core/api';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import type { Trx } from '../db/transaction';
import { discardExports } from '../exports/discard';
import { Refusal } from '../http/refusal';
import { changeRace } from '../races/access';
import { loadRoute } from '../races/routeStore';
import { momentNotFound, requireMoment } from './access';
import { placementColumns } from './placement';
import type { MomentRow } from './tables';

export function updateMoment(trx: Trx, momentId: string, changes: Partial<MomentRow>): Promise<MomentRow> {
  return trx
    .updateTable('moments')
    .set(changes)
    .where('id', '=', momentId)
    .returningAll()
    .executeTakeFirstOrThrow(momentNotFound);
}

async function chosenPlacement(
  trx: Trx,
  race: RaceRow,
  { placedDistM, placedAt }: MomentChanges,
): Promise<Placement | null> {
  if (placedDistM === undefined && placedAt === undefined) return null;
  const route = await loadRoute(trx, race);
  if (!route) throw new Refusal('not_ready', 'Add the route before you move a moment');
  if (placedAt === undefined) return placeAtDistance(route, placedDistM ?? 0);
  return placeAtTime(route, Date.parse(placedAt));
}

export function moderateMoment(ctx: Context, { id, raceId }: MomentRow, changes: MomentChanges): Promise<MomentRow> {
  return changeRace(ctx, raceId, async (trx, race) => {
    const before = await requireMoment(trx, id);
    const placement = await chosenPlacement(trx, race, changes);
    const state = changes.state ?? before.state;
    if (state !== before.state && state !== 'approved') await discardExports(ctx, trx, raceId);
    return updateMoment(trx, id, { state, ...(placement && placementColumns(placement)) });
  });
}

/** Ids that are not this race's, such as those of moments deleted meanwhile, are passed over. */
export async function approveMoments(ctx: Context, raceId: string, ids: string[]): Promise<MomentRow[]> {
  if (ids.length === 0) return [];
  return changeRace(ctx, raceId, (trx) =>
    trx
      .updateTable('moments')
      .set({ state: 'approved' })
      .where('raceId', '=', raceId)
      .where('id', 'in', ids)
      .returningAll()
      .execute(),
  );
}
