import { wallClockAt } from '../placement/wallClock';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** "26 April 2026" from "2026-04-26". A race's date is a calendar day, so no time zone can shift it. */
export function formatRaceDate(date: string): string {
  const [year, month, day] = date.split('-').map((part) => parseInt(part, 10));
  const monthName = MONTHS[(month ?? 0) - 1];
  return monthName ? `${day} ${monthName} ${year}` : date;
}

/** "09:31" on the clocks of `timeZone`. */
export function formatTimeOfDay(instant: string | number, timeZone: string): string {
  return wallClockAt(new Date(instant).getTime(), timeZone).slice(11, 16);
}
