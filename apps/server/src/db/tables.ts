import type { RaceType } from '@race-story/core/api';
import type { ExportTables } from '../exports/tables';
import type { MomentTables } from '../moments/tables';

// Times are ISO 8601 text in UTC and flags are 0 or 1, so one query serves SQLite and PostgreSQL.
export type Flag = 0 | 1;

export interface UserRow {
  id: string;
  email: string;
  notificationsEnabled: Flag;
  pushToken: string | null;
  createdAt: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  createdAt: string;
}

export interface RaceRow {
  id: string;
  ownerId: string;
  name: string;
  date: string;
  type: RaceType;
  timeZone: string;
  finishSeconds: number | null;
  distanceM: number | null;
  elevationGainM: number | null;
  routeVersion: number;
  trimEnds: Flag;
  isPro: Flag;
  isSample: Flag;
  status: 'draft' | 'published';
  inviteToken: string;
  /** Null unless the story can be opened. */
  shareToken: string | null;
  shareRevokedAt: string | null;
  musicTrackId: string | null;
  /** Rises with every change to the race or its moments. */
  revision: number;
  /** Moments that the owner has not been alerted to yet. */
  unalertedMoments: number;
  lastAlertAt: string | null;
  createdAt: string;
}

export interface PurchaseRow {
  id: string;
  /** These four become null when the race is deleted. */
  userId: string | null;
  raceId: string | null;
  providerRef: string | null;
  createdAt: string | null;
  amountMinor: number;
  currency: string;
  status: 'pending' | 'paid' | 'failed' | 'refunded';
}

export interface JobRow {
  id: string;
  kind: string;
  /** Deleting a race drops its jobs. */
  raceId: string | null;
  subject: string;
  /** When a worker may next take it: its due time, or the end of its lease. */
  runAt: string;
  /** Names the present attempt, or null when nobody holds it. */
  lease: string | null;
  attempts: number;
}

export interface Tables extends MomentTables, ExportTables {
  /** One row: the name that ties this database to its folder of files. */
  identity: { id: string };
  users: UserRow;
  sessions: SessionRow;
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: string };
  rateWindows: { key: string; hits: number; endsAt: string };
  races: RaceRow;
  routes: { raceId: string; points: Buffer };
  purchases: PurchaseRow;
  alerts: { id: string; raceId: string; title: string; body: string; createdAt: string };
  jobs: JobRow;
}
