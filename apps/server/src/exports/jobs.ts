import fs from 'node:fs/promises';
import path from 'node:path';
import type { ExportKind } from '@race-story/core/api';
import type { Context } from '../context';
import type { JobRow, RaceRow } from '../db/tables';
import { removeEverywhere } from '../files/discard';
import { removeTree } from '../files/diskStore';
import { toRefusal } from '../http/errors';
import type { JobKind } from '../jobs/runner';
import { changeRace } from '../races/access';
import { discardExports, exportFolder } from './discard';
import type { ExportOrder } from './order';

const TRIES = 3;
const PROGRESS_MS = 500;

interface Format {
  extension: string;
  write(ctx: Context, order: ExportOrder): Promise<void>;
}

/** Updates the export only while this attempt still holds its job, so one that was overtaken changes nothing. */
function updateExport(ctx: Context, job: JobRow) {
  const stillHeld = ctx.db.selectFrom('jobs').select('id').where('id', '=', job.id).where('lease', '=', job.lease);
  return ctx.db
    .updateTable('exports')
    .where('id', '=', job.subject)
    .where('status', '=', 'queued')
    .where((eb) => eb.exists(stillHeld));
}

async function make(ctx: Context, format: Format, race: RaceRow, job: JobRow, signal: AbortSignal): Promise<void> {
  const folder = exportFolder({ raceId: race.id, id: job.subject });
  const fileKey = `${folder}/${job.lease}.${format.extension}`;
  const target = path.join(ctx.holdingDir, fileKey);
  let progress = 0;
  const report = () => updateExport(ctx, job).set({ progress }).execute();
  const reporting = setInterval(() => report().catch(() => undefined), PROGRESS_MS);
  try {
    // An earlier attempt may have been killed at any point.
    await removeEverywhere(ctx, folder);
    await fs.mkdir(path.dirname(target), { recursive: true });
    await format.write(ctx, { race, target, signal, onProgress: (fraction) => (progress = fraction) });
    await ctx.files.adopt(target, fileKey);
    await updateExport(ctx, job).set({ status: 'ready', progress: 1, fileKey }).execute();
  } finally {
    clearInterval(reporting);
    await removeTree(target);
    const row = await ctx.db.selectFrom('exports').select('fileKey').where('id', '=', job.subject).executeTakeFirst();
    if (row?.fileKey !== fileKey) await removeEverywhere(ctx, row ? fileKey : folder);
  }
}

function makingJob(kind: ExportKind, format: Format): JobKind {
  return {
    name: kind,
    concurrency: 1,
    async run(ctx, job, signal) {
      const race = await ctx.db
        .selectFrom('exports')
        .innerJoin('races', 'races.id', 'exports.raceId')
        .selectAll('races')
        .where('exports.id', '=', job.subject)
        .where('exports.status', '=', 'queued')
        .executeTakeFirst();
      if (!race) return;
      try {
        await make(ctx, format, race, job, signal);
      } catch (err) {
        const mayPass = toRefusal(err).code === 'unavailable' && job.attempts < TRIES;
        if (signal.aborted || mayPass) throw err;
        ctx.log.error({ err, job: kind }, 'An export failed');
        await updateExport(ctx, job).set({ status: 'failed' }).execute();
      }
    },
  };
}

/** The writers are loaded on first use, which keeps their libraries out of start-up. */
export const MAKING_JOBS: Record<ExportKind, JobKind> = {
  zip: makingJob('zip', {
    extension: 'zip',
    write: async (ctx, order) => (await import('./zip')).writeZip(ctx, order),
  }),
  poster: makingJob('poster', {
    extension: 'pdf',
    write: async (ctx, order) => (await import('./poster/poster')).writePoster(ctx, order),
  }),
};

export const expiryJob: JobKind = {
  name: 'expire-export',
  concurrency: 1,
  async run(ctx, { raceId, subject }) {
    if (raceId) await changeRace(ctx, raceId, (trx) => discardExports(ctx, trx, raceId, { id: subject }));
  },
};

export const EXPORT_JOBS: JobKind[] = [...Object.values(MAKING_JOBS), expiryJob];
