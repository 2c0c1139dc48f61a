import { join } from 'node:path';
import { releaseFile } from '../files';
import { createLane } from '../lane';
import type { CleanFile, MediaJob } from '../types';
import { inputArguments, runTool } from './ffmpeg';
import { probeClip } from './probe';
import { displayRecipe } from './recipes';

/** Generous, because a background process gets almost no time while the server is busy. */
const TIME_LIMIT_SECONDS = 15 * 60;

/** One ffmpeg already uses every core. */
const lane = createLane(1);

export function makeDisplayClip(job: MediaJob): Promise<CleanFile> {
  return lane(job.signal, async () => {
    const path = join(job.workDir, 'display.mp4');
    const recipe = displayRecipe(await probeClip(job, 'mov'), path);
    await runTool('ffmpeg', [...inputArguments(job.path, 'mov'), ...recipe], {
      signal: job.signal,
      timeLimitSec: TIME_LIMIT_SECONDS,
      background: true,
    });
    return releaseFile(path);
  });
}
