/** One box of an MP4 or QuickTime file. */
export interface Box {
  type: string;
  /** The whole box, and the part after its header. Both are views of the parent's memory. */
  bytes: Buffer;
  body: Buffer;
}

/** Reads a box's header. `available` is the number of bytes from its start to the end of its parent. */
export function readBoxHeader(bytes: Buffer, available: number) {
  if (bytes.length < 8) return null;
  const type = bytes.toString('latin1', 4, 8);
  const size = bytes.readUInt32BE(0);
  if (size === 0) return { type, headerSize: 8, size: available };
  if (size >= 8) return { type, headerSize: 8, size };
  const longSize = size === 1 && bytes.length >= 16 ? Number(bytes.readBigUInt64BE(8)) : 0;
  return longSize >= 16 ? { type, headerSize: 16, size: longSize } : null;
}

/** Splits bytes into boxes. Whatever is left over becomes a last box of the type `junk`. */
export function readBoxes(parent: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let rest = parent; rest.length > 0;) {
    const header = readBoxHeader(rest, rest.length);
    if (!header || header.size > rest.length) return [...boxes, { type: 'junk', bytes: rest, body: rest }];
    const bytes = rest.subarray(0, header.size);
    boxes.push({ type: header.type, bytes, body: bytes.subarray(header.headerSize) });
    rest = rest.subarray(header.size);
  }
  return boxes;
}

/** How many bytes of its own fields a box has before its child boxes. Boxes not listed here have no children. */
const FIELD_BYTES = new Map([
  ...['moov', 'trak', 'edts', 'mdia', 'minf', 'dinf', 'stbl', 'udta', 'ilst'].map((type) => [type, 0] as const),
  ...['avc1', 'hvc1', 'vp09'].map((type) => [type, 78] as const),
  ['mp4a', 28],
  ['meta', 4],
  ['dref', 8],
  ['stsd', 8],
]);

export function childBoxes(box: Box): Box[] {
  const fieldBytes = FIELD_BYTES.get(box.type);
  return fieldBytes === undefined ? [] : readBoxes(box.body.subarray(fieldBytes));
}

/** Every box at a path such as `mdia/minf/stbl` below `parent`. */
export function findBoxes(parent: Box, path: string): Box[] {
  return path
    .split('/')
    .reduce((boxes, type) => boxes.flatMap(childBoxes).filter((child) => child.type === type), [parent]);
}
