import type { CaptureClock } from '@race-story/core';
import type { MomentKind, MomentMedia, MomentState, PlacedBy } from '@race-story/core/api';

/** It exists only while the guest has a moment in the race. */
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
  /** Null for the owner's own moments. */
  contributorId: string | null;
  nickname: string;
  kind: MomentKind;
  text: string | null;
  state: MomentState;
  /** The capture time as it was stated. `capturedAt` is read from it again when the race's zone or route changes. */
  clockKind: CaptureClock['kind'] | null;
  clockValue: string | null;
  capturedAt: string | null;
  placedDistM: number;
  placedAt: string | null;
  placedBy: PlacedBy;
  /** Null for a cheer, as are the keys. */
  mediaStatus: MomentMedia['status'] | null;
  /** The full-size copy. */
  mediaKey: string | null;
  /** Null for a clip until it is transcoded. */
  displayKey: string | null;
  thumbKey: string | null;
  width: number;
  height: number;
  sizeBytes: number;
  durationSec: number | null;
  createdAt: string;
  /** Set only while a photo is a small copy that waits for its full file. */
  smallCopyFingerprint: string | null;
}

/** A resumable upload. Its bytes are in the holding folder. */
export interface UploadRow {
  id: string;
  raceId: string;
  senderKey: string;
  /** The small copy that it will replace, or null for a new moment. */
  momentId: string | null;
  sizeBytes: number;
  createdAt: string;
}

export interface MomentTables {
  contributors: ContributorRow;
  moments: MomentRow;
  /** Idempotency keys. A row outlives its moment, so that a late repeat cannot bring a deleted one back. */
  sentKeys: { keyHash: string; raceId: string; momentId: string };
  uploads: UploadRow;
}
