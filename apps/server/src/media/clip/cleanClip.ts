import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { CLIP_GRACE_SECONDS, CLIP_MAX_SECONDS, readClock, type CaptureClock } from '@race-story/core';
import { allFinished, releaseFile } from '../files';
import { createLane } from '../lane';
import { refuse } from '../refusals';
import type { ClipFormat } from '../sniff';
import type { CleanMedia, MediaJob } from '../types';
import { inputArguments, MAX_FRAME_PIXELS, runTool } from './ffmpeg';
import { dropSetupMessages, readMovieHeader, readMovieSeconds, readUserDate } from './movieHeader';
import { measureSeconds, probeClip, type ProbedClip } from './probe';
import { fullRecipe, posterRecipe } from './recipes';

const LONGEST_SECONDS = CLIP_MAX_SECONDS + CLIP_GRACE_SECONDS;
/** Reading stops here, whatever a header claims: far enough to tell that a clip is too long. */
const READ_SECONDS = LONGEST_SECONDS + 1;
const TIME_LIMIT_SECONDS = 180;

/** Copying takes a moment and encoding many seconds, so neither waits for the other. */
const lanes = { probe: createLane(2), copy: createLane(2), encode: createLane(1) };

export async function cleanClip(job: MediaJob, format: ClipFormat): Promise<CleanMedia> {
  const { clip, capture } = await lanes.probe(job.signal, () => inspectClip(job, format));
  const fullPath = join(job.workDir, 'full.mp4');
  const posterPath = join(job.workDir, 'thumb.jpg');
  const recipe = fullRecipe(clip, fullPath);
  const convert = (decoding: string[], output: string[]) =>
    runTool('ffmpeg', [...decoding, ...inputArguments(job.path, format), '-t', String(READ_SECONDS), ...output], {
      signal: job.signal,
      timeLimitSec: TIME_LIMIT_SECONDS,
    });

  async function writeFull() {
    await convert([], recipe.arguments);
    const header = await readMovieHeader(fullPath);
    const durationSec = readMovieSeconds(header.movie);
    if (durationSec > LONGEST_SECONDS) throw refuse.tooLong();
    await dropSetupMessages(fullPath, header);
    return { durationSec, full: await releaseFile(fullPath) };
  }

  async function writePoster() {
    // Frame threads would decode several frames before giving up the first.
    await convert(['-thread_type', 'slice'], posterRecipe(clip, posterPath));
    // ffmpeg reports success when not one frame could be decoded.
    if ((await stat(posterPath)).size === 0) throw refuse.damaged('clip');
    return releaseFile(posterPath);
  }

  const lane = recipe.isCopy ? lanes.copy : lanes.encode;
  const [thumb, full] = await lane(job.signal, () => allFinished([writePoster(), writeFull()]));
  const fullPlays = recipe.plays;
  return { kind: 'clip', ...recipe.size, ...full, thumb, capture, fingerprint: null, display: null, fullPlays };
}

async function inspectClip(job: MediaJob, format: ClipFormat) {
  const userDate = format === 'mov' ? readUserDate((await readMovieHeader(job.path)).movie) : undefined;
  const clip = await probeClip(job, format);
  if ((clip.statedSeconds ?? 0) > LONGEST_SECONDS) throw refuse.tooLong();
  if (clip.width * clip.height > MAX_FRAME_PIXELS) throw refuse.frameTooLarge();
  if (clip.width === 0 || clip.height === 0) throw refuse.damaged('clip');

  if (format === 'matroska') {
    const seconds = await measureSeconds(job, format, READ_SECONDS);
    if (seconds > LONGEST_SECONDS) throw refuse.tooLong();
    if (seconds < (clip.statedSeconds ?? 0) - CLIP_GRACE_SECONDS) throw refuse.damaged('clip');
  }
  return { clip, capture: readClipClock(clip, userDate) };
}

/** The container's time is rewritten whenever a clip is trimmed or shared, so a camera's own stamp comes first. */
function readClipClock({ times }: ProbedClip, userDate: string | undefined): CaptureClock | null {
  const stamped = readClock(times['com.apple.quicktime.creationdate']) ?? readClock(userDate) ?? readClock(times.date);
  if (stamped) return stamped;
  const container = readClock(times.creation_time?.replace(/Z$/, ''));
  return container?.kind === 'wall' ? { kind: 'container', value: container.value } : container;
}
