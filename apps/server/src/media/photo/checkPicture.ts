// Each check walks a whole file and names whatever in it is not needed to draw the picture.

const CUT_OFF = 'an unfinished structure';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** Quantisation tables, a baseline or extended frame header, Huffman tables and the scan. */
const JPEG_SEGMENTS = new Set([0xdb, 0xc0, 0xc1, 0xc4, START_OF_SCAN]);

export function findJpegExtras(bytes: Buffer): string[] {
  if (bytes.length < 2 || bytes.readUInt16BE(0) !== 0xffd8) return [CUT_OFF];
  const extras: string[] = [];
  let offset = 2;
  let marker = 0;
  while (marker !== START_OF_SCAN) {
    if (offset + 4 > bytes.length || bytes[offset] !== 0xff) return [...extras, CUT_OFF];
    marker = bytes.readUInt8(offset + 1);
    if (!JPEG_SEGMENTS.has(marker)) extras.push(`segment ${marker.toString(16)}`);
    offset += 2 + bytes.readUInt16BE(offset + 2);
  }

  // Inside a scan, 0xff is always followed by 0. The first one that is not must end the picture and the file.
  let scanEnd = bytes.indexOf(0xff, offset);
  while (scanEnd !== -1 && bytes[scanEnd + 1] === 0) scanEnd = bytes.indexOf(0xff, scanEnd + 2);
  return bytes.subarray(scanEnd).equals(END_OF_IMAGE) ? extras : [...extras, 'data after the picture'];
}

const PNG_CHUNKS = new Set(['IHDR', 'pHYs', 'IDAT', 'IEND']);

export function findPngExtras(bytes: Buffer): string[] {
  const chunks: string[] = [];
  let offset = 8;
  while (offset + 12 <= bytes.length) {
    chunks.push(bytes.toString('latin1', offset + 4, offset + 8));
    offset += 12 + bytes.readUInt32BE(offset);
  }
  const isWhole = offset === bytes.length && chunks.indexOf('IEND') === chunks.length - 1;
  return [...chunks.filter((chunk) => !PNG_CHUNKS.has(chunk)), ...(isWhole ? [] : [CUT_OFF])];
}

const WEBP_CHUNKS = new Set(['VP8X', 'ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L']);
/** An animation frame holds this much placement, then chunks of its own. */
const FRAME_HEADER_BYTES = 16;

export function findWebpExtras(bytes: Buffer): string[] {
  const extras: string[] = [];
  let offset = 12;
  while (offset + 8 <= bytes.length) {
    const chunk = bytes.toString('latin1', offset, offset + 4);
    const size = bytes.readUInt32LE(offset + 4);
    if (!WEBP_CHUNKS.has(chunk)) extras.push(chunk);
    offset += 8 + (chunk === 'ANMF' ? FRAME_HEADER_BYTES : size + (size % 2));
  }
  return offset === bytes.length ? extras : [...extras, CUT_OFF];
}
