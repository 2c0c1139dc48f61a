import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { crowdAt, momentAt, races, SEEDED, straightRace } from '../../test/replayInputs';
import { musicPositionMs, musicVolumeAt, planReplay, scrubberFraction, scrubberMarks, scrubberTime } from '..';

const tenK = (moments) => planReplay(straightRace([[10_000, 3000]], moments));

describe('the scrubber', () => {
  it('maps places to times and back, from end to end', () => {
    fc.assert(
      fc.property(races, fc.double({ min: 0, max: 1, noNaN: true }), (race, fraction) => {
        const plan = planReplay(race);
        expect(scrubberFraction(plan, scrubberTime(plan, fraction))).toBeCloseTo(fraction, 9);
        expect([scrubberTime(plan, -1), scrubberTime(plan, 2)]).toEqual([0, plan.totalMs]);
      }),
      SEEDED,
    );
  });

  it('keeps three quarters for the run however long the finish-line sequence is', () => {
    const plan = tenK(crowdAt(10_000, 800));
    expect(scrubberFraction(plan, plan.runMs)).toBe(0.75);
  });

  it('marks the popups, with no two marks touching', () => {
    expect(scrubberMarks(tenK([momentAt(2500), momentAt(5000)]), 300)).toEqual([0.25, 0.5]);
    const marks = scrubberMarks(tenK(crowdAt(10_000, 800)), 300);
    expect(Math.min(...marks.slice(1).map((mark, index) => (mark - marks[index]) * 300))).toBeGreaterThanOrEqual(7);
  });
});

describe('the music', () => {
  it('fades out with the end of the whole replay, not with the run', () => {
    const plan = tenK(crowdAt(10_000, 50));
    const times = [0, plan.runMs, plan.totalMs - 1500, plan.totalMs];
    expect(times.map((ms) => musicVolumeAt(plan, ms))).toEqual([1, 1, 0.25, 0]);
  });

  it('loops', () => {
    expect(musicPositionMs(95_000, 40)).toBe(15_000);
  });
});
