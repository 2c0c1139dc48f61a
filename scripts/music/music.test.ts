import { execFileSync } from 'node:child_process';
import { MUSIC_TRACKS } from '@race-story/core';
import { describe, expect, it } from 'vitest';
import { measureLoudness, TARGET_LUFS } from './master';
import { accompany, chord, pitchOf, tune } from './notation';
import { SAMPLE_RATE } from './signal';
import { SCORES } from './tracks';

describe('notation', () => {
  it('reads pitches, lengths and rests', () => {
    expect(pitchOf('A4')).toBe(69);
    expect(tune('-:2 C#5:6')).toMatchObject([{ beat: 1, beats: 3, pitch: 73 }]);
  });

  it('refuses a bar of the wrong length', () => {
    expect(() => tune('C4:7')).toThrow('3.5 beats');
  });

  it('plays a pattern over a chord', () => {
    expect(accompany([chord('C2 E4 G4')], 'b_.1')).toMatchObject([
      { beat: 0, beats: 2, pitch: 36 },
      { beat: 3, beats: 1, pitch: 67 },
    ]);
  });
});

describe.each(MUSIC_TRACKS)('$title', ({ id, durationSec }) => {
  const path = `${import.meta.dirname}/../../assets/music/${id}.mp3`;

  it('decodes to exactly the length of its score, and meets itself in silence', () => {
    const decoded = execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 'f32le', '-ac', '1', '-'], {
      maxBuffer: 64 * 1024 * 1024,
    });
    expect((SCORES[id].beats * 60) / SCORES[id].beatsPerMinute).toBe(durationSec);
    expect(decoded.length / 4).toBe(durationSec * SAMPLE_RATE);
    expect(Math.abs(decoded.readFloatLE(0) - decoded.readFloatLE(decoded.length - 4))).toBeLessThan(0.01);
  });

  it('is as loud as the others and never clips', () => {
    const { lufs, peakDb } = measureLoudness(path);
    expect(Math.abs(lufs - TARGET_LUFS)).toBeLessThan(1);
    expect(peakDb).toBeLessThan(-1);
  });
});
