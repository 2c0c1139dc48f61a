const SHORT = 3;
const LONG = 4;
const BYTES = 7;

export interface PictureShape {
  width: number;
  height: number;
  /** 3 for RGB or 4 for RGBA, a byte each. */
  channels: number;
}

/**
 * The bytes that turn the raw rows after them into an uncompressed TIFF. sharp cannot attach a colour profile to raw
 * pixels, and from a TIFF it also streams them rather than holding them all.
 */
export function tiffHeader({ width, height, channels }: PictureShape, iccProfile: Uint8Array | undefined): Buffer {
  const profileOffset = 256;
  const header = Buffer.alloc(profileOffset + (iccProfile?.length ?? 0));
  const fields = [
    { name: 'ImageWidth', tag: 256, type: LONG, value: width },
    { name: 'ImageLength', tag: 257, type: LONG, value: height },
    { name: 'BitsPerSample', tag: 258, type: SHORT, value: 8 },
    { name: 'Photometric: RGB', tag: 262, type: SHORT, value: 2 },
    { name: 'StripOffsets', tag: 273, type: LONG, value: header.length },
    { name: 'SamplesPerPixel', tag: 277, type: SHORT, value: channels },
    { name: 'StripByteCounts', tag: 279, type: LONG, value: width * height * channels },
    { name: 'ExtraSamples: alpha', tag: 338, type: SHORT, value: 2, count: channels - 3 },
    { name: 'ICCProfile', tag: 34675, type: BYTES, value: profileOffset, count: iccProfile?.length ?? 0 },
  ].filter((field) => field.count !== 0);

  header.write('II*\0\x08\0\0\0', 'latin1');
  let offset = header.writeUInt16LE(fields.length, 8);
  for (const { tag, type, value, count = 1 } of fields) {
    offset = header.writeUInt16LE(tag, offset);
    offset = header.writeUInt16LE(type, offset);
    offset = header.writeUInt32LE(count, offset);
    offset = header.writeUInt32LE(value, offset);
  }
  if (iccProfile) header.set(iccProfile, profileOffset);
  return header;
}
