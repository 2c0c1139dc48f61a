import { sampleRoute, type RouteLine, type RouteSample } from '@race-story/core';
import type { Story, StoryMoment } from '@race-story/core/api';

export interface Milestone {
  kind: 'start' | 'halfway' | 'finish';
  distM: number;
  /** The time of day. Null where the track has no times there. */
  atMs: number | null;
  /** The race clock. */
  seconds: number | null;
}

/** Moments that happened together. */
export interface Gathering {
  kind: 'moments';
  moments: [StoryMoment, ...StoryMoment[]];
  /** The runner's figures there. Null before and after the race, and off the visible line. */
  sample: RouteSample | null;
}

export type TimelineStop = Milestone | Gathering;

const TOGETHER_M = 100;
const TOGETHER_MS = 5 * 60_000;
/** A browser skips laying out whole stops that are off screen, so none may be huge. */
const GATHERING_MAX = 12;

const toMs = (instant: string | null) => (instant === null ? null : Date.parse(instant));

function sampleIfVisible(line: RouteLine, distM: number): RouteSample | null {
  const isVisible = distM >= (line.distM[0] ?? Infinity) && distM <= (line.distM.at(-1) ?? -Infinity);
  return isVisible ? sampleRoute(line, distM) : null;
}

function belongsWith({ moments }: Gathering, moment: StoryMoment): boolean {
  const [first] = moments;
  return (
    moments.length < GATHERING_MAX &&
    Math.abs(moment.placedDistM - first.placedDistM) <= TOGETHER_M &&
    Math.abs((toMs(moment.happenedAt) ?? 0) - (toMs(first.happenedAt) ?? 0)) <= TOGETHER_MS
  );
}

function gather(moments: StoryMoment[], line: RouteLine): Gathering[] {
  const gatherings: Gathering[] = [];
  for (const moment of moments) {
    const latest = gatherings.at(-1);
    if (latest && belongsWith(latest, moment)) {
      latest.moments.push(moment);
    } else {
      const sample = moment.phase === 'during' ? sampleIfVisible(line, moment.placedDistM) : null;
      gatherings.push({ kind: 'moments', moments: [moment], sample });
    }
  }
  return gatherings;
}

function halfwayOf({ race, route }: Story, line: RouteLine): Milestone {
  const distM = race.distanceM / 2;
  const sample = sampleIfVisible(line, distM);
  // Where there is no pace, the clock was not running and its reading means nothing.
  const seconds = sample?.paceSecPerKm ? sample.elapsedSec : null;
  const startMs = toMs(route.startedAt);
  return {
    kind: 'halfway',
    distM,
    seconds,
    atMs: startMs === null || seconds === null ? null : startMs + seconds * 1000,
  };
}

/** The day in order: start, halfway and finish, with every moment in its place among them. */
export function timelineOf(story: Story, line: RouteLine): TimelineStop[] {
  const { race, route, moments } = story;
  const halfway = halfwayOf(story, line);
  const inPhase = (phase: StoryMoment['phase']) => moments.filter((moment) => moment.phase === phase);
  const firstHalf = inPhase('during').filter((moment) => moment.placedDistM < halfway.distM);
  const secondHalf = inPhase('during').filter((moment) => moment.placedDistM >= halfway.distM);
  return [
    ...gather(inPhase('before'), line),
    { kind: 'start', distM: 0, atMs: toMs(route.startedAt), seconds: null },
    ...gather(firstHalf, line),
    halfway,
    ...gather(secondHalf, line),
    { kind: 'finish', distM: race.distanceM, atMs: toMs(route.finishedAt), seconds: race.finishSeconds },
    ...gather(inPhase('after'), line),
  ];
}
