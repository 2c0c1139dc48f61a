import { createWriteStream, type WriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setInterval } from 'node:timers/promises';
import { formatRaceDate } from '@race-story/core';
import type { MomentState } from '@race-story/core/api';
import { ZipFile } from 'yazl';
import type { Context } from '../context';
import type { RaceRow } from '../db/tables';
import { flush } from '../files/diskStore';
import { requireFreeBytes } from '../files/room';
import { fileNamePart, fileNotFound } from '../http/sendStoredFile';
import { listMoments } from '../moments/present';
import type { MomentRow } from '../moments/tables';
import type { ExportOrder } from './order';

const CHUNK_BYTES = 1024 * 1024;
const FLUSH_MS = 250;

/** The owner gets everything, with what the story does not show kept apart. */
const FOLDERS: Record<MomentState, string> = { approved: '', pending: 'Pending/', hidden: 'Hidden/' };

function takenAt(moment: MomentRow): string {
  return moment.capturedAt ?? moment.createdAt;
}

/** "007 - Gran.jpg". The number puts a folder in the order of the day. */
function entryName(moment: MomentRow, index: number, key: string): string {
  const number = String(index + 1).padStart(3, '0');
  return [number, fileNamePart(moment.nickname)].filter(Boolean).join(' - ') + path.extname(key);
}

function textFile(race: RaceRow, paragraphs: string[]): Buffer {
  return Buffer.from(`${[`${race.name}, ${formatRaceDate(race.date)}`, ...paragraphs].join('\n\n')}\n`);
}

/** Lets the disk work alongside, since gigabytes left to the end would also hold up the database's writes. */
async function keepFlushing(output: WriteStream): Promise<void> {
  for await (const file of setInterval(FLUSH_MS, String(output.path))) {
    if (!output.writable) return;
    if (!output.pending) await flush(file);
  }
}

/** Streams every full-size file into a zip, one at a time and as it is, since none of them would compress. */
export async function writeZip(ctx: Context, { race, target, signal, onProgress }: ExportOrder): Promise<void> {
  const moments = await listMoments(ctx, race.id);
  const totalBytes = moments.reduce((sum, moment) => sum + moment.sizeBytes, 0);
  await requireFreeBytes(ctx, totalBytes);

  const zip = new ZipFile();
  const output = createWriteStream(target, { highWaterMark: 4 * CHUNK_BYTES });
  const fail = (error: Error): void => void output.destroy(error);
  let doneBytes = 0;
  let reading: Readable | undefined;
  zip.on('error', fail);

  function addFile(name: string, key: string, moment: MomentRow): void {
    zip.addReadStreamLazy(name, { compress: false, mtime: new Date(takenAt(moment)) }, (give) => {
      onProgress(doneBytes / totalBytes);
      doneBytes += moment.sizeBytes;
      ctx.files.open(key).then((file) => {
        if (!file) fail(fileNotFound());
        else if (!output.destroyed) give(null, (reading = file.read(undefined, CHUNK_BYTES).on('error', fail)));
      }, fail);
    });
  }

  const inOrder = moments.toSorted((a, b) => takenAt(a).localeCompare(takenAt(b)));
  for (const [state, folder] of Object.entries(FOLDERS)) {
    const words = { 'Cheers.txt': [] as string[], 'Captions.txt': [] as string[] };
    let files = 0;
    for (const moment of inOrder.filter((candidate) => candidate.state === state)) {
      if (!moment.mediaKey) {
        words['Cheers.txt'].push(`${moment.nickname}:\n${moment.text}`);
        continue;
      }
      const name = entryName(moment, files++, moment.mediaKey);
      addFile(folder + name, moment.mediaKey, moment);
      if (moment.text) words['Captions.txt'].push(`${name}:\n${moment.text}`);
    }
    for (const [name, paragraphs] of Object.entries(words)) {
      if (paragraphs.length > 0) zip.addBuffer(textFile(race, paragraphs), folder + name);
    }
  }
  // Some systems call a zip with no entries damaged.
  if (moments.length === 0) zip.addBuffer(textFile(race, ['Nothing has been added yet.']), 'Cheers.txt');
  zip.end();
  keepFlushing(output).catch(fail);
  await pipeline(zip.outputStream, output, { signal }).finally(() => reading?.destroy());
}
