// Judges a file with none of the pipeline's code: by exiftool, by ffmpeg's bitstream tracer and by its raw bytes.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { promisify } from 'node:util';

const run = (program, args) => promisify(execFile)(program, args, { maxBuffer: 256 * 1024 * 1024 });

/** Tags that describe the picture's encoding, by exiftool's group. Any other tag is a leak. */
const ALLOWED_TAGS = {
  File: `FileType FileTypeExtension MIMEType ImageWidth ImageHeight EncodingProcess BitsPerSample ColorComponents
    YCbCrSubSampling`,
  PNG: `ImageWidth ImageHeight BitDepth ColorType Compression Filter Interlace`,
  'PNG-pHYs': `PixelsPerUnitX PixelsPerUnitY PixelUnits`,
  RIFF: `WebP_Flags ImageWidth ImageHeight BackgroundColor AnimationLoopCount Duration`,
  QuickTime: `MajorBrand MinorVersion CompatibleBrands MovieHeaderVersion TimeScale Duration PreferredRate
    PreferredVolume MatrixStructure PreviewTime PreviewDuration PosterTime SelectionTime SelectionDuration CurrentTime
    NextTrackID HandlerType HandlerVendorID MediaDataSize MediaDataOffset`,
  Track: `TrackHeaderVersion TrackID TrackDuration TrackLayer TrackVolume MatrixStructure ImageWidth ImageHeight
    MediaHeaderVersion MediaTimeScale MediaDuration MediaLanguageCode HandlerType GraphicsMode OpColor CompressorID
    SourceImageWidth SourceImageHeight XResolution YResolution BitDepth ColorProfiles ColorRepresentation ColorPrimaries
    TransferCharacteristics MatrixCoefficients VideoFullRangeFlag PixelAspectRatio VideoFieldOrder BufferSize MaxBitrate
    AverageBitrate VideoFrameRate Balance AudioFormat AudioChannels AudioBitsPerSample AudioSampleRate`,
};
/** Tags that a container must have, with the only values that say nothing. */
const BLANK_VALUES = [
  [/(Create|Modify)Date$/, /^0000:00:00 00:00:00$/],
  [/:HandlerDescription$/, /^(Video|Sound)Handler$/],
  [/:CompressorName$/, /^Lavc libx264$/],
];

const BYTE_PATTERNS = {
  'ISO 6709 coordinates': /[+-]\d{2}\.\d{3,}[+-]\d{1,3}\.\d{3,}/,
  'decimal coordinates': /\d\.\d{4,}[, a-z=:]{1,12}-?\d{1,3}\.\d{4,}/i,
  'a word for a place': /latitude|longitude|location/i,
  'an EXIF block': /Exif\0\0|MM\0\*\0\0\0[\b]|II\*\0[\b]\0\0\0/,
  'an XMP packet': /ns\.adobe\.com|xmpmeta/,
  'an IPTC block': /Photoshop 3\.0/,
  'a colour profile': /ICC_PROFILE/,
  'a mobile country code': /MCC_Data/,
  'GoPro telemetry': /DEVC\0|GPS5l/,
  'an embedded movie': /[^]{8}ftyp(isom|mp4|qt)/,
  'an encoder banner': /x26[45] (- core|\(build)/,
};

function isAllowed(tag, value) {
  const [group, name] = tag.split(':');
  if (ALLOWED_TAGS[group.replace(/\d+$/, '')]?.split(/\s+/).includes(name)) return true;
  return BLANK_VALUES.some(([tags, blank]) => tags.test(tag) && blank.test(value));
}

/** For each file, the tags that exiftool finds and the list does not allow. One exiftool run reads them all. */
export async function findTagLeaks(paths: string[]): Promise<string[][]> {
  const skipped = ['--System:all', '--Composite:all', '--ExifToolVersion'];
  const { stdout } = await run('exiftool', ['-ee', '-a', '-G1', '-json', ...skipped, ...paths]);
  const reports = JSON.parse(stdout);
  return paths.map((path) =>
    Object.entries(reports.find((report) => report.SourceFile === path))
      .filter(([tag, value]) => tag !== 'SourceFile' && !isAllowed(tag, value))
      .map(([tag]) => tag),
  );
}

export function findByteLeaks(path: string): string[] {
  const text = fs.readFileSync(path, 'latin1');
  const found = Object.keys(BYTE_PATTERNS).filter((name) => BYTE_PATTERNS[name].test(text));
  const isJpeg = text.startsWith('\xff\xd8');
  if (isJpeg && text.includes('\xff\xd8\xff', 2)) found.push('a second JPEG');
  if (isJpeg && text.indexOf('\xff\xd9') !== text.length - 2) found.push('data after the picture');
  return found;
}

async function findStreamLeaks(path: string): Promise<string[]> {
  if (!/^[^]{4}ftyp(isom|mp4|qt)/.test(fs.readFileSync(path).toString('latin1', 0, 12))) return [];
  // The tracer starts by naming the streams, and then prints every header. It fails on codecs that have no SEI.
  const trace = [
    '-hide_banner',
    '-i',
    path,
    '-map',
    '0:v:0',
    '-c',
    'copy',
    '-bsf:v',
    'trace_headers',
    '-f',
    'null',
    '-',
  ];
  const { stderr } = await run('ffmpeg', trace).catch((failure) => failure);
  const kinds = stderr.split('Output #0')[0].match(/(?<=Stream #0:\d+\S*: )\w+/g);
  return [
    ...(/^Video(,Audio)?$/.test(kinds.join()) ? [] : [`the tracks ${kinds.join()}`]),
    ...(/last_payload_type_byte/.test(stderr) ? ['an SEI message'] : []),
  ];
}

/** For each file, everything in it that is not picture or sound. A clean file's list is empty. */
export async function findLeaks(paths: string[]): Promise<string[][]> {
  const leaks = await findTagLeaks(paths);
  for (const [index, path] of paths.entries())
    leaks[index].push(...findByteLeaks(path), ...(await findStreamLeaks(path)));
  return leaks;
}
