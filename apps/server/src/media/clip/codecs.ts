/** A codec whose frames can be copied as they are, once every unit that is not picture is dropped. */
export interface CopiedCodec {
  /** As ffprobe names it. */
  name: string;
  /** Its sample entry in an MP4 file. */
  tag: string;
  /** Null where the codec has no units but frames. */
  units: { kept: number[]; typeOf(firstByte: number): number } | null;
}

const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Slices and parameter sets. Left out are SEI messages, filler, and Dolby Vision's and other private units. */
const H264_UNITS = { kept: [...range(1, 5), 7, 8], typeOf: (firstByte: number) => firstByte & 0x1f };
const HEVC_UNITS = {
  kept: [...range(0, 9), ...range(16, 21), ...range(32, 34)],
  typeOf: (firstByte: number) => (firstByte >> 1) & 0x3f,
};

export const COPIED_CODECS: CopiedCodec[] = [
  { name: 'h264', tag: 'avc1', units: H264_UNITS },
  { name: 'hevc', tag: 'hvc1', units: HEVC_UNITS },
  { name: 'vp9', tag: 'vp09', units: null },
];

const HEVC_SETUP_FIELD_BYTES = 22;

/** Splits the body of an `hvcC` box into its fixed fields and its arrays of units, one array for each type. */
export function splitHevcSetup(body: Buffer) {
  const arrays: { isPicture: boolean; bytes: Buffer }[] = [];
  let offset = HEVC_SETUP_FIELD_BYTES + 1;
  while (offset < body.length) {
    const start = offset;
    const unitCount = body.readUInt16BE(start + 1);
    offset += 3;
    for (let unit = 0; unit < unitCount; unit++) offset += 2 + body.readUInt16BE(offset);
    const isPicture = HEVC_UNITS.kept.includes(body.readUInt8(start) & 0x3f);
    arrays.push({ isPicture, bytes: body.subarray(start, offset) });
  }
  return { fields: body.subarray(0, HEVC_SETUP_FIELD_BYTES), arrays };
}
