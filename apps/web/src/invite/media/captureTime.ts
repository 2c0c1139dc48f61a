import { readClock } from '@race-story/core';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

// The reader knows these tags and no others, so a photo's coordinates are never parsed here.
const reader = createReader({ formats: [jpeg, heic, avif, png, webp], tags: [DateTimeOriginal, OffsetTimeOriginal] });

/** When a photo was taken, in ISO 8601, with an offset only if the camera wrote one. */
export async function readCaptureTime(photo: Blob): Promise<string | undefined> {
  const tags = await reader.load(photo).catch(() => null);
  return readClock(tags?.exif?.DateTimeOriginal?.description, tags?.exif?.OffsetTimeOriginal?.description)?.value;
}
