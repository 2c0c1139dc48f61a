import { open, readFile, type FileHandle } from 'node:fs/promises';
import { extname } from 'node:path';
import { findMovieExtras } from './clip/checkMovie';
import { findJpegExtras, findPngExtras, findWebpExtras } from './photo/checkPicture';
import { refuse } from './refusals';
import type { CleanFile } from './types';

export async function withFile<T>(path: string, use: (file: FileHandle, size: number) => Promise<T>): Promise<T> {
  const file = await open(path);
  try {
    return await use(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
}

/** Up to `length` bytes: fewer at the end of the file. */
export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

/** Like `Promise.all`, but it waits for every task even after a failure, so that none is still writing afterwards. */
export async function allFinished<T extends readonly unknown[] | []>(tasks: T) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

const OUTPUTS = new Map([
  ['jpg', { kind: 'photo' as const, contentType: 'image/jpeg', findExtras: findJpegExtras }],
  ['png', { kind: 'photo' as const, contentType: 'image/png', findExtras: findPngExtras }],
  ['webp', { kind: 'photo' as const, contentType: 'image/webp', findExtras: findWebpExtras }],
  ['mp4', { kind: 'clip' as const, contentType: 'video/mp4', findExtras: findMovieExtras }],
]);

/** The only source of a `CleanFile`: it reads the output back and refuses one with anything but picture and sound. */
export async function releaseFile(path: string): Promise<CleanFile> {
  const extension = extname(path).slice(1);
  const output = OUTPUTS.get(extension);
  if (!output) throw new Error(`No check exists for .${extension} files`);

  const bytes = await readFile(path);
  const extras = output.findExtras(bytes);
  if (extras.length > 0) throw Object.assign(refuse.notClean(output.kind), { cause: extras });
  return { path, extension, contentType: output.contentType, bytes: bytes.length };
}
