import type { Moment } from '../api/moments';
import type { RouteView } from '../api/routes';
import type { StoryMoment } from '../api/story';
import { at } from '../route/columns';

const PHASE_ORDER = { before: 0, during: 1, after: 2 };

/** The time that placed the moment. For one that fell to the finish, the best that is known. */
function happenedAtOf(moment: Moment): string | null {
  if (moment.placedBy === 'owner') return moment.placedAt;
  if (moment.placedBy === 'upload') return moment.createdAt;
  return moment.capturedAt ?? moment.createdAt;
}

function phaseOf(moment: Moment, happenedMs: number, view: RouteView): StoryMoment['phase'] {
  if (moment.placedBy !== 'finish') return 'during';
  return view.startedAt !== null && happenedMs < Date.parse(view.startedAt) ? 'before' : 'after';
}

/** A moment inside a hidden end is shown at the visible end. */
function onVisibleLine({ placedDistM, placedAt }: Moment, view: RouteView) {
  const last = view.distM.length - 1;
  if (last < 0 || (placedDistM >= at(view.distM, 0) && placedDistM <= at(view.distM, last))) {
    return { placedDistM, placedAt };
  }
  const end = placedDistM < at(view.distM, 0) ? 0 : last;
  return {
    placedDistM: at(view.distM, end),
    placedAt:
      view.startedAt && view.elapsedSec
        ? new Date(Date.parse(view.startedAt) + at(view.elapsedSec, end) * 1000).toISOString()
        : null,
  };
}

/** Puts moments in the order of the day, each on the visible line. It does not filter by state. */
export function arrangeStoryMoments(moments: Moment[], view: RouteView): StoryMoment[] {
  return moments
    .map((moment) => {
      const happenedAt = happenedAtOf(moment);
      const happenedMs = Date.parse(happenedAt ?? moment.createdAt);
      return { moment, happenedAt, happenedMs, phase: phaseOf(moment, happenedMs, view) };
    })
    .sort(
      (a, b) =>
        PHASE_ORDER[a.phase] - PHASE_ORDER[b.phase] ||
        a.moment.placedDistM - b.moment.placedDistM ||
        a.happenedMs - b.happenedMs,
    )
    .map(({ moment, happenedAt, phase }) => {
      const { id, kind, nickname, text, durationSec, media } = moment;
      return { id, kind, nickname, text, durationSec, media, happenedAt, phase, ...onVisibleLine(moment, view) };
    });
}
