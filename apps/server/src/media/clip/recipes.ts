// The ffmpeg arguments for each copy of a clip.
import { COPIED_CODECS } from './codecs';
import { fileArgument } from './ffmpeg';
import type { ProbedClip, Stream } from './probe';

interface Bounds {
  long: number;
  short: number;
}

const FULL_SIZE: Bounds = { long: Infinity, short: Infinity };
const DISPLAY_SIZE: Bounds = { long: 1280, short: 720 };
const POSTER_SIZE: Bounds = { long: 640, short: 640 };

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
/** Phones expose HDR brightly, so 400 nits stands for white. Mid-tones stay linear, and highlights roll off to 1,000. */
const TONE_MAP = [
  'zscale=transfer=linear:npl=400:primaries=bt709,format=gbrpf32le',
  'tonemap=mobius:param=0.4:peak=2.5:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
].join(',');

const BT709 = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'];
/** Keeps even the encoder's name out of the file. */
const ANONYMOUS = ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact', '-flags', '+bitexact'];

const isHdr = (video: Stream) => HDR_TRANSFERS.includes(video.color_transfer ?? '');
const copiedCodec = (name: string) => COPIED_CODECS.find((codec) => codec.name === name);

/** H.264 needs even sides. */
function fitSize({ width, height }: ProbedClip, bounds: Bounds) {
  const scale = Math.min(1, bounds.long / Math.max(width, height), bounds.short / Math.min(width, height));
  const even = (side: number) => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

/** Scales an upright picture and brings it to ordinary colour in the given matrix and range. */
function pictureFilter(clip: ProbedClip, bounds: Bounds, colour: string): string {
  const { video } = clip;
  const { width, height } = fitSize(clip, bounds);
  const scale = `scale=${width}:${height}`;
  if (isHdr(video)) return `${scale},${TONE_MAP},format=yuv420p,scale=in_color_matrix=bt709:${colour},setsar=1`;
  // Players take an untagged HD picture for BT.709, where ffmpeg would take it for BT.601.
  const isUntaggedHd = !video.color_space && Math.min(video.width, video.height) >= 720;
  return `${scale}:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}:${colour},setsar=1`;
}

function keepOnlyPicture(codecName: string): string[] {
  const units = copiedCodec(codecName)?.units;
  return units ? ['-bsf:v', `filter_units=pass_types=${units.kept.join('|')}`] : [];
}

function encodeVideo(clip: ProbedClip, bounds: Bounds, quality: string[]): string[] {
  const filter = pictureFilter(clip, bounds, 'out_color_matrix=bt709:out_range=tv');
  const encoder = ['-c:v', 'libx264', '-pix_fmt', 'yuv420p', ...BT709, ...quality];
  return ['-vf', filter, ...encoder, ...keepOnlyPicture('h264')];
}

function encodeAudio(bitRate: string): string[] {
  return ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', bitRate, '-ac', '2', '-ar', '48000'];
}

function movie({ video, audio }: ProbedClip, codecs: string[], outPath: string): string[] {
  const tracks = [video, audio].flatMap((stream) => (stream ? ['-map', `0:${stream.index}`] : []));
  return [...tracks, ...codecs, ...ANONYMOUS, '-movflags', '+faststart', '-f', 'mp4', fileArgument(outPath)];
}

/** The full-size copy: the camera's own frames where their codec can be checked, else H.264 at high quality. */
export function fullRecipe(clip: ProbedClip, outPath: string) {
  const { video, audio } = clip;
  const codec = copiedCodec(video.codec_name);
  const picture = codec
    ? ['-c:v', 'copy', '-tag:v', codec.tag, ...keepOnlyPicture(codec.name)]
    : encodeVideo(clip, FULL_SIZE, ['-preset', 'superfast', '-crf', '18', '-maxrate', '25M', '-bufsize', '25M']);
  const timing = codec ? [] : ['-fpsmax', '60'];
  const sound = audio?.codec_name === 'aac' ? ['-c:a', 'copy'] : encodeAudio('192k');
  const isPlainH264 = video.codec_name === 'h264' && /^yuvj?420p$/.test(video.pix_fmt ?? '') && !isHdr(video);
  return {
    arguments: movie(clip, [...picture, ...timing, ...sound], outPath),
    size: codec ? { width: clip.width, height: clip.height } : fitSize(clip, FULL_SIZE),
    isCopy: codec !== undefined,
    plays: !codec || isPlainH264,
  };
}

export function displayRecipe(clip: ProbedClip, outPath: string): string[] {
  const quality = ['-preset', 'veryfast', '-crf', '23', '-maxrate', '2300k', '-bufsize', '2300k', '-g', '60'];
  const { audio } = clip;
  const isPlainAac = audio?.codec_name === 'aac' && audio.profile === 'LC' && audio.channels <= 2;
  const sound = isPlainAac ? ['-c:a', 'copy'] : encodeAudio('128k');
  return movie(clip, [...encodeVideo(clip, DISPLAY_SIZE, quality), '-fpsmax', '30', ...sound], outPath);
}

/** The first frame as a JPEG, which by its standard is BT.601 in full range. */
export function posterRecipe(clip: ProbedClip, outPath: string): string[] {
  const filter = `${pictureFilter(clip, POSTER_SIZE, 'out_color_matrix=bt601:out_range=pc')},setsar=0,sidedata=delete`;
  const encoder = ['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p', '-q:v', '4', '-threads', '1'];
  const frame = ['-map', `0:${clip.video.index}`, '-frames:v', '1', '-vf', filter];
  return [...frame, ...encoder, ...ANONYMOUS, '-f', 'mjpeg', fileArgument(outPath)];
}
