import { newMomentSchema } from '@race-story/core/api';
import type { z } from 'zod';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import { hashSecret } from '../secrets';
import type { Sender } from './access';
import { addMoment } from './add';
import { requireMatchingParts } from './form';
import type { MomentRow } from './tables';

export interface LocalMoment extends Omit<z.input<typeof newMomentSchema>, 'uploadId'> {
  /** The photo or clip. It is read and left where it is. */
  path?: string;
  /** Makes it that guest's moment, and so pending. Without one it is the owner's, and approved. */
  deviceSecret?: string;
}

/** Adds a moment without HTTP, under the same rules and through the same pipeline. */
export async function addLocalMoment(ctx: Context, race: RaceRow, local: LocalMoment): Promise<MomentRow> {
  const { path, deviceSecret, ...fields } = local;
  const details = newMomentSchema.parse(fields);
  requireMatchingParts(details, path !== undefined);
  const sender: Sender = deviceSecret
    ? { role: 'guest', secretHash: hashSecret(deviceSecret), inviteToken: race.inviteToken }
    : { role: 'owner' };
  const fetchFile = path === undefined ? undefined : async () => path;
  return (await addMoment(ctx, { race, sender, details, fetchFile })).moment;
}
