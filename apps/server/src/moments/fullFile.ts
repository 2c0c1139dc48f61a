import { alertOwner } from '../alerts/batching';
import type { Context } from '../context';
import { discardExports } from '../exports/discard';
import { discardFiles } from '../files/discard';
import { Refusal } from '../http/refusal';
import { isSamePicture } from '../media';
import { changeRace } from '../races/access';
import { loadRoute } from '../races/routeStore';
import { consumeUpload, dropUnneededUpload, dropUploadsFor, withFinishedUpload } from '../uploads/uploads';
import { requireMoment, type Sender } from './access';
import { updateMoment } from './moderation';
import { clockColumns, positionOf } from './placement';
import { cleanAndStore, type StoredMedia } from './storeMedia';
import type { MomentRow } from './tables';
import { keysOf, withWorkspace } from './workspace';

/** Replaces a small copy with its full file. That happens once: any later call returns the moment as it is. */
export async function addFullFile(
  ctx: Context,
  moment: MomentRow,
  sender: Sender,
  uploadId: string,
): Promise<MomentRow> {
  let current = moment;
  if (moment.smallCopyFingerprint) {
    try {
      return await withFinishedUpload(ctx, moment.raceId, sender, uploadId, (path) =>
        withWorkspace(ctx, moment, async (workspace) =>
          replaceSmallCopy(ctx, moment, await cleanAndStore(workspace, path), uploadId),
        ),
      );
    } catch (error) {
      // A simultaneous repeat may have got there first, or the moment may have been deleted under the work.
      current = await requireMoment(ctx.db, moment.id);
      if (current.smallCopyFingerprint) throw error;
    }
  }
  await dropUnneededUpload(ctx, moment.raceId, sender, uploadId);
  return current;
}

function replaceSmallCopy(
  ctx: Context,
  { id, raceId }: MomentRow,
  full: StoredMedia,
  uploadId: string,
): Promise<MomentRow> {
  const { fingerprint, capture, columns } = full;
  if (!fingerprint) throw new Refusal('bad_file', 'The full file of a photo must be a photo');
  return changeRace(ctx, raceId, async (trx, race) => {
    const small = await requireMoment(trx, id);
    if (!small.smallCopyFingerprint) throw new Refusal('not_ready', 'This photo already has its full file');
    await consumeUpload(ctx, trx, uploadId);
    await dropUploadsFor(ctx, trx, small);
    for (const key of keysOf(small)) await discardFiles(ctx, trx, key);
    await discardExports(ctx, trx, raceId);

    const needsReview =
      small.state === 'approved' &&
      small.contributorId !== null &&
      !isSamePicture(small.smallCopyFingerprint, fingerprint);
    if (needsReview) await alertOwner(ctx, trx, race);
    const clock = capture ? clockColumns(capture) : {};
    return updateMoment(trx, id, {
      ...columns,
      ...clock,
      ...positionOf({ ...small, ...clock }, race, await loadRoute(trx, race)),
      state: needsReview ? 'pending' : small.state,
      smallCopyFingerprint: null,
    });
  });
}
