import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { crowdAt, momentAt, races, SEEDED, sharedCourse, straightRace } from '../../test/replayInputs';
import { cheerType, fitCamera, placePopup, planReplay, replayFrameAt, toScreen, withPopupShelf } from '..';

const DOT_RADIUS = 10;
const insets = { top: 8, right: 8, bottom: 38, left: 8 };
const VIEWPORTS = [
  { width: 390, height: 580 },
  { width: 320, height: 380 },
  { width: 844, height: 260 },
  { width: 1440, height: 700 },
];

function stageFor(plan, viewport, zoomIn = 0) {
  const camera = fitCamera(plan.track, viewport, 32);
  return { camera: { ...camera, zoom: camera.zoom + zoomIn }, viewport, insets };
}

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

function faultsAt(plan, stage, ms) {
  const frame = replayFrameAt(plan, ms);
  const { x, y } = toScreen(stage.camera, stage.viewport, frame.x, frame.y);
  const dot = { left: x - DOT_RADIUS, top: y - DOT_RADIUS, width: DOT_RADIUS * 2, height: DOT_RADIUS * 2 };
  const cards = plan.popups.slice(frame.popupsFrom, frame.popupsTo).map((popup) => placePopup(plan, popup, stage, ms));
  const isOutside = ({ left, top, width, height }) =>
    Math.min(left - insets.left, top - insets.top) < -0.01 ||
    left + width > stage.viewport.width - insets.right + 0.01 ||
    top + height > stage.viewport.height - insets.bottom + 0.01;
  return [
    cards.some((card) => overlap(card, dot)) && `covers the dot at ${ms}`,
    cards.length === 2 && overlap(cards[0], cards[1]) && `covers the other at ${ms}`,
    cards.some(isOutside) && `is outside at ${ms}`,
    cards.some((card) => Math.min(card.width, card.height) < 44) && `is too small to tap at ${ms}`,
  ].filter(Boolean);
}

describe('a popup', () => {
  it('stays on screen and off the dot and the other popup, on any screen and zoomed in', () => {
    fc.assert(
      fc.property(races, fc.constantFrom(...VIEWPORTS), fc.constantFrom(0, 0, 1.5), (race, viewport, zoomIn) => {
        const plan = planReplay(race);
        const stage = stageFor(plan, viewport, zoomIn);
        const times = plan.popups.flatMap(({ startMs }) => [0, 333, 1111, 1999, 2999].map((ms) => startMs + ms));
        expect(times.flatMap((ms) => faultsAt(plan, stage, ms))).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('holds still beside its place and points at it', () => {
    const plan = planReplay({ ...sharedCourse({}), finishSeconds: 3000, moments: [momentAt(4000, 'a', 'photo')] });
    const stage = stageFor(plan, VIEWPORTS[0]);
    const [popup] = plan.popups;
    const placed = placePopup(plan, popup, stage, popup.startMs);
    const { x, y, length, angle } = placed.pointer;
    const dot = replayFrameAt(plan, popup.startMs);
    const place = toScreen(stage.camera, stage.viewport, dot.x, dot.y);
    expect([x + length * Math.cos(angle), y + length * Math.sin(angle)]).toEqual([
      expect.closeTo(place.x, 1),
      expect.closeTo(place.y, 1),
    ]);
    expect(length).toBeLessThan(110);
    expect(placePopup(plan, popup, stage, popup.endMs - 1)).toEqual(placed);
  });

  it('takes the empty ground beside a narrow route, and leaves the route in view', () => {
    const plan = planReplay(straightRace([[10_000, 3000]], crowdAt(3000, 4, 'photo')));
    const { left, width } = placePopup(plan, plan.popups[0], stageFor(plan, VIEWPORTS[3]), 0);
    expect(left > 720 || left + width < 720).toBe(true);
  });

  it('sets a short cheer large, and cuts a long one at the lines that fit', () => {
    const tile = { width: 154, height: 120 };
    expect(cheerType('Go on!', tile, 1, true).fontSize).toBe(24);
    expect(cheerType('Go on! '.repeat(40), tile, 1, true)).toMatchObject({ fontSize: 13, lines: 5 });
  });

  it.each([
    ['photo', 2],
    ['cheer', 1],
  ])('lays four of kind %s out in %i columns', (kind, columns) => {
    const plan = planReplay({ ...sharedCourse({}), finishSeconds: 3000, moments: crowdAt(4000, 4, kind) });
    expect(placePopup(plan, plan.popups[0], stageFor(plan, VIEWPORTS[3]), 0).columns).toBe(columns);
  });
});

describe('the shelf for popups', () => {
  const padding = { top: 32, right: 32, bottom: 76, left: 32 };
  const [upright, , sideways] = VIEWPORTS;
  const loop = sharedCourse({ seed: 4 });
  const moments = [2000, 5000, 8000].map((metres) => momentAt(metres, undefined, 'photo'));

  it('lets photos show beneath a loop on an upright phone', () => {
    const plan = planReplay({ ...loop, finishSeconds: 3000, moments });
    const camera = fitCamera(plan.track, upright, withPopupShelf(plan, upright, padding));
    const routeFoot = toScreen(camera, upright, 0, Math.max(...plan.track.y)).y;
    const tops = plan.popups.map(
      (popup) => placePopup(plan, popup, { camera, viewport: upright, insets }, popup.startMs).top,
    );
    expect(tops.map((top) => top > routeFoot)).toEqual([true, true, true]);
  });

  it.each([
    ['a race with no moments', { ...loop, finishSeconds: 3000, moments: [] }, upright],
    ['a phone on its side', { ...loop, finishSeconds: 3000, moments }, sideways],
    ['a route that needs the height', straightRace([[10_000]], moments), upright],
  ])('is not made for %s', (_, race, viewport) => {
    expect(withPopupShelf(planReplay(race), viewport, padding)).toEqual(padding);
  });
});
