import fs from 'node:fs/promises';
import path from 'node:path';
import { raceCaps } from '@race-story/core';
import { type Context, timestamp } from '../context';
import { transact, type Trx } from '../db/transaction';
import { discardFiles } from '../files/discard';
import { unlessMissing } from '../files/diskStore';
import { toRefusal } from '../http/errors';
import { Refusal } from '../http/refusal';
import { type Sender, senderKey } from '../moments/access';
import type { MomentRow, UploadRow } from '../moments/tables';
import { changeRace } from '../races/access';

/** An upload that gains no bytes for this long is abandoned. Its sender still has the file, and can start again. */
export const UPLOAD_IDLE_MS = 6 * 3600_000;
/** Starting one more drops the sender's oldest. */
export const UPLOADS_PER_SENDER = 20;

type UploadRef = Pick<UploadRow, 'id' | 'raceId'>;

export function uploadNotFound(): Refusal {
  return new Refusal('not_found', 'This upload has expired. Send the file again.');
}

function uploadKey({ raceId, id }: UploadRef): string {
  return `${raceId}/uploads/${id}`;
}

export function uploadPath(ctx: Context, upload: UploadRef): string {
  return path.join(ctx.holdingDir, uploadKey(upload));
}

/** The file's length is the only record of progress, so it is right after any crash and in every process. */
export async function receivedBytes(ctx: Context, upload: UploadRef): Promise<number> {
  return (await unlessMissing(fs.stat(uploadPath(ctx, upload))))?.size ?? 0;
}

export function findUpload(ctx: Context, uploadId: string): Promise<UploadRow | undefined> {
  return ctx.db.selectFrom('uploads').selectAll().where('id', '=', uploadId).executeTakeFirst();
}

async function findOwnUpload(
  ctx: Context,
  raceId: string,
  sender: Sender,
  uploadId: string,
): Promise<UploadRow | undefined> {
  const upload = await findUpload(ctx, uploadId);
  return upload?.raceId === raceId && upload.senderKey === senderKey(sender) ? upload : undefined;
}

/** A race has at most as many unfinished uploads as it may hold files, which bounds the disk that they can take. */
export function openUpload(ctx: Context, upload: Omit<UploadRow, 'createdAt'>): Promise<void> {
  return changeRace(ctx, upload.raceId, async (trx, race) => {
    const open = await trx
      .selectFrom('uploads')
      .selectAll()
      .where('raceId', '=', race.id)
      .orderBy('createdAt', 'desc')
      .execute();
    const surplus = open.filter((other) => other.senderKey === upload.senderKey).slice(UPLOADS_PER_SENDER - 1);
    if (open.length - surplus.length >= raceCaps(race.isPro === 1).media) {
      throw new Refusal('rate_limited', 'Too many files are on their way to this race. Try again in a while.');
    }
    for (const { id } of surplus) await removeUploads(ctx, trx, { id });
    await trx
      .insertInto('uploads')
      .values({ ...upload, createdAt: timestamp(ctx) })
      .execute();
  });
}

async function removeUploads(ctx: Context, trx: Trx, match: Partial<UploadRow>): Promise<number> {
  const removed = await trx
    .deleteFrom('uploads')
    .where((eb) => eb.and(match))
    .returning(['id', 'raceId'])
    .execute();
  for (const upload of removed) await discardFiles(ctx, trx, uploadKey(upload));
  return removed.length;
}

/** Uses an upload up in the transaction that records what was made from it, so it can make nothing twice. */
export async function consumeUpload(ctx: Context, trx: Trx, uploadId: string): Promise<void> {
  if ((await removeUploads(ctx, trx, { id: uploadId })) === 0) throw uploadNotFound();
}

export async function dropUploadsFor(ctx: Context, trx: Trx, { id, raceId }: MomentRow): Promise<void> {
  await removeUploads(ctx, trx, { raceId, momentId: id });
}

/** The bytes go first: on a full disk the database needs their room to record anything. */
export async function dropUpload(ctx: Context, upload: UploadRef): Promise<void> {
  await fs.rm(uploadPath(ctx, upload), { force: true });
  await transact(ctx, (trx) => removeUploads(ctx, trx, { id: upload.id }));
}

/** For the upload that a repeated request names, if the sender made a second one. */
export async function dropUnneededUpload(
  ctx: Context,
  raceId: string,
  sender: Sender,
  uploadId: string,
): Promise<void> {
  const upload = await findOwnUpload(ctx, raceId, sender, uploadId);
  if (upload) await dropUpload(ctx, upload);
}

/** Lends a finished upload's file to `use`, which must call `consumeUpload`. Only a passing fault leaves it in place. */
export async function withFinishedUpload<T>(
  ctx: Context,
  raceId: string,
  sender: Sender,
  uploadId: string,
  use: (originalPath: string) => Promise<T>,
): Promise<T> {
  const upload = await findOwnUpload(ctx, raceId, sender, uploadId);
  const received = upload ? await receivedBytes(ctx, upload) : 0;
  if (!upload || received === 0) throw uploadNotFound();
  if (received < upload.sizeBytes) throw new Refusal('not_ready', 'This file has not finished uploading');
  try {
    return await use(uploadPath(ctx, upload));
  } catch (error) {
    if (toRefusal(error).code !== 'unavailable') await dropUpload(ctx, upload);
    throw error;
  }
}

export async function expireUploads(ctx: Context): Promise<void> {
  const cutOff = timestamp(ctx, -UPLOAD_IDLE_MS);
  for (const upload of await ctx.db.selectFrom('uploads').selectAll().where('createdAt', '<', cutOff).execute()) {
    const stats = await unlessMissing(fs.stat(uploadPath(ctx, upload)));
    if (!stats || stats.mtime.toISOString() < cutOff) await dropUpload(ctx, upload);
  }
}
