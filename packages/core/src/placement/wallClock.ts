const DAY_MS = 24 * 3600 * 1000;

/** Making a formatter costs about a hundred times as much as using one. */
const clocks = /* @__PURE__ */ new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** How far the zone's clocks are ahead of UTC. It reads `format`, because Hermes cannot name an offset. */
function zoneOffsetMs(ms: number, timeZone: string): number {
  const fields = clockOf(timeZone).format(ms).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(ms / 1000) * 1000;
}

/** What the clocks of `timeZone` show at an instant: "2026-04-26T10:30:00". */
export function wallClockAt(ms: number, timeZone: string): string {
  return new Date(ms + zoneOffsetMs(ms, timeZone)).toISOString().slice(0, 19);
}

/**
 * The instant at which the clocks of `timeZone` show `wall`, or NaN where `wall` is no time.
 * An hour that the clocks repeat is read as the first; one that they skip, as if they had not yet changed.
 */
export function wallClockToMs(wall: string, timeZone: string): number {
  const asUtc = Date.parse(`${wall}Z`);
  if (Number.isNaN(asUtc)) return NaN;
  const byEarlierOffset = asUtc - zoneOffsetMs(asUtc - DAY_MS, timeZone);
  const byLaterOffset = asUtc - zoneOffsetMs(asUtc + DAY_MS, timeZone);
  return [byEarlierOffset, byLaterOffset].find((ms) => ms + zoneOffsetMs(ms, timeZone) === asUtc) ?? byEarlierOffset;
}
