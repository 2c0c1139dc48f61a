import type { TargetedPointerEvent } from 'preact';
import type { Playback } from './Playback';

type Press = TargetedPointerEvent<HTMLElement>;

/** Makes an element scrub the replay. `timeAt` is given how far across it the pointer is, from 0 to 1. */
export function scrubHandlers(playback: Playback, timeAt: (fraction: number) => number) {
  function follow({ currentTarget, clientX }: Press) {
    const { left, width } = currentTarget.getBoundingClientRect();
    playback.hold(true, timeAt((clientX - left) / width));
  }
  const release = () => playback.held && playback.hold(false);
  return {
    onPointerDown(event: Press) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      follow(event);
    },
    onPointerMove(event: Press) {
      if (playback.held) follow(event);
    },
    onPointerUp: release,
    onPointerCancel: release,
  };
}
