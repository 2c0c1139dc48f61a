import { useRef } from 'preact/hooks';

const SWIPE_PX = 56;

/** Touch handlers that report a sideways swipe: 1 towards the next item, -1 towards the previous. */
export function useSwipe(onSwipe?: (step: 1 | -1) => void) {
  const start = useRef<Touch | null>(null);
  return {
    onTouchStart(event: TouchEvent) {
      // Two fingers are a pinch, a drag on a zoomed page is a pan, and a clip has a scrubber to drag.
      const zoomed = (window.visualViewport?.scale ?? 1) > 1;
      const isSwipe = event.touches.length === 1 && !zoomed && !(event.target instanceof HTMLVideoElement);
      start.current = isSwipe ? event.touches.item(0) : null;
    },
    onTouchEnd(event: TouchEvent) {
      const end = event.changedTouches.item(0);
      if (!start.current || !end) return;
      const across = end.clientX - start.current.clientX;
      const down = end.clientY - start.current.clientY;
      if (Math.abs(across) > Math.max(SWIPE_PX, Math.abs(down))) onSwipe?.(across < 0 ? 1 : -1);
    },
  };
}
