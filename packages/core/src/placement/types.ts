import type { PlacedBy } from '../api/moments';

/** A capture time as the file stated it. It is kept so, because the race's zone may be known only later. */
export type CaptureClock =
  /** A true instant, ISO 8601 with `Z` or an offset. */
  | { kind: 'instant'; value: string }
  /** A wall clock with no offset, `2026-04-26T10:30:00`, read in the race's zone. */
  | { kind: 'wall'; value: string }
  /** A video container's time, `2026-04-26T10:30:00`: UTC by the standard, local time on some cameras. */
  | { kind: 'container'; value: string };

/** Where a moment sits on the route, and which rule put it there. */
export interface Placement {
  placedDistM: number;
  /** When the runner was there. Null with no route, or an untimed one. */
  placedAtMs: number | null;
  placedBy: PlacedBy;
}
