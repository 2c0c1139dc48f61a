/** One track point as a file recorded it. */
export interface RecordedPoint {
  lat: number;
  lon: number;
  eleM: number | null;
  /** Milliseconds since 1970, UTC. */
  timeMs: number | null;
}

/** A route in columns, one entry per point. Both the full recording and a decoded `RouteView` have this shape. */
export interface RouteLine {
  lat: number[];
  lon: number[];
  /** Along the whole race. Never falls. */
  distM: number[];
  /** Gaps are filled in. Null with no heights at all. */
  eleM: number[] | null;
  /** Since the start. Gaps are filled in, and it never falls. Null for an untimed track. */
  elapsedSec: number[] | null;
}

/** A whole recording with its figures. */
export interface MeasuredRoute extends RouteLine {
  distanceM: number;
  elevationGainM: number | null;
  /** Milliseconds since 1970 at `elapsedSec` 0. Null for an untimed track. */
  startMs: number | null;
}

/** The runner's place and figures at one distance. */
export interface RouteSample {
  lat: number;
  lon: number;
  distM: number;
  eleM: number | null;
  elapsedSec: number | null;
  /** Averaged over the stretch around this place. */
  paceSecPerKm: number | null;
}
