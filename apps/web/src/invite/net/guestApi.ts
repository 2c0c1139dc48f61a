import type { GuestMoment, Moment, NewMoment } from '@race-story/core/api';
import { isNotFound } from './refusal';
import { request } from './request';
import { FILE_REPLY_MS } from './stallTimer';

/** Who is sending, and to which race. */
export interface GuestPass {
  raceId: string;
  inviteToken: string;
  deviceSecret: string;
}

const deviceHeader = (deviceSecret: string) => ({ 'X-Device-Secret': deviceSecret });

export function guestHeaders(pass: GuestPass): Record<string, string> {
  return { ...deviceHeader(pass.deviceSecret), 'X-Invite-Token': pass.inviteToken };
}

interface MomentPost {
  idempotencyKey: string;
  fields: Partial<NewMoment>;
  file?: Blob;
  onProgress?: (fraction: number) => void;
}

export function postMoment(pass: GuestPass, { idempotencyKey, fields, file, onProgress }: MomentPost): Promise<Moment> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  if (file) body.append('file', file, 'photo');
  return request('POST', `/races/${pass.raceId}/moments`, {
    headers: { ...guestHeaders(pass), 'Idempotency-Key': idempotencyKey },
    body,
    replyMs: fields.kind === 'cheer' ? undefined : FILE_REPLY_MS,
    onProgress,
  });
}

export function putFullFile(deviceSecret: string, momentId: string, uploadId: string): Promise<Moment> {
  return request('PUT', `/moments/${momentId}/full`, {
    headers: { ...deviceHeader(deviceSecret), 'Content-Type': 'application/json' },
    body: JSON.stringify({ uploadId }),
    replyMs: FILE_REPLY_MS,
  });
}

/** Has the server drop the part of a file that it holds. */
export function abandonUpload(pass: GuestPass, uploadUrl: string): Promise<void> {
  return request('DELETE', uploadUrl, { headers: { ...guestHeaders(pass), 'Tus-Resumable': '1.0.0' } });
}

/** The device's moments in one race, or in every race. */
export async function listOwnMoments(deviceSecret: string, raceId: string | null): Promise<GuestMoment[]> {
  const path = `/guest/moments${raceId ? `?raceId=${raceId}` : ''}`;
  const { moments } = await request<{ moments: GuestMoment[] }>('GET', path, { headers: deviceHeader(deviceSecret) });
  return moments;
}

/** A moment that is already gone counts as deleted, so a repeat after a lost reply succeeds. */
export async function deleteOwnMoment(deviceSecret: string, momentId: string): Promise<void> {
  try {
    await request('DELETE', `/moments/${momentId}`, { headers: deviceHeader(deviceSecret) });
  } catch (error) {
    if (!isNotFound(error)) throw error;
  }
}
