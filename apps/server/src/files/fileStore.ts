import type { Readable } from 'node:stream';

export interface StoredFile {
  size: number;
  /** Streams the file, or the bytes from `start` to `end` inclusive. Larger chunks are faster and take more memory. */
  read(range?: { start: number; end: number }, chunkBytes?: number): Readable;
}

/** Where clean files live. A key is a path with forward slashes. */
export interface FileStore {
  /** Moves a local file in. Once this resolves the file survives a crash. */
  adopt(localPath: string, key: string): Promise<void>;
  /** Null where there is no such file. */
  open(key: string): Promise<StoredFile | null>;
  /** Lends the file at a local path, for programs that need one. The path must not be changed or kept. */
  withLocalCopy<T>(key: string, use: (localPath: string) => Promise<T>): Promise<T>;
  /** Removes a file, or a folder with all that it holds. A missing one is no fault. */
  remove(key: string): Promise<void>;
  /** The names directly inside a folder; `''` is the top. */
  list(folder: string): Promise<string[]>;
}
