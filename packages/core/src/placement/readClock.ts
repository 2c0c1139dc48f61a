import type { CaptureClock } from './types';

const STAMP = /^(\d{4})[:-](\d\d)[:-](\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)?(.*)$/;
const OFFSET = /^([+-](?:0\d|1[0-4])):?([0-5]\d)$/;
/** A clock that was never set says 1904, 1970 or 1980. */
const EARLIEST_YEAR = 1990;

function readOffset(text: string): string | null {
  if (text === 'Z') return text;
  const [, hours, minutes] = OFFSET.exec(text) ?? [];
  return hours ? `${hours}:${minutes}` : null;
}

/** Reads a time in EXIF's or ISO 8601's form. Only digits reach the result, and null stands for junk. */
export function readClock(text: string | undefined, separateOffset = ''): CaptureClock | null {
  const [, year, month, day, time, ownOffset] = STAMP.exec(text?.trim() ?? '') ?? [];
  const wall = `${year}-${month}-${day}T${time}`;
  const isRealDate = new Date(`${wall}Z`).toJSON()?.startsWith(wall);
  if (!isRealDate || Number(year) < EARLIEST_YEAR) return null;

  const offset = readOffset(ownOffset || separateOffset.trim());
  return offset ? { kind: 'instant', value: wall + offset } : { kind: 'wall', value: wall };
}
