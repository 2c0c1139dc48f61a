import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';
import { workerData } from 'node:worker_threads';
import type { HeicTask } from './heif';
import { openHeif } from './heifTiles';

// Decodes one row of tiles at a time straight to disk, so memory does not grow with the picture.
const { path, outPath, outOffset, shape, nextRow } = workerData as HeicTask;
const { width, height, channels } = shape;
const picture = openHeif(readFileSync(path), shape);
const rowBytes = width * channels;
const band = Buffer.alloc(rowBytes * Math.min(height, picture.tileHeight));
const out = openSync(outPath, 'r+');

for (let row = Atomics.add(nextRow, 0, 1); row < picture.rows; row = Atomics.add(nextRow, 0, 1)) {
  const lines = visibleSpan(row * picture.tileHeight - picture.top, picture.tileHeight, height);
  for (let column = 0; column < picture.columns; column++) {
    const across = visibleSpan(column * picture.tileWidth - picture.left, picture.tileWidth, width);
    picture.useTile(column, row, (tile) => {
      if (tile.width < across.skipped + across.length || tile.height < lines.skipped + lines.length) {
        throw new Error('A tile is smaller than its place in the grid');
      }
      for (let line = 0; line < lines.length; line++) {
        const from = (lines.skipped + line) * tile.stride + across.skipped * channels;
        const to = line * rowBytes + across.start * channels;
        band.set(tile.pixels.subarray(from, from + across.length * channels), to);
      }
    });
  }
  writeAll(band.subarray(0, lines.length * rowBytes), outOffset + lines.start * rowBytes);
}
closeSync(out);

/** The part of a tile's side that lies inside the picture. */
function visibleSpan(tileStart: number, tileLength: number, pictureLength: number) {
  const start = Math.max(0, tileStart);
  const end = Math.min(pictureLength, tileStart + tileLength);
  return { start, skipped: start - tileStart, length: Math.max(0, end - start) };
}

function writeAll(bytes: Buffer, position: number): void {
  for (let done = 0; done < bytes.length;) done += writeSync(out, bytes, done, bytes.length - done, position + done);
}
