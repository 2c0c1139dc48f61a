import { addAround, ease, filter, SAMPLE_RATE, silence, toSamples, type Stereo } from './signal';

/** Prime lengths, so that no two lines ring at the same pitch. */
const HALL_LINES = [1433, 1777, 2111, 2503, 2879, 3251, 3659, 4073];
const DIFFUSERS = [142, 211, 379, 557];
const ECHO_REPEATS = 4;
const PUMP_RECOVERY_SEC = 0.26;

function delayLine(length: number) {
  const samples = new Float32Array(length);
  let place = 0;
  return {
    read: () => samples[place] ?? 0,
    write(sample: number) {
      samples[place] = sample;
      place = (place + 1) % length;
    },
  };
}

/** Smears a click in time without colouring it. */
function allPass(length: number) {
  const line = delayLine(length);
  return (input: number) => {
    const delayed = line.read();
    const fed = input + 0.62 * delayed;
    line.write(fed);
    return delayed - 0.62 * fed;
  };
}

/** A hall from eight delay lines feeding one another. Its tail at the end of the loop is heard at the start. */
export function reverberate(dry: Float32Array, decaySec: number): Stereo {
  const wet = silence(dry.length);
  const stages = [filter('high', 240), filter('low', 6500), ...DIFFUSERS.map(allPass)];
  const lines = HALL_LINES.map((length, index) => ({
    ...delayLine(length),
    keep: 0.001 ** (length / SAMPLE_RATE / decaySec),
    sign: index & 2 ? -1 : 1,
    side: index % 2 === 0 ? wet[0] : wet[1],
    damped: 0,
  }));
  for (let index = -toSamples(2 * decaySec); index < dry.length; index++) {
    const input = stages.reduce((sample, stage) => stage(sample), dry.at(index) ?? 0);
    let sum = 0;
    for (const line of lines) {
      // Air takes the treble first.
      line.damped += 0.7 * (line.read() * line.keep - line.damped);
      sum += line.damped;
    }
    for (const line of lines) {
      line.write(input * line.sign + line.damped - (2 * sum) / lines.length);
      if (index >= 0) line.side[index] = (line.side[index] ?? 0) + line.damped * line.sign * 0.35;
    }
  }
  return wet;
}

/** Adds repeats that bounce from side to side, each duller than the last. */
export function addEchoes(stem: Stereo, delaySec: number, level: number): void {
  let repeat = stem[0].map((sample, index) => (sample + (stem[1][index] ?? 0)) / 2);
  for (let count = 1; count <= ECHO_REPEATS; count++) {
    repeat = repeat.map(filter('low', 3000));
    addAround(count % 2 ? stem[0] : stem[1], repeat, toSamples(delaySec * count), level * 0.55 ** (count - 1));
  }
}

/** Dips the level on each kick and lets it swell back, which keeps the low end clear. */
export function pump(stem: Stereo, kicksSec: number[], depth: number): void {
  for (const channel of stem) {
    for (const start of kicksSec.map(toSamples)) {
      for (let index = 0; index < toSamples(PUMP_RECOVERY_SEC); index++) {
        const time = index / SAMPLE_RATE;
        const dip = ease(time / 0.008) * (1 - ease(time / PUMP_RECOVERY_SEC));
        const place = (start + index) % channel.length;
        channel[place] = (channel[place] ?? 0) * (1 - depth * dip);
      }
    }
  }
}
