import { idSchema } from '@race-story/core/api';
import type { Upload } from '@tus/server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { refuse } from '../media/refusals';
import { type Caller, identifyCaller, requireOpenRace, requireSentMoment, senderKey } from '../moments/access';
import { requireRoom } from '../moments/caps';
import { requireDiskRoom, requireWithinRate, requireWithinSize } from './limits';
import { findUpload, openUpload, uploadNotFound } from './uploads';

const metadataSchema = z.object({ raceId: idSchema, kind: z.enum(['photo', 'clip']), momentId: idSchema.optional() });

/** Records a new upload, unless something already known would refuse its file. */
export async function admitUpload(
  ctx: Context,
  request: FastifyRequest,
  caller: Caller,
  upload: Upload,
): Promise<void> {
  const { data: metadata } = metadataSchema.safeParse(upload.metadata);
  if (!metadata) throw new Refusal('bad_input', 'Upload-Metadata must give raceId, and kind as photo or clip');
  const { raceId, kind, momentId = null } = metadata;
  if (momentId) {
    const moment = await requireSentMoment(ctx, caller, momentId);
    if (moment.raceId !== raceId || moment.kind !== 'photo' || kind !== 'photo') {
      throw new Refusal('bad_input', 'Only a photo in this race can be given a full file');
    }
  } else {
    await requireRoom(ctx.db, await requireOpenRace(ctx, caller, raceId), caller, kind);
  }

  const sizeBytes = upload.size;
  if (!sizeBytes) throw refuse.empty();
  requireWithinSize(kind, sizeBytes);
  await requireWithinRate(ctx, raceId, request.ip);
  await requireDiskRoom(ctx, sizeBytes);
  await openUpload(ctx, { id: upload.id, raceId, momentId, sizeBytes, senderKey: senderKey(caller) });
}

/** A guest may finish their own photo, or withdraw anything, after the invite link has been replaced. */
export async function requireOwnUpload(ctx: Context, request: FastifyRequest, uploadId: string): Promise<void> {
  const caller = await identifyCaller(ctx, request);
  const upload = await findUpload(ctx, uploadId);
  if (upload?.senderKey !== senderKey(caller)) throw uploadNotFound();
  const needsNoLink = caller.role === 'guest' && (upload.momentId !== null || request.method === 'DELETE');
  if (!needsNoLink) await requireOpenRace(ctx, caller, upload.raceId);
}
