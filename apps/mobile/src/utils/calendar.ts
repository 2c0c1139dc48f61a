export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The day that the device's calendar shows at an instant, as 2026-04-26. */
export function toCalendarDay(instant: Date): string {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** Noon on the device's clock, which no change to summer time moves into another day. */
export function fromCalendarDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** The time that the device's clock shows at an instant, as 09:30. */
export function toClockTime(instant: Date): string {
  return instant.toTimeString().slice(0, 5);
}

/** That time on the device's clock, on a day with no change to summer time. */
export function fromClockTime(time: string): Date {
  return new Date(`2026-01-10T${time}:00`);
}
