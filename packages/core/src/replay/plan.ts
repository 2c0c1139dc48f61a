import { positionOf, valueAtPosition } from '../map/columns';
import { worldAtDistance } from '../map/mercator';
import type { RouteLine } from '../route/types';
import { idealCard } from './cardSize';
import { POPUP_MS, schedulePopups } from './schedule';
import { planTrack } from './track';
import type { ReplayInput, ReplayMoment, ReplayPlan, ReplayPopup, ReplayTrack } from './types';

const LONG_RACE_M = 30_000;
/** Distances are rounded on their way to a player, so this near to the line's end is at it. */
const AT_FINISH_M = 1;

/** How long the dot takes to cover a race. */
export function replayRunMs(distanceM: number): number {
  return distanceM > LONG_RACE_M ? 120_000 : 60_000;
}

/** When the dot first reaches a distance, clamped to the visible line. Dragging on the profile seeks to this. */
export function replayTimeAtDistance(plan: Pick<ReplayPlan, 'track'>, distM: number): number {
  'worklet';
  return valueAtPosition(plan.track.atMs, positionOf(plan.track.distM, distM));
}

/** The still picture for a popup: a photo's thumbnail or a clip's poster. Null for a cheer, or where the file is gone. */
export function popupPictureUrl({ media }: Pick<ReplayMoment, 'media'>): string | null {
  return media && media.status !== 'failed' ? media.thumbUrl : null;
}

function hasSomethingToShow(moment: ReplayMoment): boolean {
  return moment.kind === 'cheer' || popupPictureUrl(moment) !== null;
}

function planPopups(track: ReplayTrack, { moments, distanceM }: ReplayInput, runMs: number): ReplayPopup[] {
  const finishM = (track.distM.at(-1) ?? 0) - AT_FINISH_M;
  const passings = moments
    .filter(hasSomethingToShow)
    .map((moment) => ({
      moment,
      // Whole milliseconds keep the lanes' sums exact, and rounding up is never early.
      passMs: moment.placedDistM >= finishM ? runMs : Math.ceil(replayTimeAtDistance({ track }, moment.placedDistM)),
    }))
    .sort((a, b) => a.passMs - b.passMs);

  return schedulePopups(passings).map(({ startMs, lane, members }, index, showings) => {
    const shown = members.map(({ moment }) => moment);
    const placedDistM = shown[Math.floor(shown.length / 2)]?.placedDistM ?? 0;
    const atFinish = placedDistM >= finishM;
    const overlaps = (other?: { startMs: number }) =>
      other !== undefined && Math.abs(other.startMs - startMs) < POPUP_MS;
    return {
      index,
      startMs,
      endMs: startMs + POPUP_MS,
      momentIds: shown.map((moment) => moment.id),
      ...worldAtDistance(track, track, placedDistM),
      distM: atFinish ? distanceM : placedDistM,
      atFinish,
      lane,
      sharesScreen: overlaps(showings[index - 1]) || overlaps(showings[index + 1]),
      ...idealCard(shown),
    };
  });
}

/** Works out a whole replay, once. `replayFrameAt` then reads any instant of it. */
export function planReplay(input: ReplayInput): ReplayPlan {
  const { distanceM, finishSeconds } = input;
  const hasLine = (input.line.distM.at(-1) ?? 0) > (input.line.distM[0] ?? 0);
  const unseen: RouteLine = { lat: [0, 0], lon: [0, 0], distM: [0, distanceM], eleM: null, elapsedSec: null };
  const runMs = replayRunMs(distanceM);
  const track = planTrack({ ...input, line: hasLine ? input.line : unseen }, runMs);
  const popups = planPopups(track, input, runMs);
  return {
    hasLine,
    runMs,
    totalMs: Math.max(runMs, popups.at(-1)?.endMs ?? 0),
    distanceM,
    finishSeconds,
    track,
    popups,
    popupStartsMs: popups.map((popup) => popup.startMs),
  };
}
