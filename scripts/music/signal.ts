export const SAMPLE_RATE = 44_100;
export const TURN = 2 * Math.PI;

export type Stereo = [left: Float32Array, right: Float32Array];
export type Random = () => number;

export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
export const fromDecibels = (decibels: number) => 10 ** (decibels / 20);

export function silence(length: number): Stereo {
  return [new Float32Array(length), new Float32Array(length)];
}

/** Xorshift, from -1 to 1. The same seed gives the same performance. */
export function noiseSource(seed: number): Random {
  let state = seed * 2_654_435_761;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
}

export function synthesise(seconds: number, sampleAt: (time: number) => number): Float32Array {
  return new Float32Array(toSamples(seconds)).map((_, index) => sampleAt(index / SAMPLE_RATE));
}

/** Adds `sound` to `loop`. What runs past the end comes round to the start, which is what makes the loop seamless. */
export function addAround(loop: Float32Array, sound: Float32Array, start: number, gain: number): void {
  for (let index = 0; index < sound.length; index++) {
    const place = (start + index) % loop.length;
    loop[place] = (loop[place] ?? 0) + (sound[index] ?? 0) * gain;
  }
}

/** A 12 dB an octave state-variable filter, taking one sample at a time. */
export function filter(pass: 'low' | 'band' | 'high', hertz: number, resonance = Math.SQRT1_2) {
  const tuning = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  const damping = 1 / resonance;
  let bandState = 0;
  let lowState = 0;
  return (input: number): number => {
    const high = (input - (damping + tuning) * bandState - lowState) / (1 + tuning * (damping + tuning));
    const band = tuning * high + bandState;
    const low = tuning * band + lowState;
    bandState = tuning * high + band;
    lowState = tuning * band + low;
    if (pass === 'band') return band;
    return pass === 'low' ? low : high;
  };
}

/** Rises from 0 to 1 with no corner, since a corner is heard as a click. */
export function ease(progress: number): number {
  return progress >= 1 ? 1 : 0.5 - 0.5 * Math.cos(Math.PI * Math.max(0, progress));
}
