import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

// The reader knows these tags and no others, so a photo's coordinates are never parsed here.
const reader = createReader({ formats: [jpeg, heic, avif, png, webp], tags: [DateTimeOriginal, OffsetTimeOriginal] });

/** When a photo was taken, in ISO 8601, with an offset only if the camera wrote one. */
export async function readCaptureTime(photo: Blob): Promise<string | null> {
  const tags = await reader.load(photo).catch(() => null);
  return toIsoTime(tags?.exif?.DateTimeOriginal?.description, tags?.exif?.OffsetTimeOriginal?.description);
}

function toIsoTime(exifTime = '', offset = ''): string | null {
  const wallClock = exifTime.trim().replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  // A camera with no clock set writes zeros or blanks, which the server would refuse along with the photo.
  const parsed = new Date(`${wallClock}Z`);
  if (Number.isNaN(parsed.getTime()) || parsed.toISOString().slice(0, 19) !== wallClock) return null;
  return /^[+-](0\d|1[0-4]):[0-5]\d$/.test(offset) ? wallClock + offset : wallClock;
}
