import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { LAUNCH_OPTIONS } from '../../../../e2e/support/chromium';
import { findSamples } from '../../../../test/samples';
import { findByteLeaks, findLeaks, findTagLeaks } from './support/leaks';
import { ffprobe, firstFrame, meanDifference } from './support/pictures';
import { createWorkbench } from './support/workbench';

const folder = findSamples('media');
const samples = folder ? JSON.parse(fs.readFileSync(path.join(folder, 'manifest.json'), 'utf8')) : [];
const original = (name) => path.join(folder, name);
const bench = createWorkbench();

/** Files whose time has no offset beside it, and the one that their GPS time stamp implies. */
const IMPLIED_OFFSETS = {
  'iphone7-gps-no-offset.heic': '-05:00',
  'pixel1-gps-small.jpg': '+02:00',
  'iptc-xmp-city-gps.jpg': '-06:00',
  'iphoneX-gps-rot90.webp': '-07:00',
};

function expectedClock({ name, captureTime }) {
  if (!captureTime) return null;
  const wall = captureTime.value.slice(0, 19).replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  const offset = captureTime.offset ?? IMPLIED_OFFSETS[name];
  if (offset) return { kind: 'instant', value: wall + offset };
  return { kind: captureTime.tag === 'QuickTime:CreateDate' ? 'container' : 'wall', value: wall };
}

const miniature = (image) =>
  image.resize(48, 48, { fit: 'fill', fastShrinkOnLoad: false }).flatten({ background: 'white' }).raw().toBuffer();

async function meanSaturation(picture) {
  const pixels = await miniature(sharp(picture));
  let sum = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    sum += Math.max(...pixels.subarray(at, at + 3)) - Math.min(...pixels.subarray(at, at + 3));
  }
  return sum / (pixels.length / 3);
}

describe.skipIf(!folder)('real photos and clips', () => {
  const cleaned = {};
  const leaks = {};

  beforeAll(async () => {
    await Promise.all(samples.map(async ({ name }) => (cleaned[name] = await bench.cleanFully(original(name)))));
    const found = await findLeaks(samples.flatMap(({ name }) => cleaned[name].copies));
    for (const { name } of samples) leaks[name] = found.splice(0, 3).flat();
  }, 600_000);

  it('the check finds every hiding place that the manifest lists in the originals', async () => {
    const located = samples.filter((sample) => sample.locationIn.length > 0);
    const tagLeaks = await findTagLeaks(located.map(({ name }) => original(name)));
    const inBytes = {
      'bytes:coordinate-text': /coordinates/,
      'bytes:MCC_Data': /country code/,
      'bytes:nested-JPEG-GPS': /second JPEG/,
    };
    expect(located.length).toBeGreaterThan(30);
    for (const [index, { name, locationIn }] of located.entries()) {
      for (const place of locationIn) {
        if (inBytes[place]) expect(findByteLeaks(original(name)).join(), name).toMatch(inBytes[place]);
        else expect(tagLeaks[index], name).toContain(place);
      }
    }
  });

  it.each(samples)('$name is clean, and keeps its size and capture time', async (sample) => {
    const media = cleaned[sample.name];
    const size = { width: sample.uprightWidth, height: sample.uprightHeight };
    expect(leaks[sample.name]).toEqual([]);
    expect(media).toMatchObject({ kind: sample.kind, ...size, capture: expectedClock(sample) });
    expect(await sharp(media.kind === 'clip' ? firstFrame(media.full.path) : media.full.path).metadata()).toMatchObject(
      size,
    );
    expect(Math.abs(media.durationSec - sample.durationSec)).toBeLessThan(0.1);
  });

  it.each(samples.filter(({ kind }) => kind === 'photo'))(
    '$name looks as it should in every copy',
    async ({ name }) => {
      let reference = sharp(original(name)).autoOrient();
      const { compression, icc } = await reference.metadata();
      if (compression === 'hevc') {
        const { data, width, height } = await decodeHeic({ buffer: fs.readFileSync(original(name)) });
        const stored = await sharp(data, { raw: { width, height, channels: 4 } })
          .resize(480)
          .jpeg({ quality: 100 })
          .toBuffer();
        reference = sharp(
          icc ? fs.readFileSync(bench.tagged(stored, 'jpg', `-ICC_Profile<=${bench.save(icc)}`)) : stored,
        );
      }
      const expected = await miniature(reference);
      const tolerance = name === 'tiny-alpha.gif' ? 6 : 2.5;
      for (const copy of cleaned[name].copies) {
        expect(meanDifference(await miniature(sharp(copy)), expected)).toBeLessThan(tolerance);
      }
    },
  );

  it.each(samples.filter(({ kind }) => kind === 'clip'))('$name has an upright H.264 display copy', async (sample) => {
    const { display, thumb } = cleaned[sample.name];
    const [video] = ffprobe(display.path).streams;
    expect(video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709' });
    expect(Math.min(video.width, video.height)).toBeLessThanOrEqual(720);
    expect(video.width / video.height).toBeCloseTo(sample.uprightWidth / sample.uprightHeight, 1);

    // ffmpeg's plain decode is upright but not tone-mapped, so only the layout of light and dark is compared.
    const layout = async (picture) =>
      sharp(await miniature(sharp(picture)), { raw: { width: 48, height: 48, channels: 3 } })
        .greyscale()
        .normalise()
        .raw()
        .toBuffer();
    const expected = await layout(firstFrame(original(sample.name)));
    expect(meanDifference(await layout(firstFrame(display.path)), expected)).toBeLessThan(14);
    expect(meanDifference(await layout(thumb.path), expected)).toBeLessThan(14);
  });

  it('every display clip plays in Chromium', async ({ onTestFinished }) => {
    const browser = await chromium.launch(LAUNCH_OPTIONS);
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    await page.goto(pathToFileURL(bench.save('<video muted loop></video>', 'player.html')).href);
    for (const { name, uprightWidth, uprightHeight } of samples.filter(({ kind }) => kind === 'clip')) {
      const { width, height } = await page.locator('video').evaluate(async (video, source) => {
        video.src = source;
        await video.play();
        await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
        return { width: video.videoWidth, height: video.videoHeight };
      }, pathToFileURL(cleaned[name].display.path).href);
      expect(width, name).toBeGreaterThan(0);
      expect(width / height, name).toBeCloseTo(uprightWidth / uprightHeight, 1);
    }
  });

  it('an HDR colour chart is not washed out', async () => {
    const name = 'android14-hlg-colourchart.mp4';
    const unmapped = await meanSaturation(firstFrame(original(name)));
    expect(await meanSaturation(firstFrame(cleaned[name].display.path))).toBeGreaterThan(unmapped * 1.4);
    expect(await meanSaturation(cleaned[name].thumb.path)).toBeGreaterThan(unmapped * 1.4);
  });
});
