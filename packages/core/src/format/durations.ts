// The functions marked 'worklet' word the replay's live figures on the app's UI thread.

function minutesAndSeconds(wholeSeconds: number): string {
  'worklet';
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "3:45:10", or "24:30" under an hour. Hours go past 24. */
export function formatDuration(seconds: number): string {
  'worklet';
  const whole = Math.max(0, Math.round(seconds));
  const hours = Math.floor(whole / 3600);
  const rest = minutesAndSeconds(whole % 3600);
  return hours > 0 ? `${hours}:${rest.padStart(5, '0')}` : rest;
}

/** "5:20", with no unit. */
export function formatPace(secPerKm: number): string {
  'worklet';
  return minutesAndSeconds(Math.max(0, Math.round(secPerKm)));
}

/** Number keypads offer a full stop or a comma where a colon is missing. */
const HOURS_MINUTES_SECONDS = /^(\d{1,3})[:., ]([0-5]?\d)[:., ]([0-5]\d)$/;
const MINUTES_SECONDS = /^()(\d{1,3})[:., ]([0-5]\d)$/;
const WITH_UNITS = /^(?:(\d{1,3}) ?h ?)?(?:(\d{1,3}) ?m(?:in)? ?)?(?:([0-5]?\d) ?s)?$/i;
/** Results pages give chip times such as 3:45:10.4 and 24:30.8. */
const FRACTION = /^(.*:\d\d)[.,](\d{1,3})$/;

/** Seconds from "3:45:10", "3.45.10", "24:30" or "3h 45m 10s". Null where the text is no time, or is zero. */
export function parseFinishTime(text: string): number | null {
  const tidy = text.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/ ?: ?/g, ':');
  // "3:45.10" fits both forms, and is read as hours, minutes and seconds.
  const [, clock = tidy, fraction] = HOURS_MINUTES_SECONDS.test(tidy) ? [] : (FRACTION.exec(tidy) ?? []);
  const match = HOURS_MINUTES_SECONDS.exec(clock) ?? MINUTES_SECONDS.exec(clock) ?? WITH_UNITS.exec(clock);
  if (!match) return null;
  const [hours = 0, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part ?? 0));
  // Road-race rules round a part of a second up.
  const total = hours * 3600 + minutes * 60 + seconds + (Number(fraction) > 0 ? 1 : 0);
  return total > 0 ? total : null;
}
