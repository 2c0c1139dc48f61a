import {
  palette,
  positionOf,
  toScreen,
  traceLine,
  valueAtPosition,
  type MapCamera,
  type MapPoint,
  type Viewport,
} from '@race-story/core';
import { useLayoutEffect, useMemo, useRef } from 'preact/hooks';
import type { Playback } from './Playback';

/** The bright stretch behind the dot. It also shows progress on a lap whose line is filled in already. */
const TAIL_PX = 56;
/** The filled line grows in steps this long, out of sight under the tail, since each step repaints the whole route. */
const FILL_STEP_PX = 48;
/** The dot hides a gap this long between itself and its tail. */
const TAIL_STEP_PX = 3;

/** The route as SVG: pale ahead of the dot, filled in behind it. Most frames change nothing here. */
export function Trail({ playback, camera, viewport }: { playback: Playback; camera: MapCamera; viewport: Viewport }) {
  const { track } = playback.plan;
  const trace = useMemo(() => traceLine(track, camera, viewport), [track, camera, viewport]);
  const group = useRef<SVGGElement>(null);

  useLayoutEffect(() => {
    const parts = group.current?.querySelectorAll('.replay-filled, .replay-tail, linearGradient') ?? [];
    const set = (selector: string, name: string, value: string | number) =>
      parts.forEach((part) => part.matches(selector) && part.setAttribute(name, String(value)));
    const pixelsAt = (position: number): MapPoint =>
      toScreen(camera, viewport, valueAtPosition(track.x, position), valueAtPosition(track.y, position));
    let filledPx = NaN;
    let tailPx = NaN;

    return playback.watch(() => {
      const lengthPx = valueAtPosition(trace.lengthAt, playback.frame.position);
      const nextTailPx = lengthPx - (lengthPx % TAIL_STEP_PX);
      if (nextTailPx === tailPx) return;
      tailPx = nextTailPx;

      const [from, to] = [positionOf(trace.lengthAt, tailPx - TAIL_PX), positionOf(trace.lengthAt, tailPx)];
      const [end, head] = [pixelsAt(from), pixelsAt(to)];
      const points = [end];
      for (let vertex = Math.ceil(from); vertex < to; vertex++) points.push(pixelsAt(vertex));
      set('.replay-tail', 'points', [...points, head].map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '));
      for (const [name, value] of Object.entries({ x1: end.x, y1: end.y, x2: head.x, y2: head.y })) {
        set('linearGradient', name, value.toFixed(1));
      }

      const nextFilledPx = tailPx - (tailPx % FILL_STEP_PX);
      if (nextFilledPx !== filledPx) set('.replay-filled', 'stroke-dasharray', `${nextFilledPx} ${trace.length + 1}`);
      filledPx = nextFilledPx;
    });
  }, [playback, track, trace, camera, viewport]);

  return (
    <g ref={group}>
      <linearGradient id="replay-tail" gradientUnits="userSpaceOnUse">
        <stop stop-color={palette.routeBlue} />
        <stop offset="1" stop-color={palette.lime} />
      </linearGradient>
      <path class="map-casing replay-ahead" d={trace.path} />
      <path class="map-line replay-ahead" d={trace.path} />
      <path class="map-casing replay-filled" d={trace.path} />
      <polyline class="map-casing replay-tail" />
      <path class="map-line replay-filled" d={trace.path} />
      <polyline class="map-line replay-tail" />
    </g>
  );
}
