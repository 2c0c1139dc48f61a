import { CLIP_MAX_BYTES, formatBytes, PHOTO_MAX_BYTES } from '@race-story/core';
import { t } from 'i18next';
import { create } from 'zustand';
import { showToast } from '../components/common';
import { storeMoments } from '../hooks/queries/moments';
import { toFailure } from '../services/api/failure';
import { momentsApi } from '../services/api/moments';
import type { ChosenMedia } from '../services/files/types';
import { queryClient } from '../services/queryClient';
import { randomId } from '../services/randomId';
import { onSessionEnd } from './session';

export interface OwnUpload {
  /** Goes with every try, so that a lost reply makes no duplicate. */
  key: string;
  raceId: string;
  media: ChosenMedia;
  /** `failed` is worth another try, and `refused` is not. */
  status: 'waiting' | 'sending' | 'failed' | 'refused';
  percent: number;
  problem?: string;
}

const MAX_BYTES = { photo: PHOTO_MAX_BYTES, clip: CLIP_MAX_BYTES };
/** Answers about the file itself. A full race may have room later. */
const FINAL_STATUSES = [400, 404, 413, 422];

/** The owner's photos and clips that are not yet on the server. They go on being sent behind any screen. */
export const useOwnUploads = create<{ uploads: OwnUpload[] }>(() => ({ uploads: [] }));

const queued = () => useOwnUploads.getState().uploads;

function update(key: string, changes: Partial<OwnUpload>): void {
  useOwnUploads.setState({ uploads: queued().map((one) => (one.key === key ? { ...one, ...changes } : one)) });
}

export function dropUpload({ key, media }: OwnUpload): void {
  useOwnUploads.setState({ uploads: queued().filter((one) => one.key !== key) });
  media.discard();
}

export function dropUploadsFor(raceId: string): void {
  for (const upload of queued()) if (upload.raceId === raceId) dropUpload(upload);
}

async function send(upload: OwnUpload): Promise<void> {
  const { key, raceId, media } = upload;
  const isWanted = () => queued().some((one) => one.key === key);
  update(key, { status: 'sending', percent: 0, problem: undefined });
  try {
    const moment = await momentsApi.add(raceId, media, key, (percent) => update(key, { percent }));
    if (!isWanted()) return;
    await storeMoments(queryClient, raceId, [moment]);
    dropUpload(upload);
    if (queued().length === 0) showToast(t('moments:own.added'));
  } catch (error) {
    if (!isWanted()) return;
    const { status, code, message } = toFailure(error);
    const problem = code === 'unreachable' ? t('moments:own.failed') : message;
    update(key, { status: FINAL_STATUSES.includes(status ?? 0) ? 'refused' : 'failed', problem });
    showToast(t(`moments:own.notAdded.${media.kind}`), { kind: 'error' });
  }
}

/** One at a time, so that the first appears soon and a weak signal is not split. */
function sendNext(): void {
  const next = queued().find(({ status }) => status === 'waiting');
  if (next && !queued().some(({ status }) => status === 'sending')) void send(next).finally(sendNext);
}

export function addUploads(raceId: string, chosen: ChosenMedia[]): void {
  const added = chosen.map((media): OwnUpload => {
    const upload = { key: randomId(), raceId, media, percent: 0 };
    const maxBytes = MAX_BYTES[media.kind];
    if (media.sizeBytes <= maxBytes) return { ...upload, status: 'waiting' };
    const problem = t(`moments:own.tooLarge.${media.kind}`, { size: formatBytes(maxBytes) });
    return { ...upload, status: 'refused', problem };
  });
  useOwnUploads.setState({ uploads: [...queued(), ...added] });
  sendNext();
}

export function retryUpload({ key }: OwnUpload): void {
  update(key, { status: 'waiting', problem: undefined });
  sendNext();
}

onSessionEnd(() => queued().forEach(dropUpload));
