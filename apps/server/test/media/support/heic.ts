// No tool at hand writes HEIC, so this puts HEVC frames from ffmpeg into a HEIF grid as a phone does.
import fs from 'node:fs';
import path from 'node:path';
import { temporaryFolder } from '../../support/paths';
import { ffmpeg, ffprobe } from './pictures';

const number = (bytes, value) => Buffer.from(value.toString(16).padStart(bytes * 2, '0'), 'hex');
const u8 = (value) => number(1, value);
const u16 = (value) => number(2, value);
const u32 = (value) => number(4, value);

export function box(type: string, ...parts) {
  const body = Buffer.concat(parts.flat(3).map((part) => Buffer.from(part, 'latin1')));
  return Buffer.concat([u32(8 + body.length), Buffer.from(type, 'latin1'), body]);
}
const fullBox = (type, version, ...parts) => box(type, u32(version << 24), ...parts);

/** Cuts a picture into tiles and encodes each as one HEVC key frame. */
function encodeTiles(picture: Buffer, side: number, columns: number, rows: number) {
  const folder = temporaryFolder();
  const movie = path.join(folder, 'tiles.mp4');
  const filter = `format=rgb24,pad=${columns * side}:${rows * side},untile=${columns}x${rows},scale=out_range=pc`;
  const encoder =
    '-pix_fmt yuvj420p -c:v libx265 -preset ultrafast -crf 12 -x265-params keyint=1:info=0:log-level=none';
  ffmpeg(['-i', '-', '-vf', filter, ...encoder.split(' '), '-tag:v', 'hvc1', movie], picture);
  const bytes = fs.readFileSync(movie);
  const { packets } = ffprobe(movie, 'packet=pos,size');
  fs.rmSync(folder, { recursive: true });
  const setupAt = bytes.lastIndexOf('hvcC') - 4;
  return {
    setup: bytes.subarray(setupAt, setupAt + bytes.readUInt32BE(setupAt)),
    frames: packets.map(({ pos, size }) => bytes.subarray(Number(pos), Number(pos) + Number(size))),
  };
}

export const heifProperty = {
  turnLeft: (quarters) => box('irot', u8(quarters)),
  mirror: (axis) => box('imir', u8(axis)),
  centreCrop: (width, height) => box('clap', [width, 1, height, 1, 0, 1, 0, 1].map(u32)),
  profile: (icc) => box('colr', 'prof', icc),
  /** Display P3 by code number, with no profile. */
  p3Code: () => box('colr', 'nclx', u16(12), u16(13), u16(6), u8(0x80)),
};

/** `picture` is a PNG of the stored pixels, or with `repeat` of the one tile that fills the grid. */
export function makeHeic(picture: Buffer, { width, height, side = 128, properties = [], exif = null, repeat = false }) {
  const columns = Math.ceil(width / side);
  const rows = Math.ceil(height / side);
  const { setup, frames } = repeat ? encodeTiles(picture, side, 1, 1) : encodeTiles(picture, side, columns, rows);
  const tiles = Array.from({ length: columns * rows }, (_, index) => ({
    type: 'hvc1',
    data: frames[repeat ? 0 : index],
  }));
  const grid = { type: 'grid', data: Buffer.concat([u16(0), u8(rows - 1), u8(columns - 1), u16(width), u16(height)]) };
  const tags = exif ? [{ type: 'Exif', data: Buffer.concat([u32(6), exif]) }] : [];
  const items = [grid, ...tiles, ...tags].map((item, index) => ({ ...item, id: u16(index + 1) }));
  const tileIds = items.filter((item) => item.type === 'hvc1').map((item) => item.id);

  const size = (across, down) => fullBox('ispe', 0, u32(across), u32(down));
  const gridLinks = [u16(1), u8(1 + properties.length), u8(3), properties.map((_, index) => u8(0x84 + index))];
  const links = [gridLinks, ...tileIds.map((id) => [id, u8(2), u8(0x81), u8(2)])];
  const head = (dataStart) => {
    let end = dataStart;
    const places = items.map(({ id, data }) => [
      id,
      u16(0),
      u16(1),
      u32((end += data.length) - data.length),
      u32(data.length),
    ]);
    const entries = items.map(({ id, type }) =>
      box('infe', u32(type === 'grid' ? 0x2000000 : 0x2000001), id, u16(0), type, '\0'),
    );
    const references = [
      box('dimg', u16(1), u16(tileIds.length), tileIds),
      ...tags.map(() => box('cdsc', items.at(-1).id, u16(1), u16(1))),
    ];
    const meta = fullBox('meta', 0, [
      fullBox('hdlr', 0, u32(0), 'pict', Buffer.alloc(13)),
      fullBox('pitm', 0, u16(1)),
      fullBox('iloc', 0, u16(0x4400), u16(items.length), places),
      fullBox('iinf', 0, u16(items.length), entries),
      fullBox('iref', 0, references),
      box(
        'iprp',
        box('ipco', setup, size(side, side), size(width, height), properties),
        fullBox('ipma', 0, u32(links.length), links),
      ),
    ]);
    return Buffer.concat([box('ftyp', 'heic', u32(0), 'mif1heic'), meta]);
  };
  return Buffer.concat([
    head(head(0).length + 8),
    box(
      'mdat',
      items.map((item) => item.data),
    ),
  ]);
}
