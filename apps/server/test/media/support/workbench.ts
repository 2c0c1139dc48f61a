import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { afterAll } from 'vitest';
import { cleanUpload, transcodeClip } from '../../../src/media';
import { temporaryFolder } from '../../support/paths';
import { ffmpeg, testCard } from './pictures';

/** A test file's scratch folder, with ways to make inputs in it and run the pipeline on them. */
export function createWorkbench() {
  const root = temporaryFolder();
  afterAll(() => fs.rmSync(root, { recursive: true }));
  const newFolder = () => fs.mkdtempSync(path.join(root, 'job-'));

  function save(bytes: Buffer | string, name = 'upload') {
    const file = path.join(newFolder(), name);
    fs.writeFileSync(file, bytes);
    return file;
  }

  const clean = (file: string, signal?) => cleanUpload({ path: file, workDir: newFolder(), signal });

  return {
    newFolder,
    save,
    clean,
    /** Cleans a file, converts it if it is a clip, and adds `copies`: the paths of all three. */
    async cleanFully(file: string) {
      const media = await clean(file);
      const display = media.display ?? (await transcodeClip({ path: media.full.path, workDir: newFolder() }));
      return { ...media, display, copies: [media.full.path, display.path, media.thumb.path] };
    },
    /** A copy of `bytes` after exiftool has written to it. */
    tagged(bytes: Buffer, extension: string, ...tags: string[]) {
      const file = save(bytes, `tagged.${extension}`);
      execFileSync('exiftool', ['-q', '-m', '-overwrite_original', ...tags, file]);
      return file;
    },
    /** A clip of the test card with a tone. `options` are ffmpeg's, and may start with further inputs. */
    async clip(name: string, options = '', { seconds = 0.5, width = 320, height = 240, rate = 10 } = {}) {
      const file = path.join(newFolder(), name);
      const card = save(await testCard(width, height).png().toBuffer(), 'card.png');
      const inputs = ['-loop', '1', '-framerate', String(rate), '-i', card, '-f', 'lavfi', '-i', 'sine=r=8000'];
      const format = options.includes('-pix_fmt') ? [] : ['-pix_fmt', 'yuv420p'];
      ffmpeg([...inputs, ...options.split(/\s+/).filter(Boolean), ...format, '-t', String(seconds), file]);
      return file;
    },
    /** The same streams in a new file, with ffmpeg's `options` applied. */
    remux(source: string, ...options: string[]) {
      const file = path.join(newFolder(), path.basename(source));
      ffmpeg(['-i', source, '-c', 'copy', ...options, file]);
      return file;
    },
  };
}
