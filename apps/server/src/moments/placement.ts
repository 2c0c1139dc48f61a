import {
  type CaptureClock,
  type MeasuredRoute,
  placeAtDistance,
  type Placement,
  placeMoment,
  resolveCaptureMs,
} from '@race-story/core';
import type { RaceRow } from '../db/tables';
import type { Trx } from '../db/transaction';
import type { MomentRow } from './tables';

const POSITION = ['capturedAt', 'placedDistM', 'placedAt', 'placedBy'] as const;

type Clock = Pick<MomentRow, 'clockKind' | 'clockValue'>;
type Position = Pick<MomentRow, (typeof POSITION)[number]>;

function toInstant(ms: number | null): string | null {
  return ms === null ? null : new Date(ms).toISOString();
}

export function clockColumns(clock: CaptureClock | null): Clock {
  return { clockKind: clock?.kind ?? null, clockValue: clock?.value ?? null };
}

export function placementColumns({ placedDistM, placedAtMs, placedBy }: Placement): Omit<Position, 'capturedAt'> {
  return { placedDistM, placedAt: toInstant(placedAtMs), placedBy };
}

/** Where a moment belongs on the race as it now stands. One that the owner moved keeps its distance. */
export function positionOf(
  moment: Clock & Pick<MomentRow, 'createdAt'> & Partial<Position>,
  race: RaceRow,
  route: MeasuredRoute | null,
): Position {
  const { clockKind, clockValue, placedBy, placedDistM = 0 } = moment;
  const clock = clockKind && clockValue ? { kind: clockKind, value: clockValue } : null;
  const capturedMs = resolveCaptureMs(clock, race.timeZone, route);
  const placement =
    placedBy === 'owner' && route
      ? placeAtDistance(route, placedDistM)
      : placeMoment({ capturedMs, uploadedMs: Date.parse(moment.createdAt) }, route);
  return { capturedAt: toInstant(capturedMs), ...placementColumns(placement) };
}

/** Call inside `changeRace` when the race's route or time zone has changed. */
export async function placeMomentsAgain(trx: Trx, race: RaceRow, route: MeasuredRoute | null): Promise<void> {
  const moments = await trx
    .selectFrom('moments')
    .select(['id', 'clockKind', 'clockValue', 'createdAt', ...POSITION])
    .where('raceId', '=', race.id)
    .execute();
  for (const moment of moments) {
    const position = positionOf(moment, race, route);
    if (POSITION.every((column) => position[column] === moment[column])) continue;
    await trx.updateTable('moments').set(position).where('id', '=', moment.id).execute();
  }
}
