import type { ExportKind } from '@race-story/core/api';

export interface ExportRow {
  id: string;
  raceId: string;
  kind: ExportKind;
  status: 'queued' | 'ready' | 'failed';
  progress: number;
  fileKey: string | null;
  expiresAt: string;
}

export interface ExportTables {
  exports: ExportRow;
}
