import type { RaceType } from '../api/races';
import { wallClockAt } from '../placement/wallClock';
import { RACE_NAME_MAX } from '../plan/limits';
import { splitCharacters } from '../text/characters';
import { at } from './columns';
import { isTimedThroughout } from './times';
import type { MeasuredRoute } from './types';

export interface RaceSuggestion {
  name: string | null;
  date: string | null;
  type: RaceType | null;
  finishSeconds: number | null;
}

const COURSE_LENGTHS: [RaceType, number][] = [
  ['marathon', 42_195],
  ['half', 21_097],
  ['10K', 10_000],
  ['parkrun', 5000],
];
/** A watch reads a measured course a little short at times, and more often long. */
const READING = { shortest: 0.96, longest: 1.05 };
const TRAIL_CLIMB_PER_METRE = 0.025;

function suggestType(name: string, { distanceM, elevationGainM }: MeasuredRoute): RaceType {
  if (/\bparkrun\b/i.test(name)) return 'parkrun';
  if (/\btrail\b/i.test(name)) return 'trail';
  const course = COURSE_LENGTHS.find(
    ([, metres]) => distanceM >= metres * READING.shortest && distanceM <= metres * READING.longest,
  );
  return course?.[0] ?? ((elevationGainM ?? 0) / distanceM >= TRAIL_CLIMB_PER_METRE ? 'trail' : 'other');
}

/** What a recording says about its race, for filling the empty fields of the form. */
export function suggestRace(name: string | null, route: MeasuredRoute, timeZone: string): RaceSuggestion {
  const { startMs, elapsedSec } = route;
  const isTimed = elapsedSec && isTimedThroughout(route, 0, route.distanceM);
  return {
    name: name && splitCharacters(name).slice(0, RACE_NAME_MAX).join('').trim(),
    date: startMs === null ? null : wallClockAt(startMs, timeZone).slice(0, 10),
    type: suggestType(name ?? '', route),
    finishSeconds: isTimed ? Math.ceil(at(elapsedSec, elapsedSec.length - 1)) : null,
  };
}
