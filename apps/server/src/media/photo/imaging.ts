import { PHOTO_MAX_PIXELS } from '@race-story/core';
import pLimit from 'p-limit';
import type { Sharp, SharpInput, SharpOptions } from 'sharp';
import { DecodeFailure } from '../refusals';

/** Each sharp call holds one of libuv's four threads throughout. One stays free, or every file read would wait. */
const threads = pLimit(3);
const TIME_LIMIT_SECONDS = 120;

let loading: ReturnType<typeof loadSharp> | undefined;

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No file is read twice alike, so the cache would only hold on to originals and their pixels.
  sharp.cache(false);
  return sharp;
}

/** Runs one sharp pipeline, loading the library on first use. */
export async function runSharp<T>(input: SharpInput, options: SharpOptions, run: (image: Sharp) => Promise<T>) {
  const sharp = await (loading ??= loadSharp());
  // Many phones write JPEGs that draw a warning and decode perfectly.
  const image = sharp(input, { failOn: 'error', limitInputPixels: PHOTO_MAX_PIXELS, ...options });
  return threads(() => run(image.timeout({ seconds: TIME_LIMIT_SECONDS }))).catch((error: Error) => {
    throw new DecodeFailure(error.message);
  });
}
