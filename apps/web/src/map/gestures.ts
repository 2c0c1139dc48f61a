import type { MapPoint } from '@race-story/core';
import type { CameraRig } from './CameraRig';

/** A press that moves less than this is a tap, and is left to the pin under it. */
const DRAG_START_PX = 5;
const WHEEL_REST_MS = 150;
/** A trackpad pinch arrives as a wheel with Ctrl held, in far smaller steps than a mouse wheel's. */
const WHEEL_PX_PER_ZOOM = { wheel: 300, pinch: 80 };
const WHEEL_LINE_PX = 32;

/** The middle of the fingers and how far apart they are. One finger has no spread to change, so it counts as 1. */
function grip(fingers: Map<number, MapPoint>): MapPoint & { spread: number } {
  const [a = { x: 0, y: 0 }, b = a] = fingers.values();
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, spread: Math.hypot(a.x - b.x, a.y - b.y) || 1 };
}

/**
 * Drag, pinch, wheel and double tap. A map `inPage` leaves a plain wheel and a one-finger swipe up or down to the
 * page, so that it never traps scrolling. Returns the function that detaches it all.
 */
export function attachGestures(surface: HTMLElement, rig: CameraRig, inPage: boolean): () => void {
  const listening = new AbortController();
  const fingers = new Map<number, MapPoint>();
  let dragging = false;
  let wheelRest: ReturnType<typeof setTimeout> | undefined;

  function on<Name extends keyof HTMLElementEventMap>(name: Name, handle: (event: HTMLElementEventMap[Name]) => void) {
    surface.addEventListener(name, handle, { signal: listening.signal, passive: false });
  }

  function pointOf({ clientX, clientY }: MouseEvent): MapPoint {
    const { left, top } = surface.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function lift({ pointerId }: PointerEvent) {
    fingers.delete(pointerId);
    if (fingers.size > 0 || !dragging) return;
    dragging = false;
    rig.settle();
  }

  on('pointerdown', (event) => {
    if (event.button === 0) fingers.set(event.pointerId, pointOf(event));
  });
  on('pointermove', (event) => {
    const last = fingers.get(event.pointerId);
    if (!last) return;
    const point = pointOf(event);
    const [dx, dy] = [Math.abs(point.x - last.x), Math.abs(point.y - last.y)];
    // The browser sends a few moves before it takes an upright swipe for the page.
    const isPageSwipe = inPage && event.pointerType === 'touch' && fingers.size === 1 && dy > dx;
    if (!dragging && (isPageSwipe || Math.hypot(dx, dy) < DRAG_START_PX)) return;
    dragging = true;
    surface.setPointerCapture(event.pointerId);
    const before = grip(fingers);
    const after = grip(fingers.set(event.pointerId, point));
    rig.drag(before, after, after.spread / before.spread);
  });
  on('pointerup', lift);
  on('pointercancel', lift);
  on('pointerleave', lift);
  // Safari scrolls the page with two fingers even under `touch-action: pan-y`.
  on('touchmove', (event) => {
    if (event.touches.length > 1 && event.cancelable) event.preventDefault();
  });
  on('dblclick', (event) => rig.zoomBy(2, pointOf(event)));
  on('wheel', (event) => {
    if (inPage && !event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_PX);
    const isPinch = event.ctrlKey && Math.abs(pixels) < WHEEL_LINE_PX;
    const focus = pointOf(event);
    rig.drag(focus, focus, 2 ** (-pixels / WHEEL_PX_PER_ZOOM[isPinch ? 'pinch' : 'wheel']));
    clearTimeout(wheelRest);
    wheelRest = setTimeout(() => rig.settle(), WHEEL_REST_MS);
  });

  return () => {
    listening.abort();
    clearTimeout(wheelRest);
  };
}
