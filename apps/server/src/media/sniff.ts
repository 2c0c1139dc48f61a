import { refuse } from './refusals';

export type PhotoFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'heif';
/** Named as ffmpeg names its demuxers. */
export type ClipFormat = 'mov' | 'matroska';
export type FileType = { kind: 'photo'; format: PhotoFormat } | { kind: 'clip'; format: ClipFormat };

export const SNIFF_BYTES = 1024;

const HEIF_BRANDS = new Set(['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1', 'avif', 'avis']);
/** QuickTime files older than the `ftyp` box start with one of the others. */
const FIRST_MOVIE_BOXES = new Set(['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip']);

/** Tells a file's type from its first bytes. Only the decoder for that type ever sees it. */
export function sniffFileType(head: Buffer): FileType {
  if (head.length === 0) throw refuse.empty();
  const text = head.toString('latin1');
  const firstBox = text.slice(4, 8);
  const brand = text.slice(8, 12);

  if (text.startsWith('\xff\xd8\xff')) return { kind: 'photo', format: 'jpeg' };
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return { kind: 'photo', format: 'png' };
  if (/^GIF8[79]a/.test(text)) return { kind: 'photo', format: 'gif' };
  if (text.startsWith('RIFF') && brand === 'WEBP') return { kind: 'photo', format: 'webp' };
  if (firstBox === 'ftyp' && HEIF_BRANDS.has(brand)) return { kind: 'photo', format: 'heif' };
  if (text.startsWith('\x1a\x45\xdf\xa3')) return { kind: 'clip', format: 'matroska' };
  // Canon's raw photos share the movie container, and every text file could spell a box's name.
  if (FIRST_MOVIE_BOXES.has(firstBox) && brand !== 'crx ' && head.readUInt8(0) < 0x20) {
    return { kind: 'clip', format: 'mov' };
  }

  if (text.includes('%PDF-')) throw refuse.otherType('a PDF');
  if (/<svg[\s>]|<!DOCTYPE svg/i.test(text)) throw refuse.otherType('an SVG drawing');
  throw refuse.unknownType();
}
