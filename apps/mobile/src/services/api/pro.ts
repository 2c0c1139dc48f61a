import type { ExportJob, ExportKind, Price, Purchase, Race } from '@race-story/core/api';
import { path, request } from './client';

export const proApi = {
  price: (raceId: string) => request<Price>({ url: path`/races/${raceId}/price` }),
  redeem: (raceId: string, receipt: string) =>
    request<{ purchase: Purchase; race: Race }>({
      method: 'POST',
      url: path`/races/${raceId}/purchases`,
      data: { receipt },
    }),
  purchases: async () => (await request<{ purchases: Purchase[] }>({ url: '/me/purchases' })).purchases,
  exports: async (raceId: string) =>
    (await request<{ exports: ExportJob[] }>({ url: path`/races/${raceId}/exports` })).exports,
  startExport: (raceId: string, kind: ExportKind) =>
    request<ExportJob>({ method: 'POST', url: path`/races/${raceId}/exports`, data: { kind } }),
};
