import { execFileSync, spawn } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Refusal } from '../../src/http/refusal';
import { cleanUpload, transcodeClip } from '../../src/media';
import { releaseFile } from '../../src/media/files';
import { makePhoto } from '../support/fixtures';
import { box, makeHeic } from './support/heic';
import { testCard } from './support/pictures';
import { createWorkbench } from './support/workbench';

const bench = createWorkbench();
const MB = 1024 * 1024;
const NOISY = '-vf noise=alls=40:allf=t';
const refusal = (code, words) => ({ code, message: expect.stringContaining(words) });
const photoAs = async (format) =>
  sharp(await makePhoto({ width: 200, height: 150 }))
    .toFormat(format)
    .toBuffer();
const clipBytes = async (...details) => fs.readFileSync(await bench.clip(...details));
const WHOLE_FILES = {
  JPEG: () => photoAs('jpeg'),
  PNG: () => photoAs('png'),
  WebP: () => photoAs('webp'),
  GIF: () => photoAs('gif'),
  AVIF: () => photoAs('avif'),
  HEIC: async () => makeHeic(await photoAs('png'), { width: 200, height: 150 }),
  MP4: () => clipBytes('a.mp4', NOISY),
  'fast-start MP4': () => clipBytes('a.mp4', `${NOISY} -movflags faststart`),
  WebM: () => clipBytes('a.webm', `${NOISY} -c:v libvpx -an -g 1`, { seconds: 5, width: 64, height: 48 }),
};

afterEach(() => vi.unstubAllEnvs());

describe('bad input is refused by its cause', () => {
  it.each([
    ['empty', ''],
    ['an SVG', '<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a PDF', '%PDF-1.7\n'],
    ['not supported', 'The free text of a note'],
    ['not supported', '#EXTM3U\n#EXTINF:1,\nother.mp4\n'],
    ['not supported', "ffconcat version 1.0\nfile 'other.mp4'\n"],
  ])('%s', async (words, contents) => {
    await expect(bench.clean(bench.save(contents, 'photo.jpg'))).rejects.toMatchObject(refusal('bad_file', words));
  });

  it.each(Object.keys(WHOLE_FILES))('a cut-off %s', async (type) => {
    const bytes = await WHOLE_FILES[type]();
    for (const length of [16, bytes.length * 0.6]) {
      await expect(bench.clean(bench.save(bytes.subarray(0, length)))).rejects.toMatchObject(
        refusal('bad_file', 'cut off'),
      );
    }
  });

  it.each([
    ['JPEG', 25],
    ['MP4', 100],
  ])('a %s over %i MB', async (type, limit) => {
    const file = bench.save(await WHOLE_FILES[type]());
    fs.truncateSync(file, limit * MB + 1);
    await expect(bench.clean(file)).rejects.toMatchObject(refusal('too_large', `over ${limit} MB`));
  });

  it('a photo over 250 megapixels, from its header alone', async () => {
    const bytes = await testCard().jpeg().toBuffer();
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(16_000, frameHeader + 5);
    bytes.writeUInt16BE(16_000, frameHeader + 7);
    await expect(bench.clean(bench.save(bytes))).rejects.toMatchObject(refusal('too_large', '250 megapixels'));
  });

  it('a recording with no picture', async () => {
    await expect(bench.clean(await bench.clip('a.mp4', '-vn'))).rejects.toMatchObject(
      refusal('bad_file', 'no picture'),
    );
  });

  it('a clip on a server with no ffmpeg, which still takes photos', async () => {
    const clip = await bench.clip('a.mp4');
    vi.stubEnv('PATH', bench.newFolder());
    await expect(bench.clean(clip)).rejects.toMatchObject(refusal('bad_file', 'ffmpeg is not installed'));
    expect((await bench.clean(bench.save(await makePhoto()))).kind).toBe('photo');
  });

  it.runIf(fs.existsSync('/dev/full')).each([
    ['JPEG', 'full.jpg'],
    ['JPEG', 'thumb.jpg'],
    ['HEIC', 'decoded.tif'],
    ['MP4', 'full.mp4'],
  ])('a full disk under a %s, at %s', async (type, output) => {
    const workDir = bench.newFolder();
    fs.symlinkSync('/dev/full', path.join(workDir, output));
    const cleaning = cleanUpload({ path: bench.save(await WHOLE_FILES[type]()), workDir });
    await expect(cleaning).rejects.toMatchObject(refusal('disk_full', 'disk'));
  });

  it.each(['JPEG', 'PNG', 'HEIC', 'MP4'])(
    'a %s with bytes changed is cleaned or refused, never a fault',
    async (type) => {
      const whole = await WHOLE_FILES[type]();
      const nearEitherEnd = fc.integer({ min: -700, max: 700 }).map((at) => (at + whole.length) % whole.length);
      const changes = fc.array(fc.tuple(nearEitherEnd, fc.nat(255)), { minLength: 1, maxLength: 6 });
      const property = fc.asyncProperty(changes, async (edits) => {
        const bytes = Buffer.from(whole);
        for (const [at, value] of edits) bytes[at] = value;
        await bench.clean(bench.save(bytes)).catch((error) => expect(error).toBeInstanceOf(Refusal));
      });
      await fc.assert(property, { seed: 3, numRuns: Number(process.env.FUZZ_RUNS ?? 6), endOnFailure: true });
    },
    600_000,
  );
});

describe('the check before release refuses', () => {
  const plainMovie = '-map_metadata -1 -fflags +bitexact -an';
  const cleanMovie = async () => (await bench.clean(await bench.clip('a.mp4'))).full.path;
  const append = (bytes, extra) => Buffer.concat([bytes, Buffer.from(extra)]);
  it.each([
    ['EXIF in a JPEG', 'jpg', () => makePhoto(), 'segment e1'],
    ['a JPEG with a trailer', 'jpg', async () => append(await photoAs('jpeg'), await photoAs('jpeg')), 'data after'],
    [
      'EXIF in a PNG',
      'png',
      async () =>
        sharp(await makePhoto())
          .keepExif()
          .png()
          .toBuffer(),
      'eXIf',
    ],
    ['a PNG with a trailer', 'png', async () => append(await photoAs('png'), 'home'), 'unfinished'],
    [
      'EXIF in a WebP',
      'webp',
      async () =>
        sharp(await makePhoto())
          .keepExif()
          .webp()
          .toBuffer(),
      'EXIF',
    ],
    [
      'a tag in a movie',
      'mp4',
      async () => fs.readFileSync(bench.remux(await cleanMovie(), '-metadata', 'location=+51.5-0.1/')),
      'box loci',
    ],
    [
      'a third track',
      'mp4',
      async () => fs.readFileSync(bench.remux(await cleanMovie(), '-map', '0', '-map', '0:a')),
      'the tracks',
    ],
    ['an SEI message', 'mp4', () => clipBytes('a.mp4', plainMovie), 'video unit 6'],
    [
      "an SEI message in HEVC's set-up",
      'mp4',
      () => clipBytes('a.mp4', `${plainMovie} -c:v libx265 -tag:v hvc1 -x265-params log-level=none`),
      'HEVC set-up',
    ],
    [
      'data in a free box',
      'mp4',
      async () => append(fs.readFileSync(await cleanMovie()), box('free', 'home')),
      'free box',
    ],
    [
      'data that no track owns',
      'mp4',
      async () => append(fs.readFileSync(await cleanMovie()), box('mdat', 'home')),
      'outside every track',
    ],
  ])('%s', async (_, extension, make, finding) => {
    await expect(releaseFile(bench.save(await make(), `output.${extension}`))).rejects.toMatchObject({
      code: 'bad_file',
      cause: expect.arrayContaining([expect.stringContaining(finding)]),
    });
  });
});

describe('stopping', () => {
  /** An ffmpeg that never finishes, first on the PATH. `started` resolves to its process id. */
  function stuckFfmpeg() {
    const pidFile = path.join(bench.newFolder(), 'pid');
    const script = bench.save(
      `#!/bin/sh\necho $$ > ${pidFile}.new && mv ${pidFile}.new ${pidFile}\nexec sleep 100\n`,
      'ffmpeg',
    );
    fs.chmodSync(script, 0o755);
    vi.stubEnv('PATH', path.dirname(script) + path.delimiter + process.env.PATH);
    return () => vi.waitFor(() => Number(fs.readFileSync(pidFile, 'utf8')), { timeout: 60_000 });
  }
  const isRunning = (pid) =>
    new RegExp(`^\\s*${pid} [^Z]`, 'm').test(execFileSync('ps', ['-A', '-o', 'pid=,stat=']).toString());

  it('an abort ends the background conversion, and frees those queued behind it at once', async () => {
    const job = { path: await bench.clip('a.mp4'), workDir: bench.newFolder() };
    const started = stuckFfmpeg();
    const [first, second] = [new AbortController(), new AbortController()];
    const running = transcodeClip({ ...job, signal: first.signal });
    const queued = transcodeClip({ ...job, signal: second.signal });
    const pid = await started();
    expect(os.getPriority(pid)).toBe(os.constants.priority.PRIORITY_LOW);

    second.abort();
    await expect(queued).rejects.toMatchObject({ name: 'AbortError' });
    expect(isRunning(pid)).toBe(true);
    first.abort();
    await expect(running).rejects.toMatchObject({ name: 'AbortError' });
    expect(isRunning(pid)).toBe(false);
  });

  it('an abort ends the decoding of a HEIC', async () => {
    const file = bench.save(
      makeHeic(await testCard(512, 512).png().toBuffer(), { width: 8000, height: 6000, side: 512, repeat: true }),
    );
    const workDir = bench.newFolder();
    const abort = new AbortController();
    const cleaning = cleanUpload({ path: file, workDir, signal: abort.signal });
    await vi.waitFor(() => expect(fs.statSync(path.join(workDir, 'decoded.tif')).size).toBeGreaterThan(MB), {
      timeout: 60_000,
      interval: 10,
    });
    abort.abort();
    await expect(cleaning).rejects.toMatchObject({ name: 'AbortError' });
    expect(fs.readdirSync(workDir)).not.toContain('full.jpg');
  });

  it.runIf(process.platform === 'linux')('ffmpeg dies with a server that is killed outright', async () => {
    const job = { path: await bench.clip('a.mp4'), workDir: bench.newFolder() };
    const started = stuckFfmpeg();
    const pipeline = JSON.stringify(new URL('../../src/media/index.ts', import.meta.url).href);
    const script = `import(${pipeline}).then((media) => media.transcodeClip(${JSON.stringify(job)}))`;
    const server = spawn(process.execPath, ['--import', 'tsx', '-e', script], { stdio: 'ignore' });
    const pid = await started().finally(() => server.kill('SIGKILL'));
    await vi.waitFor(() => expect(isRunning(pid)).toBe(false), { timeout: 10_000 });
  });
});
