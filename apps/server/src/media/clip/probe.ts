import { z } from 'zod';
import { refuse } from '../refusals';
import type { ClipFormat } from '../sniff';
import type { MediaJob } from '../types';
import { inputArguments, runTool } from './ffmpeg';

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  profile: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  color_primaries: z.string().optional(),
  channels: z.int().default(0),
  duration: z.coerce.number().default(0),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type Stream = z.infer<typeof streamSchema>;

const TIME_TAGS = ['com.apple.quicktime.creationdate', 'date', 'creation_time'] as const;

const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    duration: z.coerce.number().optional(),
    tags: z.record(z.string(), z.string()).default({}),
  }),
});

/** Only these are asked for, so coordinates never reach the server's memory as values. */
const ENTRIES = [
  `stream=${Object.keys(streamSchema.shape).join(',')}`,
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
  'format=duration',
  `format_tags=${TIME_TAGS.join(',')}`,
].join(':');

const SOUND_CODECS = /^(aac|mp3|opus|vorbis|amr_[nw]b|e?ac3|alac|flac|pcm_.+)$/;
const TIME_LIMIT_SECONDS = 30;

export interface ProbedClip {
  video: Stream;
  audio: Stream | undefined;
  /** As it is shown: upright, in square pixels. */
  width: number;
  height: number;
  /** As the header states it. A browser's recording states none. */
  statedSeconds: number | undefined;
  times: Partial<Record<(typeof TIME_TAGS)[number], string>>;
}

export async function probeClip({ path, signal }: MediaJob, format: ClipFormat): Promise<ProbedClip> {
  const request = ['-of', 'json', '-show_entries', ENTRIES, ...inputArguments(path, format)];
  const output = await runTool('ffprobe', request, { signal, timeLimitSec: TIME_LIMIT_SECONDS });
  const report = reportSchema.parse(JSON.parse(output));

  // A motion photo's second video track is a few stills, so the main one is the longest.
  const [video] = report.streams
    .filter((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic)
    .sort((a, b) => b.duration - a.duration);
  if (!video) throw refuse.noVideo();

  return {
    video,
    audio: report.streams.find((stream) => stream.codec_type === 'audio' && SOUND_CODECS.test(stream.codec_name)),
    ...shownSize(video),
    statedSeconds: report.format.duration,
    times: report.format.tags,
  };
}

function shownSize(video: Stream): { width: number; height: number } {
  const [across = 1, down = 1] = video.sample_aspect_ratio.split(':').map(Number);
  const width = Math.round(video.width * (across / down || 1));
  const isSideways = video.side_data_list.some(({ rotation = 0 }) => Math.abs(Math.round(rotation)) % 180 === 90);
  return isSideways ? { width: video.height, height: width } : { width, height: video.height };
}

/** How long a clip's packets really run, looking no further than `maxSeconds`. */
export async function measureSeconds({ path, signal }: MediaJob, format: ClipFormat, maxSeconds: number) {
  const request = ['-of', 'csv=p=0', '-show_entries', 'packet=pts_time,duration_time', '-read_intervals'];
  const output = await runTool('ffprobe', [...request, `%+${maxSeconds}`, ...inputArguments(path, format)], {
    signal,
    timeLimitSec: TIME_LIMIT_SECONDS,
  });
  let first = Infinity;
  let last = -Infinity;
  for (const line of output.split('\n')) {
    const [start = NaN, length] = line.split(',').map(parseFloat);
    if (Number.isNaN(start)) continue;
    first = Math.min(first, start);
    last = Math.max(last, start + (length || 0));
  }
  return Math.max(0, last - first);
}
