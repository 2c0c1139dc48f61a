import type { NewRace, OwnerRoute, Race, RaceChanges, RouteUpload } from '@race-story/core/api';
import { path, request, upload } from './client';
import { gzipJson } from './gzipJson';

/** `publish` also makes a new share link after `revoke`; `invite` replaces the invite link. */
export type LinkAction = 'publish' | 'revoke' | 'invite';

export const racesApi = {
  list: async () => (await request<{ races: Race[] }>({ url: '/races' })).races,
  get: (id: string) => request<Race>({ url: path`/races/${id}` }),
  create: (race: NewRace) => request<Race>({ method: 'POST', url: '/races', data: race }),
  change: (id: string, changes: RaceChanges) =>
    request<Race>({ method: 'PATCH', url: path`/races/${id}`, data: changes }),
  remove: (id: string) => request({ method: 'DELETE', url: path`/races/${id}` }),
  changeLink: (id: string, action: LinkAction) =>
    request<Race>({ method: 'POST', url: path`/races/${id}/${action}`, data: {} }),
  route: (id: string) => request<OwnerRoute>({ url: path`/races/${id}/route` }),
  putRoute: async (id: string, route: RouteUpload, onProgress: (percent: number) => void) =>
    upload<Race>(
      {
        method: 'PUT',
        url: path`/races/${id}/route`,
        headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
        data: await gzipJson(route),
      },
      onProgress,
    ),
};
