import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { palette, PHOTO_MAX_PIXELS } from '@race-story/core';
import type { Metadata, Sharp } from 'sharp';
import { allFinished, releaseFile } from '../files';
import { createLane } from '../lane';
import { refuse } from '../refusals';
import type { PhotoFormat } from '../sniff';
import type { CleanFile, CleanMedia, MediaJob } from '../types';
import { readPhotoClock } from './captureTime';
import { FINGERPRINT_CELLS, writeFingerprint } from './fingerprint';
import { prepareHeif } from './heif';
import { runSharp } from './imaging';

const DISPLAY = { name: 'display.jpg', side: 1600, quality: 82 };
const THUMB = { name: 'thumb.jpg', side: 480, quality: 72 };
const FULL_QUALITY = 92;
const JPEG_MAX_SIDE = 65_500;

const SMALL_PIXELS = 5_000_000;
/** Turning a photo holds all its pixels, 3 bytes each. Above this many, only one decode runs at a time. */
const HUGE_PIXELS = 26_000_000;
/** The small copies that guests wait for never queue behind full-size photos. */
const lanes = { small: createLane(2), ordinary: createLane(2), huge: createLane(1) };

export async function cleanPhoto(job: MediaJob, format: PhotoFormat): Promise<CleanMedia> {
  const header = await runSharp(job.path, { limitInputPixels: false }, (image) => image.metadata());
  if (header.format !== format) throw refuse.damaged('photo');
  const pixels = header.width * header.height * frameCount(header);
  if (pixels > PHOTO_MAX_PIXELS) throw refuse.tooManyPixels();
  if (Math.max(header.width, header.height) > JPEG_MAX_SIDE) throw refuse.sideTooLong(JPEG_MAX_SIDE);

  const size = pixels > HUGE_PIXELS ? 'huge' : pixels > SMALL_PIXELS ? 'ordinary' : 'small';
  return lanes[size](job.signal, async () => {
    const bytes = await readFile(job.path);
    const source = format === 'heif' ? await prepareHeif(job, header, bytes) : job.path;
    job.signal?.throwIfAborted();
    const [copies, capture] = await allFinished([
      writeCopies(source, job.workDir, header, size === 'huge'),
      readPhotoClock(bytes, header.xmp),
    ]);
    if (source !== job.path) await rm(source);
    return { kind: 'photo', ...header.autoOrient, durationSec: null, capture, fullPlays: false, ...copies };
  });
}

/** A HEIF's further pages are other pictures, not frames. */
function frameCount(header: Metadata): number {
  return header.format === 'heif' ? 1 : (header.pages ?? 1);
}

async function writeCopies(source: string, workDir: string, header: Metadata, isHuge: boolean) {
  const writingFull = writeFull(source, workDir, header);
  const reduceFrom = isHuge ? (await writingFull).path : source;
  const [full, reduced] = await allFinished([writingFull, writeReduced(reduceFrom, workDir)]);
  return { full, ...reduced };
}

/** Every pixel, upright and in sRGB. JPEG cannot hold movement or transparency, so those get another format. */
async function writeFull(source: string, workDir: string, header: Metadata): Promise<CleanFile> {
  const animated = frameCount(header) > 1;
  const extension = animated ? 'webp' : header.hasAlpha ? 'png' : 'jpg';
  const path = join(workDir, `full.${extension}`);
  const encoders = {
    webp: (image: Sharp) => image.webp({ quality: FULL_QUALITY, effort: 1 }),
    png: (image: Sharp) => image.png(),
    // Optimised Huffman tables would save a few percent, but hold the whole picture in memory.
    jpg: (image: Sharp) => image.jpeg({ quality: FULL_QUALITY, optimiseCoding: false }),
  };
  await runSharp(source, { animated, autoOrient: true }, (image) => encoders[extension](image).toFile(path));
  return releaseFile(path);
}

async function writeReduced(source: string, workDir: string) {
  // Converting colour costs more than decoding, so the profile rides along until the picture is small.
  const reduced = await runSharp(source, { autoOrient: true }, (image) =>
    fitWithin(image, DISPLAY.side).keepIccProfile().tiff({ compression: 'none' }).toBuffer(),
  );
  const { data, info } = await runSharp(reduced, {}, (image) =>
    image.flatten({ background: palette.white }).raw().toBuffer({ resolveWithObject: true }),
  );
  const fromPixels = (run: (image: Sharp) => Promise<Buffer>) =>
    runSharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }, run);

  const writeCopy = async ({ name, side, quality }: typeof DISPLAY) => {
    const path = join(workDir, name);
    await writeFile(path, await fromPixels((image) => fitWithin(image, side).jpeg({ quality }).toBuffer()));
    return releaseFile(path);
  };
  const [display, thumb, cells] = await allFinished([
    writeCopy(DISPLAY),
    writeCopy(THUMB),
    fromPixels((image) => image.resize(FINGERPRINT_CELLS, FINGERPRINT_CELLS, { fit: 'fill' }).raw().toBuffer()),
  ]);
  return { display, thumb, fingerprint: writeFingerprint(info.width / info.height, cells) };
}

function fitWithin(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}
