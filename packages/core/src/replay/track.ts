import { clamp } from '../map/columns';
import { metresPerWorldUnit, projectLine, type ProjectedLine } from '../map/mercator';
import type { ReplayInput, ReplayTrack } from './types';

/** Slower than this many times the usual pace is standing still, and faster by as much is a fault in the times. */
const PACE_RANGE = 4;
const LONGEST_STOP_MS = 1000;
/** All stops together take at most this share of the run. */
const STOPS_SHARE = 0.1;
/** A wait before the runner has gone this far is the start pen, and the replay does not wait in it. */
const START_PEN_M = 50;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** The change at each entry from the one before. The first is 0. */
const stepsOf = (column: readonly number[]) => column.map((value, index) => value - (column[index - 1] ?? value));

function runningTotals(steps: readonly number[]): number[] {
  let total = 0;
  return steps.map((step) => (total += step));
}

/** Seconds per metre: the median of even stretches, which neither stops nor dense points can sway. */
function usualPace(distM: readonly number[], elapsedSec: readonly number[]): number {
  const stretchM = ((distM.at(-1) ?? 0) - (distM[0] ?? 0)) / 50;
  const paces: number[] = [];
  let from = 0;
  distM.forEach((distance, index) => {
    const lengthM = distance - (distM[from] ?? 0);
    if (lengthM <= 0 || lengthM < stretchM) return;
    paces.push(((elapsedSec[index] ?? 0) - (elapsedSec[from] ?? 0)) / lengthM);
    from = index;
  });
  return paces.sort((a, b) => a - b)[Math.floor(paces.length / 2)] ?? 0;
}

/** The seconds of each step that were spent moving. Wandering on the spot adds distance, so ground gained decides. */
function movingSteps(distM: readonly number[], elapsedSec: readonly number[], line: ProjectedLine, pace: number) {
  const [metres, across, down] = [stepsOf(distM), stepsOf(line.x), stepsOf(line.y)];
  const metresPerUnit = metresPerWorldUnit(line.y[0] ?? 0);
  return stepsOf(elapsedSec).map((seconds, index) => {
    const lengthM = metres[index] ?? 0;
    const gainedM = Math.min(Math.hypot(across[index] ?? 0, down[index] ?? 0) * metresPerUnit, lengthM);
    const fastest = (lengthM * pace) / PACE_RANGE;
    return clamp(seconds, fastest, Math.max(gainedM * pace * PACE_RANGE, fastest));
  });
}

/** The replay time that each step spends standing. One stop may span many steps, and is squeezed as a whole. */
function squeezeStops(stoppedMs: readonly number[], distM: readonly number[], runMs: number): number[] {
  const squeezed = stoppedMs.map(() => 0);
  for (let from = 0; from < stoppedMs.length; from++) {
    let to = from;
    while ((stoppedMs[to] ?? 0) > 0) to++;
    if (to === from) continue;
    const inStartPen = (distM[from - 1] ?? 0) - (distM[0] ?? 0) < START_PEN_M;
    const afterFinish = distM[from - 1] === distM.at(-1);
    const share = inStartPen || afterFinish ? 0 : Math.min(LONGEST_STOP_MS / sum(stoppedMs.slice(from, to)), 1);
    for (; from < to; from++) squeezed[from] = (stoppedMs[from] ?? 0) * share;
  }
  const share = Math.min((runMs * STOPS_SHARE) / sum(squeezed), 1);
  return squeezed.map((ms) => ms * share);
}

function timeSteps(distM: readonly number[], elapsedSec: readonly number[], moving: number[], runMs: number) {
  const movingSec = sum(moving);
  const stoppedMs = stepsOf(elapsedSec).map(
    (seconds, index) => (Math.max(seconds - (moving[index] ?? 0), 0) * runMs) / movingSec,
  );
  const stops = squeezeStops(stoppedMs, distM, runMs);
  const msPerSec = (runMs - sum(stops)) / movingSec;
  const totals = runningTotals(moving.map((seconds, index) => seconds * msPerSec + (stops[index] ?? 0)));
  // Dividing by the last total makes the arrival exact, whatever rounding gathered on the way.
  const lastMs = totals.at(-1) ?? runMs;
  return totals.map((ms) => (ms / lastMs) * runMs);
}

/** Times the dot along a line that has some length. */
export function planTrack(
  { line, distanceM, finishSeconds }: Omit<ReplayInput, 'moments'>,
  runMs: number,
): ReplayTrack {
  const { distM, eleM } = line;
  const projected = projectLine(line);
  const pace = line.elapsedSec ? usualPace(distM, line.elapsedSec) : 0;
  const lastM = distM.at(-1) ?? 0;

  if (!line.elapsedSec || pace <= 0) {
    const firstM = distM[0] ?? 0;
    const clockSec = distM.map((metres) => Math.min(metres / distanceM, 1) * finishSeconds);
    const atMs = distM.map((metres) => ((metres - firstM) / (lastM - firstM)) * runMs);
    return { ...projected, atMs, distM, eleM, clockSec, movingSec: clockSec };
  }

  const moving = movingSteps(distM, line.elapsedSec, projected, pace);
  // The watch and the official clock seldom agree, and a hidden end has no times: it is taken at the usual pace.
  const recordedSec = (line.elapsedSec.at(-1) ?? 0) + Math.max(distanceM - lastM, 0) * pace;
  return {
    ...projected,
    atMs: timeSteps(distM, line.elapsedSec, moving, runMs),
    distM,
    eleM,
    clockSec: line.elapsedSec.map((seconds) => (seconds / recordedSec) * finishSeconds),
    movingSec: runningTotals(moving),
  };
}
