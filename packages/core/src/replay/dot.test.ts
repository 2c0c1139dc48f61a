import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { races, SEEDED, sharedCourse, straightRace } from '../../test/replayInputs';
import { planReplay, replayFrameAt, replayTimeAtDistance, toLatLon } from '..';

const kilometres = (count, seconds) => Array.from({ length: count }, () => [1000, seconds]);
const msBetween = (plan, fromM, toM) => replayTimeAtDistance(plan, toM) - replayTimeAtDistance(plan, fromM);

describe('the dot', () => {
  it.each([
    [5000, 60_000],
    [30_000, 60_000],
    [30_001, 120_000],
    [160_000, 120_000],
  ])('covers %i m in %i ms', (metres, runMs) => {
    const plan = planReplay(straightRace([[metres, metres * 0.3]]));
    expect(replayFrameAt(plan, runMs - 1).distM).toBeLessThan(metres);
    expect(replayFrameAt(plan, runMs)).toMatchObject({ distM: metres, phase: 'ended' });
  });

  it('never goes back, stays on the visible line and lands on the result', () => {
    fc.assert(
      fc.property(races, (race) => {
        const plan = planReplay(race);
        const frames = Array.from({ length: 200 }, (_, step) => replayFrameAt(plan, (plan.runMs * step) / 200));
        const fault = frames.find((frame, index) => {
          const before = frames[index - 1] ?? frame;
          const inOrder = frame.distM >= before.distM && frame.clockSec >= before.clockSec - 1e-6;
          const onLine = frame.distM >= race.line.distM[0] && frame.distM <= race.line.distM.at(-1);
          const sound = Number.isFinite(frame.x + frame.y + frame.paceSecPerKm) && frame.paceSecPerKm > 0;
          return !(inOrder && onLine && sound && frame.clockSec <= race.finishSeconds + 1e-6);
        });
        expect(fault).toBeUndefined();
        const last = replayFrameAt(plan, plan.runMs);
        expect(last).toMatchObject({ distM: race.distanceM, clockSec: race.finishSeconds });
        expect(toLatLon(last.x, last.y).lat).toBeCloseTo(race.line.lat.at(-1), 8);
      }),
      SEEDED,
    );
  });

  it('is under way in the first frames', () => {
    fc.assert(
      fc.property(races, (race) => replayFrameAt(planReplay(race), 50).distM > race.line.distM[0]),
      SEEDED,
    );
  });

  it('gives the same frame for a time whatever was read before, and from a plan sent as JSON', () => {
    fc.assert(
      fc.property(races, fc.array(fc.nat(130_000), { minLength: 1 }), (race, times) => {
        const plan = planReplay(race);
        const copy = JSON.parse(JSON.stringify(plan));
        const backwards = times.toReversed().map((ms) => replayFrameAt(copy, ms));
        expect(times.map((ms) => replayFrameAt(plan, ms))).toEqual(backwards.toReversed());
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  it('climbs as slowly as the runner did, and shows that pace', () => {
    const plan = planReplay(straightRace([...kilometres(4, 300), [1000, 900], ...kilometres(5, 300)]));
    expect(msBetween(plan, 4000, 5000) / msBetween(plan, 1000, 2000)).toBeCloseTo(3);
    expect(replayFrameAt(plan, replayTimeAtDistance(plan, 4500)).paceSecPerKm).toBeCloseTo(900);
  });

  it('squeezes an hour at an aid station into a second, while the clock counts all of it', () => {
    const standing = Array.from({ length: 60 }, () => [0, 60]);
    const plan = planReplay(straightRace([...kilometres(5, 300), ...standing, ...kilometres(5, 300)]));
    const arrivalMs = replayTimeAtDistance(plan, 5000);
    expect(msBetween(plan, 5000, 5000.001)).toBeCloseTo(1000, 0);
    expect(replayFrameAt(plan, arrivalMs + 1000).clockSec).toBeCloseTo(1500 + 3600, 0);
    expect(replayFrameAt(plan, arrivalMs + 500).paceSecPerKm).toBeCloseTo(300);
  });

  it('spends at most a tenth of the run on stops', () => {
    const plan = planReplay(straightRace(kilometres(25, 300).flatMap((leg) => [leg, [0, 600]])));
    expect(msBetween(plan, 0, 1000) * 25).toBeCloseTo(54_000);
  });

  it('does not wait in the start pen or after the finish', () => {
    const plan = planReplay(straightRace([[0, 900], ...kilometres(10, 300), [0, 900]]));
    expect(replayFrameAt(plan, 60).distM).toBeCloseTo(10);
    expect(replayTimeAtDistance(plan, 10_000)).toBeCloseTo(60_000);
  });

  it('glides across points that share a time', () => {
    const plan = planReplay(straightRace([...kilometres(5, 300), [1000, 0], ...kilometres(5, 300)]));
    expect(msBetween(plan, 5000, 6000)).toBeGreaterThan(1000);
  });

  it('runs an untimed track at an even speed, between however few points', () => {
    const plan = planReplay(straightRace([[100], [9000], [900]]));
    expect(replayFrameAt(plan, 15_000)).toMatchObject({
      distM: expect.closeTo(2500),
      clockSec: expect.closeTo(750),
      paceSecPerKm: expect.closeTo(300),
      eleM: expect.closeTo(25),
    });
  });

  it('starts where a trimmed line starts, and is timed by the whole race', () => {
    const course = sharedCourse({ distanceM: 30_200 });
    const plan = planReplay({ ...course, finishSeconds: 9000, moments: [] });
    expect(replayFrameAt(plan, 0).distM).toBeGreaterThanOrEqual(200);
    expect(plan.runMs).toBe(120_000);
  });

  it('still counts the figures where nothing of the route is visible', () => {
    const line = { lat: [], lon: [], distM: [], eleM: null, elapsedSec: null };
    const plan = planReplay({ line, distanceM: 5000, finishSeconds: 1500, moments: [] });
    expect(plan.hasLine).toBe(false);
    expect(replayFrameAt(plan, 30_000)).toMatchObject({ distM: 2500, clockSec: 750, eleM: null });
  });
});
