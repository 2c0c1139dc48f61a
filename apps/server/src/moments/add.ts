import type { CaptureClock } from '@race-story/core';
import type { NewMoment } from '@race-story/core/api';
import { alertOwner } from '../alerts/batching';
import { type Context, timestamp } from '../context';
import type { RaceRow } from '../db/tables';
import type { Trx } from '../db/transaction';
import { enqueue } from '../jobs/queue';
import { changeRace } from '../races/access';
import { loadRoute } from '../races/routeStore';
import { randomId } from '../secrets';
import { consumeUpload, dropUnneededUpload, withFinishedUpload } from '../uploads/uploads';
import { requireLiveInvite, type Sender } from './access';
import { requireRoom } from './caps';
import { transcodeJob } from './jobs';
import { clockColumns, positionOf } from './placement';
import { findRepeated, hashRepeatKey } from './repeats';
import { cleanAndStore, type MediaColumns, type StoredMedia } from './storeMedia';
import type { MomentRow } from './tables';
import { withWorkspace } from './workspace';

export interface Submission {
  race: RaceRow;
  sender: Sender;
  details: NewMoment;
  idempotencyKey?: string;
  /** Gives the path of the photo or clip, and may write it into `folder`. It is not called for a refusal or a repeat. */
  fetchFile?: (folder: string) => Promise<string>;
}

interface Draft extends Submission {
  id: string;
  keyHash: string | null;
}

const CHEER_COLUMNS: MediaColumns = {
  kind: 'cheer',
  mediaStatus: null,
  mediaKey: null,
  displayKey: null,
  thumbKey: null,
  width: 0,
  height: 0,
  sizeBytes: 0,
  durationSec: null,
};

/** Adds a moment, or finds the one that an earlier try added. Once this resolves, the moment survives a crash. */
export async function addMoment(
  ctx: Context,
  submission: Submission,
): Promise<{ moment: MomentRow; isRepeat: boolean }> {
  const { race, sender, details } = submission;
  const key = submission.idempotencyKey ?? details.uploadId;
  const keyHash = key ? hashRepeatKey(race.id, sender, key) : null;

  let earlier = await findRepeated(ctx, keyHash);
  if (!earlier) {
    try {
      return { moment: await accept(ctx, { ...submission, id: randomId(), keyHash }), isRepeat: false };
    } catch (error) {
      // Of two simultaneous tries, the loser fails on the key, on a cap or on the used-up upload.
      earlier = await findRepeated(ctx, keyHash);
      if (!earlier) throw error;
    }
  }
  if (details.uploadId) await dropUnneededUpload(ctx, race.id, sender, details.uploadId);
  return { moment: earlier, isRepeat: true };
}

function accept(ctx: Context, draft: Draft): Promise<MomentRow> {
  const { race, sender, details, fetchFile } = draft;
  if (details.uploadId) {
    return withFinishedUpload(ctx, race.id, sender, details.uploadId, (path) =>
      acceptFile(ctx, draft, async () => path),
    );
  }
  return fetchFile ? acceptFile(ctx, draft, fetchFile) : record(ctx, draft, null);
}

async function acceptFile(
  ctx: Context,
  draft: Draft,
  fetchFile: (folder: string) => Promise<string>,
): Promise<MomentRow> {
  await requireRoom(ctx.db, draft.race, draft.sender, draft.details.kind);
  return withWorkspace(ctx, { id: draft.id, raceId: draft.race.id }, async (workspace) =>
    record(ctx, draft, await cleanAndStore(workspace, await fetchFile(workspace.folder))),
  );
}

function record(ctx: Context, draft: Draft, media: StoredMedia | null): Promise<MomentRow> {
  const { id, sender, details, keyHash } = draft;
  return changeRace(ctx, draft.race.id, async (trx, race) => {
    requireLiveInvite(race, sender);
    await requireRoom(trx, race, sender, details.kind);
    if (keyHash) await trx.insertInto('sentKeys').values({ keyHash, raceId: race.id, momentId: id }).execute();
    if (details.uploadId) await consumeUpload(ctx, trx, details.uploadId);

    const times = { createdAt: timestamp(ctx), ...clockColumns(media?.capture ?? statedClock(details.capturedAt)) };
    const isGuest = sender.role === 'guest';
    const moment: MomentRow = {
      id,
      raceId: race.id,
      contributorId: isGuest ? await enrol(ctx, trx, race.id, sender.secretHash, details.nickname) : null,
      nickname: details.nickname,
      text: details.text ?? null,
      state: isGuest ? 'pending' : 'approved',
      ...times,
      ...positionOf(times, race, await loadRoute(trx, race)),
      ...(media?.columns ?? CHEER_COLUMNS),
      smallCopyFingerprint: details.copy === 'small' ? (media?.fingerprint ?? null) : null,
    };
    await trx.insertInto('moments').values(moment).execute();
    if (moment.kind === 'clip') await enqueue(ctx, trx, transcodeJob, { raceId: race.id, subject: id });
    if (isGuest) await alertOwner(ctx, trx, race);
    return moment;
  });
}

function statedClock(value: string | undefined): CaptureClock | null {
  if (!value) return null;
  return { kind: /(Z|[+-]\d\d:\d\d)$/.test(value) ? 'instant' : 'wall', value };
}

/** Returns the id of the device's contributor in this race, making one at its first moment. */
async function enrol(
  ctx: Context,
  trx: Trx,
  raceId: string,
  deviceSecretHash: string,
  nickname: string,
): Promise<string> {
  const { id } = await trx
    .insertInto('contributors')
    .values({ id: randomId(), raceId, nickname, deviceSecretHash, createdAt: timestamp(ctx) })
    .onConflict((conflict) => conflict.columns(['raceId', 'deviceSecretHash']).doUpdateSet({ nickname }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
