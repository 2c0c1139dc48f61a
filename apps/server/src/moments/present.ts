import path from 'node:path';
import type { GuestMoment, Moment, MomentMedia } from '@race-story/core/api';
import { writeGrant, writeOwnerGrant } from '../auth/grants';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import type { Caller, Guest } from './access';
import type { MomentRow } from './tables';

export const COPY_KEYS = { thumb: 'thumbKey', display: 'displayKey', full: 'mediaKey' } as const;
export type Copy = keyof typeof COPY_KEYS;

/** Gives the address of one of a moment's files, for one caller. */
type Locate = (fileName: string) => string;

function presentMedia(row: MomentRow, status: MomentMedia['status'], locate: Locate): MomentMedia {
  const fullSize = row.smallCopyFingerprint === null;
  const addressOf = (copy: Copy): string | null => {
    const key = row[COPY_KEYS[copy]];
    // The name changes when the full file arrives, because an app's image cache never asks again.
    return key && locate(`${copy}${fullSize ? '' : '-small'}${path.extname(key)}`);
  };
  return {
    status,
    thumbUrl: addressOf('thumb'),
    // A clip that is ready before its transcode plays from its full-size copy.
    displayUrl: status === 'ready' ? (addressOf('display') ?? addressOf('full')) : null,
    fullUrl: addressOf('full'),
    width: row.width,
    height: row.height,
    fullSize,
  };
}

/** Each field is named here, so no key or fingerprint can ride along. */
function presentRow(row: MomentRow, locate: Locate): Moment {
  return {
    id: row.id,
    raceId: row.raceId,
    contributorId: row.contributorId,
    nickname: row.nickname,
    kind: row.kind,
    text: row.text,
    state: row.state,
    capturedAt: row.capturedAt,
    placedDistM: row.placedDistM,
    placedAt: row.placedAt,
    placedBy: row.placedBy,
    sizeBytes: row.sizeBytes,
    durationSec: row.durationSec,
    createdAt: row.createdAt,
    media: row.mediaStatus && presentMedia(row, row.mediaStatus, locate),
  };
}

/** A moment as its race's owner or its own contributor sees it. */
export function presentMoment(row: MomentRow, caller: Caller, origin: string): Moment {
  let grant: string | undefined;
  return presentRow(row, (fileName) => {
    grant ??=
      caller.role === 'owner'
        ? writeOwnerGrant(caller.session, row.id)
        : writeGrant(row.contributorId ?? '', caller.secretHash, row.id);
    return `${origin}/moments/${row.id}/media/${fileName}?grant=${grant}`;
  });
}

/** Whether a share link shows the moment. */
export function isShared(row: MomentRow): boolean {
  return row.state === 'approved' && (row.kind === 'cheer' || row.mediaStatus === 'ready');
}

/** All of a race's moments, oldest first. */
export function listMoments(ctx: Context, raceId: string): Promise<MomentRow[]> {
  return ctx.db
    .selectFrom('moments')
    .selectAll()
    .where('raceId', '=', raceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function listSharedMoments(ctx: Context, race: RaceRow, origin: string): Promise<Moment[]> {
  return (await listMoments(ctx, race.id))
    .filter(isShared)
    .map((row) => presentRow(row, (fileName) => `${origin}/story/${race.shareToken}/media/${row.id}/${fileName}`));
}

/** What one device has sent, newest first: to one race, or to all. */
export async function listGuestMoments(
  ctx: Context,
  guest: Guest,
  origin: string,
  raceId?: string,
): Promise<GuestMoment[]> {
  const rows = await ctx.db
    .selectFrom('contributors')
    .innerJoin('moments', 'moments.contributorId', 'contributors.id')
    .innerJoin('races', 'races.id', 'contributors.raceId')
    .selectAll('moments')
    .select('races.name as raceName')
    .where('deviceSecretHash', '=', guest.secretHash)
    .where((eb) => eb.and({ 'contributors.raceId': raceId }))
    .orderBy('moments.createdAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...presentMoment(row, guest, origin), raceName: row.raceName }));
}
