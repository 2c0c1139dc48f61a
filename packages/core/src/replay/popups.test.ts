import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { crowdAt, momentAt, races, SEEDED, straightRace } from '../../test/replayInputs';
import { contributorNames, planReplay, playingClip, popupMoments, preloadWindow, replayFrameAt } from '..';

/** The dot covers a metre every 6 ms. */
const evenTenK = (moments) => planReplay(straightRace([[10_000, 3000]], moments));

function popupsAt(plan, ms) {
  const { popupsFrom, popupsTo } = replayFrameAt(plan, ms);
  return plan.popups.slice(popupsFrom, popupsTo);
}

/** When the dot reaches a moment, found from frames alone. */
function passingMs(plan, race, moment) {
  const targetM = Math.min(moment.placedDistM, race.line.distM.at(-1));
  let [low, high] = [0, plan.runMs];
  while (high - low > 0.01) {
    const middle = (low + high) / 2;
    if (replayFrameAt(plan, middle).distM >= targetM) high = middle;
    else low = middle;
  }
  return low;
}

const forEveryRace = (check) =>
  fc.assert(
    fc.property(races, (race) => void check(planReplay(race), race)),
    SEEDED,
  );

describe('popups', () => {
  it('show every moment exactly once, up to four to a popup', () => {
    forEveryRace((plan, race) => {
      const ids = plan.popups.flatMap((popup) => popup.momentIds);
      expect(ids.toSorted()).toEqual(race.moments.map((moment) => moment.id).toSorted());
      expect(plan.popups.filter(({ momentIds }) => momentIds.length < 1 || momentIds.length > 4)).toEqual([]);
    });
  });

  it('stay for 3 s, two at most at a time, and are over before the end card', () => {
    forEveryRace((plan) => {
      for (const popup of plan.popups) {
        const shownAt = [-1, 0, 2999.9, 3000].map((ms) => popupsAt(plan, popup.startMs + ms).includes(popup));
        expect(shownAt).toEqual([popup.startMs === 0, true, true, false]);
        const together = popupsAt(plan, popup.startMs);
        expect(new Set(together.map(({ lane }) => lane)).size).toBe(together.length);
        expect(together.length === 1 || together.every(({ sharesScreen }) => sharesScreen)).toBe(true);
        expect(replayFrameAt(plan, popup.endMs - 1).phase).not.toBe('ended');
      }
    });
  });

  it('are never early, and a lone one is within 100 ms', () => {
    forEveryRace((plan, race) => {
      const passings = race.moments.map((moment) => ({ id: moment.id, ms: passingMs(plan, race, moment) }));
      for (const { id, ms } of passings) {
        const lateMs = plan.popups.find((popup) => popup.momentIds.includes(id)).startMs - ms;
        const isLone = passings.every((other) => other.id === id || Math.abs(other.ms - ms) > 3100);
        expect(lateMs).toBeGreaterThanOrEqual(0);
        if (isLone) expect(lateMs).toBeLessThanOrEqual(100);
      }
    });
  });

  it('never hold up the dot', () => {
    forEveryRace((plan, race) => expect(plan.track).toEqual(planReplay({ ...race, moments: [] }).track));
  });

  it('are loaded a few seconds ahead, and never all at once', () => {
    forEveryRace((plan) => {
      for (const { index, startMs } of plan.popups) {
        const { from, to } = preloadWindow(plan, startMs - 3000);
        expect([from <= index, index < to, to - from <= 6]).toEqual([true, true, true]);
      }
    });
  });

  it('gather neighbours, and leave others apart', () => {
    const plan = evenTenK([1000, 1020, 1050, 1300].map((metres) => momentAt(metres)));
    expect(plan.popups).toMatchObject([
      { startMs: 6300, momentIds: ['at-1000', 'at-1020', 'at-1050'] },
      { startMs: 7800, momentIds: ['at-1300'] },
    ]);
  });

  it('let a lone moment past a crowd that is still queuing', () => {
    const plan = evenTenK([...crowdAt(1000, 60), momentAt(2000)]);
    expect(popupsAt(plan, 12_000).flatMap((popup) => popup.momentIds)).toContain('at-2000');
    expect(plan.popups.at(-1).startMs).toBeGreaterThan(20_000);
  });

  it('play fifty at the finish as a sequence, in their order', () => {
    const crowd = crowdAt(10_000, 50, 'photo');
    const plan = evenTenK(crowd);
    expect(plan.popups.flatMap((popup) => popup.momentIds)).toEqual(crowd.map((moment) => moment.id));
    expect(plan.popups[0]).toMatchObject({ startMs: 60_000, atFinish: true });
    expect(plan.totalMs).toBe(81_000);
    expect([59_999, 60_000, 81_000].map((ms) => replayFrameAt(plan, ms).phase)).toEqual(['running', 'finale', 'ended']);
  });

  it('keep their times where nothing of the route is visible', () => {
    const line = { lat: [], lon: [], distM: [], eleM: [], elapsedSec: [] };
    const plan = planReplay({ line, distanceM: 5000, finishSeconds: 1500, moments: [momentAt(2500), momentAt(5000)] });
    expect(plan.popupStartsMs).toEqual([30_000, 60_000]);
  });

  it('pass over a moment whose file is gone', () => {
    const photo = momentAt(1000, 'kept', 'photo');
    const failed = { ...photo, id: 'failed', media: { ...photo.media, status: 'failed' } };
    const lost = { ...photo, id: 'lost' };
    const [popup] = evenTenK([failed, { ...photo, id: 'none', media: null }, lost, photo]).popups;
    const byId = new Map([photo, lost].map((moment) => [moment.id, moment]));
    expect(popup.momentIds).toEqual(['lost', 'kept']);
    expect(popupMoments(popup, byId, new Set(['lost']))).toEqual([photo]);
  });

  it('play the first clip that is ready', () => {
    const [clip, later] = crowdAt(0, 2, 'clip');
    const converting = { ...clip, media: { ...clip.media, status: 'processing', displayUrl: null } };
    expect(playingClip([momentAt(0, 'photo', 'photo'), converting, clip, later])).toBe(clip);
  });
});

it('names each contributor once on the end card', () => {
  const moments = ['Mum', 'Jo', 'mum', 'Jo'].map((nickname) => ({ nickname }));
  expect(contributorNames(moments)).toEqual(['Mum', 'Jo']);
});
