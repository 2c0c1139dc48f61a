import { type CaptureClock, readClock } from '@race-story/core';

const TIME_TAGS = [
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeDigitized',
  'OffsetTime',
  'GPSDateStamp',
  'GPSTimeStamp',
];
const XMP_TIMES = ['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate'];

/** In minutes east of UTC: every whole hour, and the zones in use between them. */
const ZONE_OFFSETS = [
  ...Array.from({ length: 27 }, (_, index) => (index - 12) * 60),
  ...[-570, -210, -150, 210, 270, 330, 345, 390, 525, 570, 630, 765, 825],
];
/** A phone's last fix is often a minute or two old. A much older one says nothing about the zone. */
const FIX_AGE_MINUTES = 5;

/** When a photo was taken. Only its time tags are asked for, never its coordinates. */
export async function readPhotoClock(bytes: Buffer, xmp: Buffer | undefined): Promise<CaptureClock | null> {
  const exif = await readTimeTags(bytes);
  const offset = exif?.OffsetTimeOriginal ?? exif?.OffsetTimeDigitized ?? exif?.OffsetTime;
  const clock =
    readClock(exif?.DateTimeOriginal?.description, offset?.description) ??
    readClock(exif?.DateTimeDigitized?.description, offset?.description) ??
    readXmpClock(xmp?.toString() ?? '');
  if (clock?.kind !== 'wall') return clock;

  const fix = readClock(`${exif?.GPSDateStamp?.description} ${exif?.GPSTimeStamp?.description}`);
  return (fix && withImpliedOffset(clock.value, fix.value)) ?? clock;
}

async function readTimeTags(bytes: Buffer) {
  const { default: ExifReader } = await import('exifreader');
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags: { exif: TIME_TAGS } }).exif;
  } catch {
    // Unreadable metadata costs a photo its capture time, and nothing else.
    return undefined;
  }
}

function readXmpClock(xmp: string): CaptureClock | null {
  const clocks = XMP_TIMES.map((name) => readClock(new RegExp(`${name}(?:=["']|>)([^"'<]{1,40})`).exec(xmp)?.[1]));
  return clocks.find((clock) => clock !== null) ?? null;
}

function withImpliedOffset(wall: string, fixUtc: string): CaptureClock | null {
  const minutesAhead = (Date.parse(`${wall}Z`) - Date.parse(`${fixUtc}Z`)) / 60_000;
  const zone = ZONE_OFFSETS.find((offset) => Math.abs(minutesAhead - offset) <= FIX_AGE_MINUTES);
  if (zone === undefined) return null;
  const hoursAndMinutes = new Date(Math.abs(zone) * 60_000).toISOString().slice(11, 16);
  return { kind: 'instant', value: `${wall}${zone < 0 ? '-' : '+'}${hoursAndMinutes}` };
}
