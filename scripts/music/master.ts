import { spawnSync } from 'node:child_process';
import { ease, fromDecibels, SAMPLE_RATE, toSamples, type Stereo } from './signal';

/** The usual loudness for phones, shared by all three tracks so that choosing another changes no volume. */
export const TARGET_LUFS = -16;
/** Peaks above the knee are rounded off below the ceiling, which leaves the encoder room to overshoot. */
const KNEE = fromDecibels(-7);
const CEILING = fromDecibels(-2);
/** Some players leave a short gap when they loop. Meeting it at zero avoids a click. */
const SEAM_SEC = 0.004;

const RAW_INPUT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2', '-i', 'pipe:0'];

/** Returns ffmpeg's log. */
function ffmpeg(args: string[], audio?: Stereo): string {
  const input = audio && new Float32Array(audio[0].length * 2).map((_, index) => audio[index % 2]?.[index >> 1] ?? 0);
  const { error, status, stderr } = spawnSync('ffmpeg', ['-hide_banner', '-y', ...args], { input, encoding: 'utf8' });
  if (error || status !== 0) throw new Error(`ffmpeg failed: ${error?.message ?? stderr}`);
  return stderr;
}

/** Loudness and true peak by EBU R 128, of a mix or of a file. */
export function measureLoudness(source: Stereo | string): { lufs: number; peakDb: number } {
  const meter = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];
  const log = typeof source === 'string' ? ffmpeg(['-i', source, ...meter]) : ffmpeg([...RAW_INPUT, ...meter], source);
  const summary = log.slice(log.lastIndexOf('Summary'));
  return { lufs: Number(/I:\s+(\S+)/.exec(summary)?.[1]), peakDb: Number(/Peak:\s+(\S+)/.exec(summary)?.[1]) };
}

function roundPeak(sample: number): number {
  const over = Math.abs(sample) - KNEE;
  return over <= 0 ? sample : Math.sign(sample) * (KNEE + (CEILING - KNEE) * Math.tanh(over / (CEILING - KNEE)));
}

export function master(mix: Stereo): Stereo {
  const gain = fromDecibels(TARGET_LUFS - measureLoudness(mix).lufs);
  const finish = (channel: Float32Array) =>
    channel.map((sample, index) => {
      const fromSeam = Math.min(index, channel.length - 1 - index);
      return roundPeak(sample * gain) * ease(fromSeam / toSamples(SEAM_SEC));
    });
  return [finish(mix[0]), finish(mix[1])];
}

/** A constant bit rate lets a scrubbed replay seek exactly, and the header tells players the encoder's padding. */
export function writeMp3(audio: Stereo, path: string, title: string): void {
  ffmpeg([...RAW_INPUT, '-c:a', 'libmp3lame', '-b:a', '96k', '-metadata', `title=${title}`, path], audio);
}
