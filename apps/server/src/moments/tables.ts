import type { MomentKind, MomentState, PlacedBy } from '@race-story/core/api';

export interface ContributorRow {
  id: string;
  raceId: string;
  nickname: string;
  deviceSecretHash: string;
  createdAt: string;
}

export interface MomentRow {
  id: string;
  raceId: string;
  contributorId: string | null;
  nickname: string;
  kind: MomentKind;
  text: string | null;
  state: MomentState;
  capturedAt: string | null;
  placedDistM: number;
  placedAt: string | null;
  placedBy: PlacedBy;
  sizeBytes: number;
  durationSec: number | null;
  createdAt: string;
}

export interface MomentTables {
  contributors: ContributorRow;
  moments: MomentRow;
}
