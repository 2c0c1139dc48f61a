import type { Context } from '../context';
import type { Trx } from '../db/transaction';
import { discardFiles } from '../files/discard';
import { cancelJobs } from '../jobs/queue';
import type { ExportRow } from './tables';

/** The key of an export's folder, in the store and in the holding folder alike. */
export function exportFolder({ raceId, id }: Pick<ExportRow, 'raceId' | 'id'>): string {
  return `${raceId}/exports/${id}`;
}

/** Removes a race's exports, finished or not: all of them, or those that match `only`. */
export async function discardExports(
  ctx: Context,
  trx: Trx,
  raceId: string,
  only: Partial<Pick<ExportRow, 'id' | 'kind'>> = {},
): Promise<void> {
  const removed = await trx
    .deleteFrom('exports')
    .where((eb) => eb.and({ raceId, ...only }))
    .returning('id')
    .execute();
  for (const { id } of removed) {
    await cancelJobs(ctx, trx, raceId, id);
    await discardFiles(ctx, trx, exportFolder({ raceId, id }));
  }
}
