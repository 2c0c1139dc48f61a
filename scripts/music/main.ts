// Performs the three scores and writes them to assets/music. No sample or recording is used.
import { join } from 'node:path';
import { MUSIC_TRACKS } from '@race-story/core';
import { master, measureLoudness, writeMp3 } from './master';
import { mixScore } from './mix';
import { SCORES } from './tracks';

for (const { id, title } of MUSIC_TRACKS) {
  const path = join(import.meta.dirname, '../../assets/music', `${id}.mp3`);
  writeMp3(master(mixScore(SCORES[id])), path, title);
  const { lufs, peakDb } = measureLoudness(path);
  process.stdout.write(`${id}.mp3: ${lufs} LUFS, peak ${peakDb} dB\n`);
}
