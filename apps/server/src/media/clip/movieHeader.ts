import { open } from 'node:fs/promises';
import { readAt, withFile } from '../files';
import { refuse } from '../refusals';
import { findBoxes, readBoxes, readBoxHeader, type Box } from './boxes';
import { splitHevcSetup } from './codecs';

/** Far more than a fragmented 30 s clip has, so that a file made of nothing but empty boxes ends quickly. */
const MAX_TOP_BOXES = 10_000;

/** Reads an MP4 or QuickTime file's `moov` box, and refuses a file that ends before its media does. */
export function readMovieHeader(path: string): Promise<{ movie: Box; position: number }> {
  return withFile(path, async (file, fileSize) => {
    let found: { movie: Box; position: number } | undefined;
    for (let position = 0, count = 0; count < MAX_TOP_BOXES; count++) {
      const header = readBoxHeader(await readAt(file, position, 16), fileSize - position);
      if (!header) break;
      // Some phones append a trailer that is no box, so only these must fit.
      const isEssential = ['moov', 'moof', 'mdat'].includes(header.type);
      if (isEssential && position + header.size > fileSize) throw refuse.damaged('clip');
      if (header.type === 'moov' && !found) {
        const [movie] = readBoxes(await readAt(file, position, header.size));
        found = movie && { movie, position };
      }
      position += header.size;
      if (position >= fileSize) break;
    }
    if (!found) throw refuse.damaged('clip');
    return found;
  });
}

/** The time that an iPhone writes when it shares a clip as MP4. ffprobe does not report it. */
export function readUserDate(movie: Box): string | undefined {
  return findBoxes(movie, 'udta/date')[0]?.body.toString('latin1', 0, 40);
}

/** For a file that ffmpeg wrote, whose header is short enough never to need 64-bit times. */
export function readMovieSeconds(movie: Box): number {
  const header = findBoxes(movie, 'mvhd')[0]?.body;
  return header ? header.readUInt32BE(16) / header.readUInt32BE(12) : 0;
}

/**
 * ffmpeg's filters leave the SEI messages in an HEVC track's set-up box. This rewrites that box without them, and
 * fills the gap with an empty `free` box so that nothing else in the file moves.
 */
export async function dropSetupMessages(path: string, { movie, position }: { movie: Box; position: number }) {
  const [setup] = findBoxes(movie, 'trak/mdia/minf/stbl/stsd/hvc1/hvcC');
  if (!setup) return;
  const { fields, arrays } = splitHevcSetup(setup.body);
  const kept = arrays.filter((array) => array.isPicture).map((array) => array.bytes);
  const body = Buffer.concat([fields, Buffer.from([kept.length]), ...kept]);
  const gap = setup.body.length - body.length;
  if (gap < 8) return;

  const rewritten = Buffer.concat(
    [boxHeader('hvcC', 8 + body.length), body, boxHeader('free', gap)],
    setup.bytes.length,
  );
  const file = await open(path, 'r+');
  try {
    await file.write(rewritten, 0, rewritten.length, position + setup.bytes.byteOffset - movie.bytes.byteOffset);
  } finally {
    await file.close();
  }
}

function boxHeader(type: string, size: number): Buffer {
  const header = Buffer.from(`size${type}`, 'latin1');
  header.writeUInt32BE(size);
  return header;
}
