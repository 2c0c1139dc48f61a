import { toScreen, type MapCamera, type MapInsets, type Viewport } from '../map/camera';
import { clamp } from '../map/columns';
import type { MapPoint } from '../map/mercator';
import { POPUP_CAPTION_HEIGHT } from './cardSize';
import { replayDotAt } from './frame';
import type { ReplayPlan, ReplayPopup } from './types';

/** The map that popups are shown over. */
export interface PopupStage {
  camera: MapCamera;
  viewport: Viewport;
  /** Edges to keep clear: a margin, plus any buttons or credits that lie over the map. */
  insets: MapInsets;
}

/** A card's box, in pixels from the viewport's top left. */
export interface PopupPlacement extends Viewport {
  left: number;
  top: number;
  /** How many tiles go in a row. A last tile that is alone in its row fills it. */
  columns: number;
  /** 1 on a phone, and up to 1.5 on a large screen. Text and the caption strip grow by it; the box already has. */
  scale: number;
  /** The dot leaves it no lasting room, so it must be placed again at each multiple of `POPUP_DODGE_MS`. */
  dodges: boolean;
  /** The popup's place on the route. */
  anchor: MapPoint;
  /** A line from just inside the card (`x`, `y`) to the anchor, drawn under card and dot. `angle` is in radians. */
  pointer: { x: number; y: number; length: number; angle: number };
}

/** Edges in pixels. */
type Box = MapInsets;

/** The dot's radius with its halo, and a little air. */
const DOT_CLEARANCE = 20;
const LANE_GAP = 8;
const SMALLEST_CARD = { width: 124, height: 104 };
const TRAIL_SAMPLES = 24;
/** With the map magnified the dot may cross the whole screen in one popup. The card then dodges it this often. */
export const POPUP_DODGE_MS = 250;

/** The dot's pixels at even steps between two times. */
function trail(plan: ReplayPlan, stage: PopupStage, fromMs: number, toMs: number): MapPoint[] {
  'worklet';
  const points: MapPoint[] = [];
  for (let sample = 0; sample <= TRAIL_SAMPLES; sample++) {
    const dot = replayDotAt(plan, fromMs + ((toMs - fromMs) * sample) / TRAIL_SAMPLES);
    points.push(toScreen(stage.camera, stage.viewport, dot.x, dot.y));
  }
  return points;
}

/** The room that the dot needs at all of these points. */
function boxAround(points: readonly MapPoint[]): Box {
  'worklet';
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x - DOT_CLEARANCE);
    box.top = Math.min(box.top, y - DOT_CLEARANCE);
    box.right = Math.max(box.right, x + DOT_CLEARANCE);
    box.bottom = Math.max(box.bottom, y + DOT_CLEARANCE);
  }
  return box;
}

/** Popups that share the screen take half of it each, so neither needs to know where the other is. */
function territory(popup: ReplayPopup, { viewport, insets }: PopupStage): Box {
  'worklet';
  const all = { ...insets, right: viewport.width - insets.right, bottom: viewport.height - insets.bottom };
  if (!popup.sharesScreen) return all;
  if (all.right - all.left > all.bottom - all.top) {
    const middle = (all.left + all.right) / 2;
    return popup.lane === 0 ? { ...all, right: middle - LANE_GAP / 2 } : { ...all, left: middle + LANE_GAP / 2 };
  }
  const middle = (all.top + all.bottom) / 2;
  return popup.lane === 0 ? { ...all, bottom: middle - LANE_GAP / 2 } : { ...all, top: middle + LANE_GAP / 2 };
}

/** The largest boxes that are left of `rooms` above, below and beside an obstacle. They may overlap. */
function roomsAround(rooms: readonly Box[], obstacle: Box): Box[] {
  'worklet';
  return rooms
    .flatMap((room) => [
      { ...room, bottom: Math.min(room.bottom, obstacle.top) },
      { ...room, top: Math.max(room.top, obstacle.bottom) },
      { ...room, right: Math.min(room.right, obstacle.left) },
      { ...room, left: Math.max(room.left, obstacle.right) },
    ])
    .filter((room) => room.right > room.left && room.bottom > room.top);
}

/** What a card is placed by: its ideal size, its place, and points along the route, which it would rather not hide. */
interface Wish {
  size: Viewport;
  anchor: MapPoint;
  route: MapPoint[];
}

/** The card that keeps most of its size, hides least and is nearest, or null if every room is under `smallest`. */
function bestCard(rooms: readonly Box[], { size, anchor, route }: Wish, smallest: Viewport): Box | null {
  'worklet';
  let best: Box | null = null;
  let bestScore = -Infinity;
  for (const room of rooms) {
    const width = Math.min(size.width, room.right - room.left);
    const height = Math.min(size.height, room.bottom - room.top);
    if (width < Math.min(smallest.width, size.width) || height < Math.min(smallest.height, size.height)) continue;
    const left = clamp(anchor.x - width / 2, room.left, room.right - width);
    const top = clamp(anchor.y - height / 2, room.top, room.bottom - height);
    const away = Math.hypot(
      anchor.x - clamp(anchor.x, left, left + width),
      anchor.y - clamp(anchor.y, top, top + height),
    );
    const hidden = route.filter(({ x, y }) => x > left && x < left + width && y > top && y < top + height);
    // Hiding the route costs a card at most half its worth, so a much smaller one never wins by hiding nothing.
    const worth = Math.max(1 - (2 * hidden.length) / route.length, 0.5);
    const score = (worth * width * height) / (size.width * size.height) - away / 1000;
    if (score <= bestScore) continue;
    best = { left, top, right: left + width, bottom: top + height };
    bestScore = score;
  }
  return best;
}

function bestColumns(popup: ReplayPopup, width: number, height: number): number {
  'worklet';
  const count = popup.momentIds.length;
  const misfit = (columns: number) =>
    Math.abs(Math.log(width / columns / (Math.max(height, 1) / Math.ceil(count / columns)) / popup.tileAspect));
  return [1, Math.min(2, count), count].reduce((best, columns) => (misfit(columns) < misfit(best) ? columns : best));
}

/**
 * Where a popup goes: near its place, inside the insets, and clear of the dot and of the other popup. The answer is
 * the same for the popup's whole life unless the stage changes or the dot leaves it no room, when it can change at
 * each multiple of `POPUP_DODGE_MS`.
 */
export function placePopup(plan: ReplayPlan, popup: ReplayPopup, stage: PopupStage, ms: number): PopupPlacement {
  'worklet';
  const { viewport } = stage;
  const scale = clamp(Math.min(viewport.width, viewport.height) / 440, 1, 1.5);
  const size = { width: popup.size.width * scale, height: popup.size.height * scale };
  const anchor = toScreen(stage.camera, viewport, popup.x, popup.y);
  const whole = territory(popup, stage);
  const wish = { size, anchor, route: trail(plan, stage, 0, plan.runMs) };
  const clearOfDot = (fromMs: number, toMs: number) =>
    roomsAround([whole], boxAround(trail(plan, stage, fromMs, toMs)));
  const clear = plan.hasLine ? clearOfDot(popup.startMs, popup.endMs) : [whole];
  const aside = plan.hasLine ? roomsAround(clear, boxAround([anchor])) : clear;
  const offRoute = plan.hasLine ? roomsAround(aside, boxAround(wish.route)) : [];
  const sliceMs = Math.floor(ms / POPUP_DODGE_MS) * POPUP_DODGE_MS;
  const steady = bestCard([...aside, ...offRoute], wish, SMALLEST_CARD) ?? bestCard(clear, wish, SMALLEST_CARD);
  const card =
    steady ?? bestCard(clearOfDot(sliceMs, sliceMs + POPUP_DODGE_MS), wish, { width: 1, height: 1 }) ?? whole;

  const width = card.right - card.left;
  const height = card.bottom - card.top;
  // Starting inside the card hides the pointer's root and keeps it off the rounded corners.
  const inset = Math.min(24, width / 2, height / 2);
  const x = clamp(anchor.x, card.left + inset, card.right - inset);
  const y = clamp(anchor.y, card.top + inset, card.bottom - inset);
  return {
    left: card.left,
    top: card.top,
    width,
    height,
    columns: bestColumns(popup, width, height - POPUP_CAPTION_HEIGHT * scale),
    scale,
    dodges: steady === null,
    anchor,
    pointer: { x, y, length: Math.hypot(anchor.x - x, anchor.y - y), angle: Math.atan2(anchor.y - y, anchor.x - x) },
  };
}

const SPOT_GAP_PX = 18;

/** SVG path data, to be stroked with round caps: a spot wherever someone was waiting, thinned so that none touch. */
export function popupSpotsPath(plan: ReplayPlan, camera: MapCamera, viewport: Viewport): string {
  const spots: MapPoint[] = [];
  for (const popup of plan.popups) {
    if (popup.atFinish) continue;
    const spot = toScreen(camera, viewport, popup.x, popup.y);
    if (spots.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) >= SPOT_GAP_PX)) spots.push(spot);
  }
  return spots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join('');
}
