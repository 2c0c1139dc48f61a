import { CLIP_MAX_SECONDS, PHOTO_MAX_PIXELS } from '@race-story/core';
import { Refusal } from '../http/refusal';
import type { CleanMedia } from './types';

type Kind = CleanMedia['kind'];

const ACCEPTED = 'Send a JPEG, HEIC, PNG, WebP, AVIF or GIF photo, or an MP4, MOV, WebM or 3GP clip.';

/** Every way in which the pipeline turns a file down. None repeats anything that the file holds. */
export const refuse = {
  empty: () => new Refusal('bad_file', 'This file is empty. Choose it again from your gallery.'),
  otherType: (name: string) => new Refusal('bad_file', `This file is ${name}, not a photo or clip. ${ACCEPTED}`),
  unknownType: () => new Refusal('bad_file', `This type of file is not supported. ${ACCEPTED}`),
  damaged: (kind: Kind) =>
    new Refusal('bad_file', `This ${kind} is cut off or damaged. Choose it again from your gallery.`),
  noVideo: () => new Refusal('bad_file', 'This file has no picture. Send a photo or a video clip.'),
  noFfmpeg: () =>
    new Refusal('bad_file', 'This server cannot take clips, because ffmpeg is not installed. Photos still work.'),
  tooSlow: () => new Refusal('bad_file', 'This clip took too long to convert. Try a shorter or smaller one.'),
  notClean: (kind: Kind) =>
    new Refusal('bad_file', `Hidden details could not be removed from this ${kind}, so it was not added.`),
  tooManyBytes: (kind: Kind, maxBytes: number) =>
    new Refusal('too_large', `This ${kind} is over ${maxBytes / 1024 / 1024} MB. Send a smaller one.`),
  tooManyPixels: () =>
    new Refusal('too_large', `This photo is over ${PHOTO_MAX_PIXELS / 1e6} megapixels. Send a smaller one.`),
  sideTooLong: (maxSide: number) =>
    new Refusal('too_large', `This photo is over ${maxSide.toLocaleString('en')} pixels along one side.`),
  frameTooLarge: () => new Refusal('too_large', 'This clip is larger than 8K. Send a smaller one.'),
  tooLong: () =>
    new Refusal('too_large', `This clip is over ${CLIP_MAX_SECONDS} seconds. Trim it, then send it again.`),
  diskFull: () => new Refusal('disk_full', 'The server has run out of disk space. Try again later.'),
};

/** Node, libvips and ffmpeg each report a full disk in the system's own words. */
const DISK_FULL = /ENOSPC|EDQUOT|No space left on device|Disk quota exceeded/;

/** A decoder that gave up, as opposed to a fault of the server's. */
export class DecodeFailure extends Error {}

/** What the caller should see for an error from the pipeline. */
export function explainFailure(error: unknown, kind: Kind): unknown {
  if (error instanceof Error && DISK_FULL.test(error.message)) return refuse.diskFull();
  return error instanceof DecodeFailure ? Object.assign(refuse.damaged(kind), { cause: error }) : error;
}
