import fs from 'node:fs';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { isSamePicture } from '../../src/media';
import { makePhoto } from '../support/fixtures';
import { heifProperty, makeHeic } from './support/heic';
import { findLeaks } from './support/leaks';
import { CORNER_COLOURS, ffmpeg, largestDifference, meanDifference, readCorners, testCard } from './support/pictures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();
const GPS = ['-GPSLatitude=51.5007', '-GPSLatitudeRef=N', '-GPSLongitude=0.1246', '-GPSLongitudeRef=W'];
const CARD_SIZE = { width: 320, height: 240 };
const card = (format) => testCard().toFormat(format).toBuffer();
const followedBy = async (extra) => bench.save(Buffer.concat([await card('jpeg'), extra]));
const animation = () => ffmpeg(['-f', 'lavfi', '-i', 'testsrc=s=64x48:r=5:d=0.6', '-f', 'gif', '-']);

async function expectCard(media) {
  expect(media).toMatchObject(CARD_SIZE);
  for (const copy of media.copies) {
    expect(largestDifference(await readCorners(copy), CORNER_COLOURS)).toBeLessThanOrEqual(6);
  }
}

describe('a location does not survive', () => {
  const hidingPlaces = {
    'JPEG EXIF': async () => bench.tagged(await card('jpeg'), 'jpg', ...GPS),
    XMP: async () => bench.tagged(await card('jpeg'), 'jpg', '-XMP:GPSLatitude=51.5007'),
    IPTC: async () => bench.tagged(await card('jpeg'), 'jpg', '-IPTC:City=London'),
    'a JPEG comment': async () => bench.tagged(await card('jpeg'), 'jpg', '-Comment=51.5007, -0.1246'),
    'the embedded thumbnail': async () =>
      bench.tagged(await card('jpeg'), 'jpg', `-ThumbnailImage<=${bench.save(await makePhoto())}`),
    'an appended picture': async () => followedBy(await makePhoto()),
    "a motion photo's video": async () =>
      followedBy(fs.readFileSync(await bench.clip('motion.mp4', '-metadata location=+51.5007-000.1246/'))),
    "a maker's trailer": () => followedBy(Buffer.from('MCC_Data234')),
    'PNG EXIF and text': async () => bench.tagged(await card('png'), 'png', ...GPS, '-PNG:Comment=Home'),
    'WebP EXIF': async () => bench.tagged(await card('webp'), 'webp', ...GPS),
    'AVIF EXIF': async () => bench.tagged(await card('avif'), 'avif', ...GPS),
    "an animated GIF's XMP": async () => bench.tagged(animation(), 'gif', '-XMP:GPSLatitude=51.5007'),
    'HEIC EXIF': async () =>
      bench.save(makeHeic(await card('png'), { ...CARD_SIZE, exif: (await sharp(await makePhoto()).metadata()).exif })),
  };

  it.each(Object.keys(hidingPlaces))('in %s', async (place) => {
    const file = await hidingPlaces[place]();
    const [before, ...after] = await findLeaks([file, ...(await bench.cleanFully(file)).copies]);
    expect(before.join()).toMatch(/GPS|IPTC|coordinates|second JPEG|embedded movie|country code/);
    expect(after).toEqual([[], [], []]);
  });
});

describe('photos come out upright', () => {
  const storedAs = [
    [2, (image) => image.flop()],
    [3, (image) => image.rotate(180)],
    [4, (image) => image.flip()],
    [5, (image) => image.flop().rotate(270)],
    [6, (image) => image.rotate(270)],
    [7, (image) => image.flop().rotate(90)],
    [8, (image) => image.rotate(90)],
  ];
  it.each(storedAs)('from EXIF orientation %i', async (orientation, store) => {
    const stored = await store(sharp(await card('png')))
      .withMetadata({ orientation })
      .jpeg({ quality: 95 })
      .toBuffer();
    await expectCard(await bench.cleanFully(bench.save(stored)));
  });

  const { turnLeft, mirror, centreCrop } = heifProperty;
  it.each([
    ['as stored', []],
    ['turned left', [turnLeft(1)]],
    ['upside down', [turnLeft(2)]],
    ['turned right', [turnLeft(3)]],
    ['mirrored', [mirror(1)]],
    ['flipped', [mirror(0)]],
    ['turned and mirrored', [turnLeft(1), mirror(0)]],
    ['turned and flipped', [turnLeft(3), mirror(0)]],
    ['cropped and turned', [centreCrop(200, 120), turnLeft(3)]],
  ])('from a HEIC grid %s, matching a whole decode', async (_, properties) => {
    const picture = await sharp(await makePhoto({ width: 330, height: 150 }))
      .png()
      .toBuffer();
    const buffer = makeHeic(picture, { width: 330, height: 150, properties });
    const { data, width, height } = await decodeHeic({ buffer });
    const media = await bench.clean(bench.save(buffer));
    expect(media).toMatchObject({ width, height });
    expect(meanDifference(await sharp(media.full.path).ensureAlpha().raw().toBuffer(), data)).toBeLessThan(1.5);
  });
});

describe('colour becomes sRGB', () => {
  const inP3 = async () => {
    const tagged = await testCard().withIccProfile('p3').png().toBuffer();
    const stored = await sharp(tagged, { ignoreIcc: true }).png().toBuffer();
    expect(largestDifference(await readCorners(stored), CORNER_COLOURS)).toBeGreaterThan(20);
    return { stored, icc: (await sharp(tagged).metadata()).icc };
  };
  const sources = {
    'a Display P3 JPEG': () => testCard().withIccProfile('p3').jpeg({ quality: 95 }).toBuffer(),
    'a 16-bit PNG': () => testCard().toColourspace('rgb16').png().toBuffer(),
    'a HEIC with a Display P3 profile': async () => {
      const { stored, icc } = await inP3();
      return makeHeic(stored, { ...CARD_SIZE, properties: [heifProperty.profile(icc)] });
    },
    'a HEIC that names Display P3 by code': async () =>
      makeHeic((await inP3()).stored, { ...CARD_SIZE, properties: [heifProperty.p3Code()] }),
    'an AVIF that names Display P3 by code': async () => {
      const file = bench.save('', 'p3.avif');
      const tags = '-color_primaries smpte432 -color_trc iec61966-2-1 -colorspace bt470bg -pix_fmt yuv420p -cpu-used 8';
      ffmpeg(['-i', '-', ...tags.split(' '), file], (await inP3()).stored);
      return fs.readFileSync(file);
    },
  };
  it.each(Object.keys(sources))('from %s', async (source) => {
    await expectCard(await bench.cleanFully(bench.save(await sources[source]())));
  });

  it.each(['cmyk', 'b-w'])('from %s', async (space) => {
    const source = await testCard().toColourspace(space).jpeg({ quality: 95 }).toBuffer();
    const expected = await readCorners(await sharp(source).png().toBuffer());
    for (const copy of (await bench.cleanFully(bench.save(source))).copies) {
      expect(await sharp(copy).metadata()).toMatchObject({ space: 'srgb' });
      expect(largestDifference(await readCorners(copy), expected)).toBeLessThan(6);
    }
  });
});

describe('the copies', () => {
  it('are the whole picture, a 1,600-pixel one and a 480-pixel one, whatever the file is called', async () => {
    const media = await bench.cleanFully(bench.save(await makePhoto({ width: 2000, height: 3000 }), 'holiday.mp4'));
    const heights = await Promise.all(media.copies.map(async (copy) => (await sharp(copy).metadata()).height));
    expect(heights).toEqual([3000, 1600, 480]);
    expect(media.full).toMatchObject({
      extension: 'jpg',
      contentType: 'image/jpeg',
      bytes: fs.statSync(media.full.path).size,
    });
  });

  it('keep transparency at full size, and show it on white', async () => {
    const media = await bench.clean(bench.save(await testCard().ensureAlpha(0).png().toBuffer()));
    expect(await sharp(media.full.path).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
    expect((await readCorners(media.display.path))[0]).toEqual([255, 255, 255]);
  });

  it('keep movement at full size', async () => {
    const media = await bench.clean(bench.save(animation()));
    expect(await sharp(media.full.path).metadata()).toMatchObject({ width: 64, height: 48, pages: 3 });
  });

  it('of a turned 200-megapixel photo have every pixel', async () => {
    const huge = await testCard(16_320, 12_240)
      .withMetadata({ orientation: 6 })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    const media = await bench.clean(bench.save(huge));
    expect(await sharp(media.full.path).metadata()).toMatchObject({ width: 12_240, height: 16_320 });
    expect(
      largestDifference(
        await readCorners(media.thumb.path),
        [2, 0, 3, 1].map((corner) => CORNER_COLOURS[corner]),
      ),
    ).toBeLessThan(6);
  });
});

describe('capture time', () => {
  const TAKEN = '-DateTimeOriginal=2026:04:26 00:30:00';
  const fix = (date, time) => [`-GPSDateStamp=${date}`, `-GPSTimeStamp=${time}`];
  const instant = (offset) => ({ kind: 'instant', value: `2026-04-26T00:30:00${offset}` });
  const wall = { kind: 'wall', value: '2026-04-26T00:30:00' };
  it.each([
    [
      'uses its own offset first',
      [TAKEN, '-OffsetTimeOriginal=-04:00', ...fix('2026:04:25', '23:30:00')],
      instant('-04:00'),
    ],
    [
      'takes the offset from the GPS stamp, across midnight',
      [TAKEN, ...fix('2026:04:25', '23:28:10')],
      instant('+01:00'),
    ],
    ['finds a zone between the hours', [TAKEN, ...fix('2026:04:25', '18:45:00')], instant('+05:45')],
    ['reads a GPS stamp with single digits', [TAKEN, ...fix('2026:04:26', '09:29:05.5')], instant('-09:00')],
    ['ignores a stale GPS stamp', [TAKEN, ...fix('2026:04:25', '23:10:00')], wall],
    ['is a wall clock with neither', [TAKEN], wall],
    ['comes from XMP after an edit', ['-XMP:DateCreated=2026:04:26 00:30:00+02:00'], instant('+02:00')],
    ['is null for a clock never set', ['-DateTimeOriginal#=0000:00:00 00:00:00'], null],
    ['is null for a day that does not exist', ['-DateTimeOriginal#=2026:02:30 10:00:00'], null],
  ])('%s', async (_, tags, clock) => {
    expect((await bench.clean(bench.tagged(await card('jpeg'), 'jpg', ...tags))).capture).toEqual(clock);
  });
});

describe('a small copy and a full file', () => {
  const fingerprint = async (image) => (await bench.clean(bench.save(await image.toBuffer()))).fingerprint;
  const full = () => makePhoto({ width: 2000, height: 1500 });
  const overlay = (svg) => [{ input: Buffer.from(`<svg width="2000" height="1500">${svg}</svg>`) }];

  it.each([
    [
      'match when only scaled and compressed',
      (image) => image.resize(801, null, { kernel: 'nearest' }).jpeg({ quality: 50 }),
      true,
    ],
    [
      'differ when a small patch is painted',
      (image) => image.composite(overlay('<rect x="910" y="720" width="60" height="60"/>')),
      false,
    ],
    [
      'differ when a line is drawn',
      (image) => image.composite(overlay('<path d="M500 500l400 90" stroke="#fff" stroke-width="12"/>')),
      false,
    ],
    ['differ when mirrored', (image) => image.flop(), false],
    ['differ when stretched', (image) => image.resize(1000, 1000, { fit: 'fill' }), false],
  ])('%s', async (_, change, isSame) => {
    const [a, b] = await Promise.all([fingerprint(sharp(await full())), fingerprint(change(sharp(await full())))]);
    expect([isSamePicture(a, b), isSamePicture(b, a)]).toEqual([isSame, isSame]);
  });

  it('never match without a fingerprint', () => {
    expect(isSamePicture('', '')).toBe(false);
  });
});
