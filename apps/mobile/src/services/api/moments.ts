import type { Moment, MomentChanges } from '@race-story/core/api';
import { t } from 'i18next';
import type { ChosenMedia } from '../files/types';
import { path, request, upload } from './client';

type MomentList = { moments: Moment[] };

export const momentsApi = {
  list: async (raceId: string) => (await request<MomentList>({ url: path`/races/${raceId}/moments` })).moments,
  change: (id: string, changes: MomentChanges) =>
    request<Moment>({ method: 'PATCH', url: path`/moments/${id}`, data: changes }),
  approve: async (raceId: string, ids: string[]) =>
    (await request<MomentList>({ method: 'POST', url: path`/races/${raceId}/moments/approve`, data: { ids } })).moments,
  remove: (id: string) => request({ method: 'DELETE', url: path`/moments/${id}` }),

  /** However often one `key` is sent, it makes one moment. */
  add(raceId: string, media: ChosenMedia, key: string, onProgress: (percent: number) => void) {
    const data = new FormData();
    data.append('kind', media.kind);
    data.append('nickname', t('moments:own.nickname'));
    data.append('file', media.formPart);
    // Left to itself, axios labels a form as URL-encoded on a phone, which Android refuses to send.
    const headers = { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': key };
    return upload<Moment>({ method: 'POST', url: path`/races/${raceId}/moments`, data, headers }, onProgress);
  },
};
