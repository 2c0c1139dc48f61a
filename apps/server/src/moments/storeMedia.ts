import { type CleanMedia, cleanUpload } from '../media';
import { allFinished } from '../media/files';
import type { MomentRow } from './tables';
import type { Workspace } from './workspace';

export type MediaColumns = Pick<
  MomentRow,
  'kind' | 'mediaStatus' | 'mediaKey' | 'displayKey' | 'thumbKey' | 'width' | 'height' | 'sizeBytes' | 'durationSec'
>;

export interface StoredMedia extends Pick<CleanMedia, 'capture' | 'fingerprint'> {
  columns: MediaColumns;
}

/** The one way into the store for anything that a person sends. The file's bytes decide its kind. */
export async function cleanAndStore(workspace: Workspace, originalPath: string): Promise<StoredMedia> {
  const clean = await cleanUpload({ path: originalPath, workDir: workspace.folder });
  const [mediaKey, thumbKey, displayKey] = await allFinished([
    workspace.store(clean.full, 'full'),
    workspace.store(clean.thumb, 'thumb'),
    clean.display && workspace.store(clean.display, 'display'),
  ]);
  const { kind, width, height, durationSec, capture, fingerprint } = clean;
  const mediaStatus = displayKey || clean.fullPlays ? 'ready' : 'processing';
  const sizeBytes = clean.full.bytes;
  return {
    capture,
    fingerprint,
    columns: { kind, mediaStatus, mediaKey, displayKey, thumbKey, width, height, sizeBytes, durationSec },
  };
}
