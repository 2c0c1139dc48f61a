import type { ExportJob, ExportKind } from '@race-story/core/api';
import { writeOwnerGrant } from '../auth/grants';
import { type Context, timestamp } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/tables';
import { enqueue } from '../jobs/queue';
import { changeRace, requirePro, requireResult } from '../races/access';
import { randomId } from '../secrets';
import { discardExports } from './discard';
import { expiryJob, MAKING_JOBS } from './jobs';
import type { ExportRow } from './tables';

const EXPORT_LIFE_MS = 24 * 3600_000;

export function selectLiveExports(ctx: Context, db: Db = ctx.db) {
  return db.selectFrom('exports').selectAll('exports').where('expiresAt', '>', timestamp(ctx));
}

/** A race has at most one export of each kind. Asking again returns one that is being made, and replaces any other. */
export function startExport(ctx: Context, raceId: string, kind: ExportKind): Promise<ExportRow> {
  return changeRace(ctx, raceId, async (trx, race) => {
    requirePro(race, `The ${kind}`);
    if (kind === 'poster') requireResult(race, 'make the poster');
    const underWay = await selectLiveExports(ctx, trx)
      .where((eb) => eb.and({ raceId, kind, status: 'queued' }))
      .executeTakeFirst();
    if (underWay) return underWay;

    await discardExports(ctx, trx, raceId, { kind });
    const expiresAt = timestamp(ctx, EXPORT_LIFE_MS);
    const row: ExportRow = { id: randomId(), raceId, kind, status: 'queued', progress: 0, fileKey: null, expiresAt };
    await trx.insertInto('exports').values(row).execute();
    await enqueue(ctx, trx, MAKING_JOBS[kind], { raceId, subject: row.id });
    await enqueue(ctx, trx, expiryJob, { raceId, subject: row.id, delayMs: EXPORT_LIFE_MS });
    return row;
  });
}

export function presentExport({ fileKey, ...row }: ExportRow, session: SessionRow, origin: string): ExportJob {
  return {
    ...row,
    downloadUrl: fileKey && `${origin}/exports/${row.id}/file?grant=${writeOwnerGrant(session, row.id)}`,
  };
}
