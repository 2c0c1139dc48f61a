import type { StoryMoment } from '../api/story';
import type { Viewport } from '../map/camera';
import type { MapPoint, ProjectedLine } from '../map/mercator';
import type { RouteLine } from '../route/types';

/** What the replay needs of a moment. Both `Moment` and `StoryMoment` fit. */
export type ReplayMoment = Pick<StoryMoment, 'id' | 'kind' | 'nickname' | 'text' | 'placedDistM' | 'media'>;

export interface ReplayInput {
  /** The line that guests see, so the trimmed one while trim is on. It may be empty. */
  line: RouteLine;
  /** The whole race's length, whatever is visible. */
  distanceM: number;
  finishSeconds: number;
  /** Approved moments. Those at one place are shown in this order. */
  moments: readonly ReplayMoment[];
}

/** The line with the replay's timing, one entry per vertex. It is also a `ProjectedLine`. */
export interface ReplayTrack extends ProjectedLine {
  /** When the dot reaches the vertex. Never falls. */
  atMs: number[];
  distM: number[];
  eleM: number[] | null;
  /** The race clock, stretched to end on the official finish time. */
  clockSec: number[];
  /** Seconds on the move, which leave out stops so that the pace stays readable through them. */
  movingSec: number[];
}

/** One card on screen from `startMs` until just before `endMs`. Its `x` and `y` are its place, in world units. */
export interface ReplayPopup extends MapPoint {
  /** In `plan.popups`. */
  index: number;
  startMs: number;
  endMs: number;
  /** One to four. */
  momentIds: string[];
  /** The distance to write on the card. At the finish it is the whole race's. */
  distM: number;
  atFinish: boolean;
  /** Two popups on screen together are never in the same lane. */
  lane: 0 | 1;
  /** Whether another popup is on screen at any time while this one is. */
  sharesScreen: boolean;
  /** The size that suits its contents on a phone, in pixels. */
  size: Viewport;
  /** Width over height of the tile that suits its contents. */
  tileAspect: number;
}

/** Everything that happens in a replay. Plain data: it survives JSON and can be handed to a worklet. */
export interface ReplayPlan {
  /** False where nothing of the route is visible. There is then no map or dot, but figures and popups still play. */
  hasLine: boolean;
  /** When the dot arrives: 60 s, or 120 s for a race over 30 km. */
  runMs: number;
  /** When the end card appears: after the dot has arrived and the last popup has gone. */
  totalMs: number;
  distanceM: number;
  finishSeconds: number;
  track: ReplayTrack;
  /** In order of `startMs`. */
  popups: ReplayPopup[];
  /** Each popup's `startMs`, for searching. */
  popupStartsMs: number[];
}

/** `finale` is the finish-line sequence, which can be skipped by seeking to `plan.totalMs`. */
export type ReplayPhase = 'running' | 'finale' | 'ended';

/** What is on screen at one time. Its `x` and `y` are the dot, in world units. */
export interface ReplayFrame extends MapPoint {
  ms: number;
  phase: ReplayPhase;
  /** The dot as a fractional vertex index: the line is filled in up to here. */
  position: number;
  /** The figures. From the dot's arrival they are the result: the whole distance, finish time and average pace. */
  distM: number;
  clockSec: number;
  paceSecPerKm: number;
  eleM: number | null;
  /** The popups on screen, at most two: `plan.popups.slice(popupsFrom, popupsTo)`. */
  popupsFrom: number;
  popupsTo: number;
}
