import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { makePhoto } from '../support/fixtures';
import { box } from './support/heic';
import { findLeaks } from './support/leaks';
import { CORNER_COLOURS, ffmpeg, ffprobe, firstFrame, largestDifference, readCorners } from './support/pictures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();
const PLACE = '+51.5007-000.1246/';
const HEVC = '-c:v libx265 -preset ultrafast -tag:v hvc1 -x265-params log-level=none';
const subtitles = () => bench.save(`1\n00:00:00,000 --> 00:00:00,400\nGPS ${PLACE}\n`, 'telemetry.srt');
const chapters = () =>
  bench.save(`;FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/10\nSTART=0\nEND=4\ntitle=${PLACE}\n`, 'chapters.txt');

/** Overwrites the start of the banner that the encoder put in its user data, so that no size changes. */
function withPlaceInBanner(file, banner) {
  const bytes = fs.readFileSync(file);
  bytes.write(PLACE, bytes.indexOf(banner));
  return bench.save(bytes);
}

describe('a location does not survive', () => {
  const hidingPlaces = {
    "Android's tag": () => bench.clip('a.mov', `-metadata location=${PLACE}`),
    "Apple's keys": () =>
      bench.clip('a.mov', `-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=${PLACE}`),
    "3GPP's box": () => bench.clip('a.3gp', `-s 176x144 -c:a aac -metadata location=${PLACE}`),
    "a track's name": () => bench.clip('a.mp4', `-metadata:s:v handler_name=${PLACE}`),
    subtitles: () => bench.clip('a.mp4', `-i ${subtitles()} -c:s mov_text`),
    chapters: () => bench.clip('a.mp4', `-i ${chapters()} -map_chapters 2`),
    'a timecode track': () => bench.clip('a.mov', `-timecode 01:00:00:00 -metadata:s:v reel_name=${PLACE}`),
    'a second video track': () => bench.clip('a.mp4', `-map 0 -map 0 -map 1 -metadata:s:v:1 handler_name=${PLACE}`),
    'a box after the movie': async () =>
      bench.save(Buffer.concat([fs.readFileSync(await bench.clip('a.mp4')), box('uuid', Buffer.alloc(16), PLACE)])),
    'an H.264 SEI message': async () => withPlaceInBanner(await bench.clip('a.mp4'), 'x264 - core'),
    "an SEI message in HEVC's set-up": async () => withPlaceInBanner(await bench.clip('a.mp4', HEVC), 'x265 (build'),
    'an SEI message among HEVC frames': async () =>
      withPlaceInBanner(await bench.clip('a.mp4', `${HEVC}:repeat-headers=1 -tag:v hev1`), 'x265 (build'),
    "the EXIF of Motion JPEG's frames": async () => {
      const file = bench.save('', 'a.mov');
      ffmpeg(['-f', 'mjpeg', '-i', bench.tagged(await makePhoto(), 'jpg', `-Comment=${PLACE}`), '-c', 'copy', file]);
      return file;
    },
    'a WebM tag and subtitles': () =>
      bench.clip('a.webm', `-i ${subtitles()} -c:v libvpx -c:a libopus -metadata LOCATION=${PLACE}`),
  };

  it.each(Object.keys(hidingPlaces))('in %s', async (place) => {
    const file = await hidingPlaces[place]();
    const [before, ...after] = await findLeaks([file, ...(await bench.cleanFully(file)).copies]);
    expect(before.join()).toMatch(/coordinates|LocationInformation/);
    expect(after).toEqual([[], [], []]);
  });
});

describe('the copies', () => {
  it.each([
    ['H.264', 'a.mov', '', 'h264', true],
    ['10-bit H.264', 'a.mp4', '-pix_fmt yuv420p10le', 'h264', false],
    ['fragmented H.264', 'a.mp4', '-movflags frag_keyframe+empty_moov', 'h264', true],
    ['H.264 with uncompressed sound', 'a.mov', '-c:a pcm_s16le', 'h264', true],
    ['H.264 in WebM', 'a.mkv', '-c:a libopus', 'h264', true],
    ['HEVC', 'a.mp4', HEVC, 'hevc', false],
    ['VP9', 'a.webm', '-c:v libvpx-vp9 -deadline realtime -c:a libopus', 'vp9', false],
    ['Motion JPEG', 'a.mov', '-c:v mjpeg -q:v 2 -pix_fmt yuvj420p', 'h264', true],
  ])('of %s are MP4, in the same colours', async (_, name, options, codec, fullPlays) => {
    const media = await bench.cleanFully(await bench.clip(name, options));
    const codecs = (file) => ffprobe(file.path).streams.map((stream) => stream.codec_name);
    expect(media).toMatchObject({
      kind: 'clip',
      width: 320,
      height: 240,
      fullPlays,
      full: { contentType: 'video/mp4' },
    });
    expect([codecs(media.full), codecs(media.display)]).toEqual([
      [codec, 'aac'],
      ['h264', 'aac'],
    ]);
    for (const picture of [firstFrame(media.full.path), firstFrame(media.display.path), media.thumb.path]) {
      expect(largestDifference(await readCorners(picture), CORNER_COLOURS)).toBeLessThan(8);
    }
  });

  it('of a sideways silent clip are upright, and the display copy is 720p and starts fast', async () => {
    const source = await bench.clip('a.mp4', '-an -vf scale=out_color_matrix=bt709 -colorspace bt709', {
      width: 1920,
      height: 1080,
      seconds: 0.2,
    });
    const bytes = fs.readFileSync(source);
    // The track's matrix for a quarter turn clockwise, as a phone held upright writes it.
    const matrixAt = bytes.lastIndexOf('tkhd') + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => bytes.writeInt32BE(value, matrixAt + index * 4));

    const media = await bench.cleanFully(bench.save(bytes));
    expect(media).toMatchObject({ width: 1080, height: 1920 });
    expect(ffprobe(media.display.path).streams).toMatchObject([{ width: 720, height: 1280 }]);
    const display = fs.readFileSync(media.display.path);
    expect(display.indexOf('moov')).toBeLessThan(display.indexOf('mdat'));
    const turned = [2, 0, 3, 1].map((corner) => CORNER_COLOURS[corner]);
    for (const picture of [firstFrame(media.full.path), firstFrame(media.display.path), media.thumb.path]) {
      expect(largestDifference(await readCorners(picture), turned)).toBeLessThan(8);
    }
  });

  it('of a clip with odd sides or wide pixels keep its shape', async () => {
    const odd = await bench.cleanFully(await bench.clip('a.webm', '-c:v libvpx -an', { width: 321, height: 241 }));
    expect(odd.width / odd.height).toBeCloseTo(321 / 241, 1);
    const wide = await bench.cleanFully(await bench.clip('a.mp4', '-aspect 16:9'));
    expect(wide.width).toBe(427);
    expect(ffprobe(wide.display.path).streams[0]).toMatchObject({ width: 428, height: 240 });
  });

  it('of a noisy clip hold the display copy near 2.5 Mbit/s', async () => {
    const noisy = await bench.clip('a.mp4', '-vf noise=alls=60:allf=t -preset ultrafast -crf 28', {
      width: 640,
      height: 360,
      seconds: 5,
    });
    const { full, display } = await bench.cleanFully(noisy);
    expect((full.bytes * 8) / 5).toBeGreaterThan(5e6);
    expect((display.bytes * 8) / 5).toBeLessThan(3e6);
  });

  it.each([['arib-std-b67'], ['smpte2084']])('of HDR (%s) are tone-mapped', async (transfer) => {
    const toHdr = `-vf zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203 -pix_fmt yuv420p10le`;
    const tags = `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;
    const source = await bench.clip('a.mp4', `${toHdr} ${tags} ${HEVC}`);
    const media = await bench.cleanFully(source);
    // A camera's HDR is brighter than this card, so hue and saturation are compared and not brightness.
    const balance = (corners) => corners.map((colour) => colour.map((level) => (255 * level) / Math.max(...colour)));
    const error = async (picture) => largestDifference(balance(await readCorners(picture)), balance(CORNER_COLOURS));
    expect(await error(firstFrame(source))).toBeGreaterThan(40);
    expect(await error(firstFrame(media.display.path))).toBeLessThan(12);
    expect(await error(media.thumb.path)).toBeLessThan(12);
  });
});

describe('length', () => {
  const small = (seconds) => ({ seconds, width: 64, height: 48, rate: 5 });
  const LIVE_WEBM = '-c:v libvpx -an -live 1';

  it('may be a little over 30 s', async () => {
    expect((await bench.clean(await bench.clip('a.mp4', '-an', small(30.4)))).durationSec).toBeCloseTo(30.4, 1);
  });

  it('is measured where a WebM states none', async () => {
    const file = await bench.clip('a.webm', LIVE_WEBM, small(3));
    expect(ffprobe(file).format.duration).toBeUndefined();
    expect((await bench.clean(file)).durationSec).toBeCloseTo(3, 0);
  });

  it.each([
    ['a.mp4', '-an'],
    ['a.webm', LIVE_WEBM],
  ])('is refused past that in %s', async (name, options) => {
    await expect(bench.clean(await bench.clip(name, options, small(33)))).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('over 30 seconds'),
    });
  });
});

describe('capture time', () => {
  const CONTAINER = '-metadata creation_time=2031-01-01T12:00:00Z';
  it.each([
    [
      "is Apple's stamp before the container's",
      `${CONTAINER} -movflags use_metadata_tags -metadata com.apple.quicktime.creationdate=2026-04-26T10:30:00+0100`,
      { kind: 'instant', value: '2026-04-26T10:30:00+01:00' },
    ],
    ["is marked as the container's otherwise", CONTAINER, { kind: 'container', value: '2031-01-01T12:00:00' }],
    ['is null where the clock was never set', '-metadata creation_time=1970-01-02T00:00:00Z', null],
  ])('%s', async (_, options, clock) => {
    expect((await bench.clean(await bench.clip('a.mov', options))).capture).toEqual(clock);
  });
});
