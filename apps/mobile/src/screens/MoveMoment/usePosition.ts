import { distanceAtElapsed, formatTimeOfDay, type RouteLine, sampleRoute } from '@race-story/core';
import type { Moment, MomentChanges, RouteView } from '@race-story/core/api';
import { useCallback, useState } from 'react';
import { instantDuringRace } from './raceClock';

interface Position {
  distM: number;
  /** Set where the place came from a time. A runner who stood still has many times at one distance. */
  atMs?: number;
  /** A time that is half typed, or outside the race. */
  unusableTime?: string;
}

/** A moment's place while it is being moved, as a distance and as a time that follow each other. */
export function usePosition(moment: Moment, view: RouteView, line: RouteLine, timeZone: string) {
  const [chosen, setChosen] = useState<Position | null>(null);
  const position: Position = chosen ?? {
    distM: moment.placedDistM,
    atMs: moment.placedAt ? Date.parse(moment.placedAt) : undefined,
  };
  const { distM, atMs, unusableTime } = position;
  const moveTo = useCallback((to: number) => setChosen({ distM: to }), []);

  function clockControl(startMs: number, finishMs: number) {
    const nowMs = atMs ?? startMs + (sampleRoute(line, distM).elapsedSec ?? 0) * 1000;
    return {
      span: { start: formatTimeOfDay(startMs, timeZone), finish: formatTimeOfDay(finishMs, timeZone) },
      time: unusableTime ?? formatTimeOfDay(nowMs, timeZone),
      isOutside: unusableTime !== undefined,
      pick: (time: string) => {
        const ms = instantDuringRace({ startMs, finishMs, timeZone }, time, nowMs);
        if (ms === null) setChosen({ ...position, unusableTime: time });
        else setChosen({ distM: distanceAtElapsed(line, (ms - startMs) / 1000) ?? distM, atMs: ms });
      },
    };
  }

  const place = atMs === undefined ? { placedDistM: distM } : { placedAt: new Date(atMs).toISOString() };
  const changes: MomentChanges | null = chosen && unusableTime === undefined ? place : null;
  const { startedAt, finishedAt } = view;
  return {
    distM,
    moveTo,
    /** Null until there is something to save. */
    changes,
    /** Null on an untimed route. */
    clock: startedAt && finishedAt ? clockControl(Date.parse(startedAt), Date.parse(finishedAt)) : null,
  };
}
