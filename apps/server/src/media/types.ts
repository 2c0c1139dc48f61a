import type { CaptureClock } from '@race-story/core';

export interface MediaJob {
  /** The one file to read. The pipeline never changes or removes it. */
  path: string;
  /** A private folder for this job alone. The caller removes it, whatever the outcome. */
  workDir: string;
  signal?: AbortSignal;
}

export interface CleanFile {
  path: string;
  /** Without the dot. */
  extension: string;
  contentType: string;
  bytes: number;
}

export interface CleanMedia {
  kind: 'photo' | 'clip';
  /** Of the full-size copy, upright. */
  width: number;
  height: number;
  durationSec: number | null;
  capture: CaptureClock | null;
  /** For `isSamePicture`. Null for a clip. */
  fingerprint: string | null;
  full: CleanFile;
  thumb: CleanFile;
  /** Null for a clip, whose display copy comes from `transcodeClip`. */
  display: CleanFile | null;
  /** True where the full-size copy is a clip that every browser plays, so it may serve for display meanwhile. */
  fullPlays: boolean;
}
