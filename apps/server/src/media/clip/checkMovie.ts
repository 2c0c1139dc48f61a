import { childBoxes, findBoxes, readBoxes, type Box } from './boxes';
import { COPIED_CODECS, splitHevcSetup } from './codecs';

/** All that playing a clip needs. `ilst` may hold nothing, since no tag is listed. */
const MOVIE_BOXES = new Set(
  [
    'ftyp,moov,mdat,free,mvhd,trak,tkhd,edts,elst,mdia,mdhd,hdlr,minf,vmhd,smhd,dinf,dref,url ',
    'stbl,stsd,stts,stss,stps,sdtp,ctts,stsc,stsz,stco,sgpd,sbgp,udta,meta,ilst',
    'avc1,avcC,hvc1,hvcC,vp09,vpcC,colr,pasp,clap,fiel,clli,mdcv,amve,btrt,mp4a,esds,chnl',
  ].flatMap((line) => line.split(',')),
);

/** Walks a whole MP4 file, down to each unit of each frame, and names whatever is not needed to play it. */
export function findMovieExtras(bytes: Buffer): string[] {
  const boxes = readBoxes(bytes);
  const extras = boxes.flatMap(findBoxExtras);
  const tracks = boxes.flatMap((box) => findBoxes(box, 'trak/mdia/minf/stbl'));
  const formats = tracks.map((table) => findBoxes(table, 'stsd').flatMap(childBoxes)[0]?.type);
  if (!/^(avc1|hvc1|vp09)( mp4a)?$/.test(formats.join(' '))) return [...extras, `the tracks "${formats.join(' ')}"`];

  try {
    const samples = tracks.map((table) => listSamples(bytes, table));
    const media = boxes.filter((box) => box.type === 'mdat').map((box) => box.body);
    if (totalBytes(samples.flat()) !== totalBytes(media)) extras.push('data outside every track');
    return [...extras, ...findUnitExtras(formats[0], samples[0] ?? [])];
  } catch {
    return [...extras, 'an unfinished structure'];
  }
}

function totalBytes(parts: Buffer[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

function findBoxExtras(box: Box): string[] {
  if (!MOVIE_BOXES.has(box.type)) return [`box ${box.type}`];
  if (box.type === 'free' && box.body.some((byte) => byte !== 0)) return ['data in a free box'];
  if (box.type === 'hvcC' && splitHevcSetup(box.body).arrays.some((array) => !array.isPicture)) {
    return ['a message in the HEVC set-up'];
  }
  return childBoxes(box).flatMap(findBoxExtras);
}

/** The 32-bit numbers of a sample table's box, after its version and flags. */
function readTable(table: Box, type: string): number[] {
  const body = findBoxes(table, type)[0]?.body ?? Buffer.alloc(4);
  return Array.from({ length: body.length / 4 - 1 }, (_, index) => body.readUInt32BE(4 + 4 * index));
}

function listSamples(file: Buffer, table: Box): Buffer[] {
  const [sharedSize, , ...sizes] = readTable(table, 'stsz');
  // Each run is three numbers: its first chunk, its samples per chunk and its format.
  const [, ...runs] = readTable(table, 'stsc');
  const [, ...chunkOffsets] = readTable(table, 'stco');

  const samples: Buffer[] = [];
  let run = 0;
  for (const [chunk, chunkOffset] of chunkOffsets.entries()) {
    if (runs[run + 3] === chunk + 1) run += 3;
    let offset = chunkOffset;
    for (let left = runs[run + 1] ?? 0; left > 0; left--) {
      const size = sharedSize || (sizes[samples.length] ?? 0);
      samples.push(file.subarray(offset, offset + size));
      offset += size;
    }
  }
  return samples;
}

function findUnitExtras(format: string | undefined, frames: Buffer[]): string[] {
  const units = COPIED_CODECS.find((codec) => codec.tag === format)?.units;
  if (!units) return [];
  const extras = new Set<string>();
  for (const frame of frames) {
    for (let offset = 0; offset < frame.length; offset += 4 + frame.readUInt32BE(offset)) {
      const type = units.typeOf(frame.readUInt8(offset + 4));
      if (!units.kept.includes(type)) extras.add(`video unit ${type}`);
    }
  }
  return [...extras];
}
