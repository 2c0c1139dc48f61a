import { addEchoes, pump, reverberate } from './effects';
import type { Instrument } from './instruments';
import type { Note } from './notation';
import { addAround, fromDecibels, noiseSource, SAMPLE_RATE, silence, toSamples } from './signal';
import type { Random, Stereo } from './signal';

export interface Part {
  instrument: Instrument;
  notes: Note[];
  /** Its power in its loudest stretch, in decibels against the tune at 0. */
  levelDb: number;
  /** From -1, left, to 1. */
  pan?: number;
  /** Plays each note twice, once on each side. */
  wide?: boolean;
  /** These three run from 0 to 1. */
  reverb?: number;
  echo?: number;
  pump?: number;
}

export interface Score {
  beatsPerMinute: number;
  beats: number;
  hallSec: number;
  /** The strokes that `pump` follows. */
  pulse: Note[];
  parts: Part[];
}

const TUNE_DB = -26;
const LEVEL_WINDOW_SEC = 4;
const LATEST_SEC = 0.006;
const DOTTED_QUAVER = 0.75;

function perform(part: Part, beatSec: number, length: number, random: Random): Stereo {
  const stem = silence(length);
  for (const note of part.notes) {
    for (const pan of part.wide ? [-0.8, 0.8] : [part.pan ?? 0]) {
      // No player is exact: each note is a little late, and a little harder or softer.
      const start = toSamples(note.beat * beatSec + Math.abs(random()) * LATEST_SEC);
      const sound = part.instrument({
        hertz: 440 * 2 ** ((note.pitch - 69) / 12),
        seconds: note.beats * beatSec,
        force: note.force * (1 + 0.07 * random()),
        random,
      });
      const angle = ((pan + 1) * Math.PI) / 4;
      addAround(stem[0], sound, start, Math.cos(angle));
      addAround(stem[1], sound, start, Math.sin(angle));
    }
  }
  return stem;
}

function loudestLevel(stem: Stereo): number {
  const size = toSamples(LEVEL_WINDOW_SEC);
  const energies = Array.from({ length: Math.ceil(stem[0].length / size) }, (_, index) =>
    stem
      .map((channel) => channel.subarray(index * size, (index + 1) * size))
      .reduce((sum, window) => window.reduce((energy, sample) => energy + sample * sample, sum), 0),
  );
  return Math.sqrt(Math.max(...energies) / size / 2);
}

function addStereo(target: Stereo, source: Stereo, gain: number): void {
  addAround(target[0], source[0], 0, gain);
  addAround(target[1], source[1], 0, gain);
}

/** One turn of the loop. */
export function mixScore(score: Score): Stereo {
  const beatSec = 60 / score.beatsPerMinute;
  const length = Math.round(score.beats * beatSec * SAMPLE_RATE);
  const kicksSec = score.pulse.map((note) => note.beat * beatSec);
  const mix = silence(length);
  const toHall = new Float32Array(length);
  score.parts.forEach((part, index) => {
    const stem = perform(part, beatSec, length, noiseSource(index + 1));
    if (part.echo) addEchoes(stem, DOTTED_QUAVER * beatSec, part.echo);
    if (part.pump) pump(stem, kicksSec, part.pump);
    const gain = fromDecibels(TUNE_DB + part.levelDb) / loudestLevel(stem);
    addStereo(mix, stem, gain);
    for (const channel of stem) addAround(toHall, channel, 0, (gain * (part.reverb ?? 0)) / 2);
  });
  addStereo(mix, reverberate(toHall, score.hallSec), 1);
  return mix;
}
