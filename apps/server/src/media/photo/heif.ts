import { appendFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { Metadata } from 'sharp';
import { startWorkerThread } from '../../workerThread';
import { allFinished } from '../files';
import { DecodeFailure } from '../refusals';
import type { MediaJob } from '../types';
import { runSharp } from './imaging';
import { tiffHeader, type PictureShape } from './tiff';

export interface HeicTask {
  path: string;
  outPath: string;
  /** Where the first row of pixels goes. */
  outOffset: number;
  shape: PictureShape;
  /** The next row of tiles that no worker has taken, in shared memory. */
  nextRow: Int32Array;
}

const WORKERS_PER_PHOTO = Math.min(3, availableParallelism());
const TIME_LIMIT_MS = 180_000;

/** The colour box of a file that gives Display P3 by its code number. */
const P3_CODE = Buffer.from('colrnclx\0\x0c', 'latin1');

/**
 * The path of a HEIC's or AVIF's picture in a form that sharp reads rightly. sharp has no HEVC decoder and ignores
 * colour codes, so where either matters the pixels go, upright and with their profile, into a TIFF in `workDir`.
 */
export async function prepareHeif(job: MediaJob, header: Metadata, bytes: Buffer): Promise<string> {
  const needsP3 = !header.icc && bytes.includes(P3_CODE);
  if (header.compression !== 'hevc' && !needsP3) return job.path;

  const shape = { width: header.width, height: header.height, channels: header.hasAlpha ? 4 : 3 };
  const outPath = join(job.workDir, 'decoded.tif');
  const tiff = tiffHeader(shape, needsP3 ? await displayP3Profile() : header.icc);
  await writeFile(outPath, tiff);

  if (header.compression === 'hevc') {
    const nextRow = new Int32Array(new SharedArrayBuffer(4));
    const task = { shape, path: job.path, outPath, outOffset: tiff.length, nextRow };
    await allFinished(Array.from({ length: WORKERS_PER_PHOTO }, () => runWorker(task, job.signal)));
  } else {
    await appendFile(outPath, await runSharp(job.path, {}, (image) => image.raw().toBuffer()));
  }
  return outPath;
}

/** sharp ships the profile, and gives it out only inside a picture. */
async function displayP3Profile(): Promise<Buffer | undefined> {
  const dot = await runSharp(Buffer.alloc(3), { raw: { width: 1, height: 1, channels: 3 } }, (image) =>
    image.withIccProfile('p3').png().toBuffer(),
  );
  return (await runSharp(dot, {}, (image) => image.metadata())).icc;
}

function runWorker(task: HeicTask, signal: AbortSignal | undefined): Promise<void> {
  signal?.throwIfAborted();
  const worker = startWorkerThread('heic', import.meta.url, task);
  const stop = () => void worker.terminate();
  const timer = setTimeout(stop, TIME_LIMIT_MS);
  signal?.addEventListener('abort', stop);

  return new Promise((resolve, reject) => {
    let failure: Error | undefined;
    worker.on('error', (error) => (failure = error));
    worker.on('exit', (code) => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
      if (code === 0) resolve();
      else reject(new DecodeFailure(failure?.message ?? 'The HEIC decoder was stopped'));
    });
  });
}
