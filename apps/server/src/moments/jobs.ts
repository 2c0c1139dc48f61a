import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { JobKind } from '../jobs/runner';
import { transcodeClip } from '../media';
import { changeRace } from '../races/access';
import { momentNotFound } from './access';
import type { MomentRow } from './tables';
import { withWorkspace } from './workspace';

/** ffmpeg may be ended from outside, as when memory runs short, so its first failure is not final. */
const TRANSCODE_TRIES = 3;

function addDisplayCopy(ctx: Context, clip: MomentRow, fullKey: string, signal: AbortSignal): Promise<void> {
  return withWorkspace(ctx, clip, async (workspace) => {
    const display = await ctx.files.withLocalCopy(fullKey, (path) =>
      transcodeClip({ path, workDir: workspace.folder, signal }),
    );
    const displayKey = await workspace.store(display, 'display');
    await changeRace(ctx, clip.raceId, (trx) =>
      trx
        .updateTable('moments')
        .set({ displayKey, mediaStatus: 'ready' })
        .where('id', '=', clip.id)
        .where('displayKey', 'is', null)
        .returning('id')
        .executeTakeFirstOrThrow(momentNotFound),
    );
  });
}

function findUnconverted(ctx: Context, momentId: string): Promise<MomentRow | undefined> {
  return ctx.db
    .selectFrom('moments')
    .selectAll()
    .where('id', '=', momentId)
    .where('displayKey', 'is', null)
    .executeTakeFirst();
}

export const transcodeJob: JobKind = {
  name: 'transcode',
  concurrency: 1,
  async run(ctx, job, signal) {
    const clip = await findUnconverted(ctx, job.subject);
    if (!clip?.mediaKey) return;
    try {
      await addDisplayCopy(ctx, clip, clip.mediaKey, signal);
    } catch (error) {
      if (!(await findUnconverted(ctx, clip.id))) return;
      const isClipAtFault = error instanceof Refusal && error.statusCode < 500;
      if (!isClipAtFault || job.attempts < TRANSCODE_TRIES) throw error;
      // A clip whose full-size copy already plays stays ready.
      await changeRace(ctx, clip.raceId, (trx) =>
        trx
          .updateTable('moments')
          .set({ mediaStatus: 'failed' })
          .where('id', '=', clip.id)
          .where('mediaStatus', '=', 'processing')
          .execute(),
      );
    }
  },
};

export const MOMENT_JOBS: JobKind[] = [transcodeJob];
