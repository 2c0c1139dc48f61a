import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import type { Metadata } from 'sharp';
import { allFinished } from '../files';
import { DecodeFailure } from '../refusals';
import type { MediaJob } from '../types';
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

const WORKERS_PER_PHOTO = Math.min(2, availableParallelism());
const TIME_LIMIT_MS = 180_000;

/** sharp reads a HEIC's header but has no HEVC decoder. This writes its pixels, upright, to a TIFF that sharp reads. */
export async function decodeHeic({ path, workDir, signal }: MediaJob, header: Metadata): Promise<string> {
  const shape = { width: header.width, height: header.height, channels: header.hasAlpha ? 4 : 3 };
  const outPath = join(workDir, 'decoded.tif');
  const tiff = tiffHeader(shape, header.icc);
  await writeFile(outPath, tiff);

  const nextRow = new Int32Array(new SharedArrayBuffer(4));
  const task = { shape, path, outPath, outOffset: tiff.length, nextRow };
  await allFinished(Array.from({ length: WORKERS_PER_PHOTO }, () => runWorker(task, signal)));
  return outPath;
}

function runWorker(task: HeicTask, signal: AbortSignal | undefined): Promise<void> {
  signal?.throwIfAborted();
  const worker = startWorker(task);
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

function startWorker(workerData: HeicTask): Worker {
  if (!import.meta.url.endsWith('.ts')) return new Worker(new URL('heic.worker.js', import.meta.url), { workerData });
  // Run from source, the worker needs a TypeScript loader of its own.
  const source = JSON.stringify(fileURLToPath(new URL('heic.worker.ts', import.meta.url)));
  const loader = `const load = require('node:module').createRequire(${source}); load('tsx/cjs'); load(${source});`;
  return new Worker(loader, { eval: true, workerData });
}
