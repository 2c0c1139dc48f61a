import { CLIP_MAX_BYTES, PHOTO_MAX_BYTES } from '@race-story/core';
import { cleanClip } from './clip/cleanClip';
import { makeDisplayClip } from './clip/displayClip';
import { readAt, withFile } from './files';
import { cleanPhoto } from './photo/cleanPhoto';
import { explainFailure, refuse } from './refusals';
import { SNIFF_BYTES, sniffFileType } from './sniff';
import type { CleanFile, CleanMedia, MediaJob } from './types';

export { isSamePicture } from './photo/fingerprint';
export type { CleanFile, CleanMedia, MediaJob } from './types';

/**
 * Builds clean copies of a photo or clip in `workDir`, from its picture and sound alone. It throws a `Refusal` for a
 * file that cannot be used, and the signal's reason once aborted. By the time it settles, nothing is still writing.
 */
export function cleanUpload(job: MediaJob): Promise<CleanMedia> {
  return identify(job.path).then((type) =>
    explained(job, type.kind, type.kind === 'photo' ? cleanPhoto(job, type.format) : cleanClip(job, type.format)),
  );
}

/** Makes the copy that every browser plays from a clip's clean full-size copy, at the lowest CPU priority. */
export function transcodeClip(job: MediaJob): Promise<CleanFile> {
  return explained(job, 'clip', makeDisplayClip(job));
}

function identify(path: string) {
  return withFile(path, async (file, size) => {
    const type = sniffFileType(await readAt(file, 0, SNIFF_BYTES));
    const maxBytes = type.kind === 'photo' ? PHOTO_MAX_BYTES : CLIP_MAX_BYTES;
    if (size > maxBytes) throw refuse.tooManyBytes(type.kind, maxBytes);
    return type;
  });
}

async function explained<T>({ signal }: MediaJob, kind: CleanMedia['kind'], work: Promise<T>): Promise<T> {
  try {
    const result = await work;
    signal?.throwIfAborted();
    return result;
  } catch (error) {
    signal?.throwIfAborted();
    throw explainFailure(error, kind);
  }
}
