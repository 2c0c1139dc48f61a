import { CLIP_GRACE_SECONDS, CLIP_MAX_BYTES, CLIP_MAX_SECONDS, PHOTO_MAX_BYTES } from '@race-story/core';
import { words } from '../words';

export interface CheckedFile {
  kind: 'photo' | 'clip';
  /** Why it cannot be sent, or null if it can. */
  problem: string | null;
}

const CLIP_EXTENSIONS = /\.(mp4|m4v|mov|webm|mkv|3gp)$/i;
/** Some pickers give no type, for HEIC above all. The server judges those by their content. */
const POSSIBLE_PHOTO_TYPES = /^(image\/.*|application\/octet-stream|)$/;
const METADATA_WAIT_MS = 3000;

/** Null where the browser cannot tell, which leaves the check to the server. */
function measureClipSeconds(clip: File): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    const url = URL.createObjectURL(clip);
    const finish = () => {
      resolve(Number.isFinite(video.duration) ? video.duration : null);
      clearTimeout(timer);
      video.onloadedmetadata = video.onerror = null;
      video.removeAttribute('src');
      video.load();
      URL.revokeObjectURL(url);
    };
    const timer = setTimeout(finish, METADATA_WAIT_MS);
    video.onloadedmetadata = video.onerror = finish;
    video.preload = 'metadata';
    video.src = url;
  });
}

async function findClipProblem(clip: File): Promise<string | null> {
  if (clip.size > CLIP_MAX_BYTES) return words.clipTooLarge;
  const seconds = await measureClipSeconds(clip);
  return seconds !== null && seconds > CLIP_MAX_SECONDS + CLIP_GRACE_SECONDS ? words.clipTooLong(seconds) : null;
}

function findPhotoProblem(photo: File): string | null {
  if (!POSSIBLE_PHOTO_TYPES.test(photo.type)) return words.notMedia;
  return photo.size > PHOTO_MAX_BYTES ? words.photoTooLarge : null;
}

/** Checks type, size and length before a byte is spent on sending. */
export async function checkFile(file: File): Promise<CheckedFile> {
  const kind = file.type.startsWith('video/') || CLIP_EXTENSIONS.test(file.name) ? 'clip' : 'photo';
  if (file.size === 0) return { kind, problem: words.emptyFile };
  return { kind, problem: kind === 'clip' ? await findClipProblem(file) : findPhotoProblem(file) };
}
