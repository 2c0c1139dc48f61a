import { ease, filter, SAMPLE_RATE, synthesise, toSamples, TURN, type Random } from './signal';

export interface Stroke {
  hertz: number;
  /** How long the key is held. The sound may ring on after it. */
  seconds: number;
  force: number;
  random: Random;
}

export type Instrument = (stroke: Stroke) => Float32Array;

/** One sine wave in a note, as a multiple of its pitch, dying away by itself. */
interface Overtone {
  ratio: number;
  level: number;
  decaySec: number;
}

const HIGHEST_HERTZ = 12_000;

function series(count: number, overtone: (harmonic: number) => Overtone): Overtone[] {
  return Array.from({ length: count }, (_, index) => overtone(index + 1));
}

function shape(sound: Float32Array, attackSec: number, releaseSec: number): Float32Array {
  const [attack, release] = [toSamples(attackSec), toSamples(releaseSec)];
  return sound.map((sample, index) => sample * ease(index / attack) * ease((sound.length - index) / release));
}

/** Anything struck or plucked: a sum of overtones, the high ones fading first. */
function struck(attackSec: number, releaseSec: number, overtonesOf: (stroke: Stroke) => Overtone[]): Instrument {
  return (stroke) => {
    const sound = new Float32Array(toSamples(stroke.seconds + releaseSec));
    for (const { ratio, level, decaySec } of overtonesOf(stroke)) {
      if (stroke.hertz * ratio > HIGHEST_HERTZ) continue;
      // A decaying sine follows from its last two samples, far faster than calling sin and exp for each.
      const angle = (TURN * stroke.hertz * ratio) / SAMPLE_RATE;
      const decay = Math.exp(-1 / (decaySec * SAMPLE_RATE));
      const [pull, drag] = [2 * decay * Math.cos(angle), decay * decay];
      let previous = 0;
      let current = level * stroke.force * Math.sin(angle);
      for (let index = 1; index < sound.length; index++) {
        sound[index] = (sound[index] ?? 0) + current;
        const next = pull * current - drag * previous;
        previous = current;
        current = next;
      }
    }
    return shape(sound, attackSec, releaseSec);
  };
}

/** Stiff strings run slightly sharp, and a second string a shade out of tune rings on after the first. */
export const feltPiano = struck(0.004, 0.45, ({ hertz, force }) =>
  series(12, (harmonic) => ({
    ratio: harmonic * Math.sqrt(1 + 0.0002 * harmonic ** 2),
    level: Math.exp((-(harmonic - 1) * hertz) / (3200 * force)) / harmonic ** 1.15,
    decaySec: (0.75 * (260 / hertz) ** 0.4) / harmonic ** 0.6,
  })).flatMap((prompt) => [
    prompt,
    { ratio: prompt.ratio * 1.0007, level: prompt.level * 0.4, decaySec: prompt.decaySec * 3.5 },
  ]),
);

export const electricPiano = struck(0.004, 0.14, ({ force }) => [
  { ratio: 1, level: 1, decaySec: 1.3 },
  { ratio: 2, level: 0.5 * force, decaySec: 0.7 },
  { ratio: 3, level: 0.25 * force, decaySec: 0.4 },
  { ratio: 4, level: 0.12 * force, decaySec: 0.25 },
  { ratio: 7, level: 0.07 * force, decaySec: 0.08 },
]);

export const marimba = struck(0.002, 0.5, ({ force }) => [
  { ratio: 1, level: 1, decaySec: 0.34 },
  { ratio: 2, level: 0.12, decaySec: 0.2 },
  { ratio: 4, level: 0.36 * force, decaySec: 0.07 },
  { ratio: 9.9, level: 0.09 * force, decaySec: 0.018 },
]);

export const celesta = struck(0.002, 1.2, () => [
  { ratio: 1, level: 1, decaySec: 0.8 },
  { ratio: 2, level: 0.2, decaySec: 0.4 },
  { ratio: 4.02, level: 0.1, decaySec: 0.12 },
]);

/** A string plucked a fifth of the way along, which thins every fifth harmonic. */
export const pluck = struck(0.002, 0.22, () =>
  series(16, (harmonic) => ({
    ratio: harmonic,
    level: Math.sin(harmonic * Math.PI * 0.19) / harmonic ** 1.35,
    decaySec: 0.4 / harmonic ** 0.85,
  })),
);

/** Its upper harmonics let a phone's speaker suggest a note that it cannot play. */
export const roundBass = struck(0.008, 0.07, () =>
  series(8, (harmonic) => ({ ratio: harmonic, level: 1 / harmonic ** 1.25, decaySec: 1.8 / harmonic ** 0.8 })),
);

/** A sawtooth with its jump rounded over one sample, so that it does not alias. */
function sawtooth(phase: number, step: number): number {
  if (phase < step) return 2 * phase - 1 + (phase / step - 1) ** 2;
  if (phase > 1 - step) return 2 * phase - 1 - ((phase - 1) / step + 1) ** 2;
  return 2 * phase - 1;
}

/** Three sawtooths a few cents apart, filtered until only warmth is left. */
function bowed(attackSec: number, releaseSec: number, cutoffHertz: number): Instrument {
  return ({ hertz, seconds, force, random }) => {
    const voices = [-7, 0, 6].map((cents) => ({
      hertz: hertz * 2 ** ((cents + random()) / 1200),
      phase: Math.abs(random()),
    }));
    const soften = filter('low', cutoffHertz * force, 0.6);
    const sound = synthesise(seconds + releaseSec, (time) => {
      let sum = 0;
      for (const voice of voices) sum += sawtooth((voice.phase + voice.hertz * time) % 1, voice.hertz / SAMPLE_RATE);
      return soften(sum) * force;
    });
    return shape(sound, attackSec, releaseSec);
  };
}

export const warmPad = bowed(0.4, 0.5, 1300);
export const brightStrings = bowed(0.05, 0.25, 2600);

/** A sine that falls quickly in pitch. */
export const kick: Instrument = ({ force }) => {
  const sound = synthesise(0.3, (time) => {
    const turns = 52 * time + 130 * 0.022 * (1 - Math.exp(-time / 0.022));
    return Math.tanh(1.5 * Math.sin(TURN * turns) * Math.exp(-time / 0.075)) * force;
  });
  return shape(sound, 0.001, 0.08);
};

/** Filtered noise that dies away. Several `burstsSec` make the stutter of a hand clap. */
function hiss(hertz: number, attackSec: number, decaySec: number, burstsSec = [0]): Instrument {
  return ({ force, random }) => {
    const colour = filter('band', hertz, 1.1);
    const soften = filter('low', HIGHEST_HERTZ);
    const sound = synthesise(attackSec + decaySec * 7, (time) => {
      const burst = burstsSec.findLastIndex((start) => time >= start);
      const decay = burst === burstsSec.length - 1 ? decaySec : 0.005;
      return soften(colour(random())) * Math.exp(-(time - (burstsSec[burst] ?? 0)) / decay) * force;
    });
    return shape(sound, attackSec, decaySec);
  };
}

export const clap = hiss(1400, 0.001, 0.045, [0, 0.009, 0.019]);
export const shaker = hiss(6200, 0.014, 0.026);
export const hiHat = hiss(8500, 0.001, 0.04);
export const cymbal = hiss(6800, 0.004, 0.55);
