import { toScreen } from '@race-story/core';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { CameraRig } from '../map/CameraRig';
import { moveTo } from '../map/motion';
import { useWatched } from '../map/watch';
import type { Playback } from './Playback';

export function Dot({ playback, rig }: { playback: Playback; rig: CameraRig }) {
  const dot = useRef<HTMLDivElement>(null);
  const arrived = useWatched(playback, () => playback.frame.phase !== 'running');

  useLayoutEffect(() => {
    function place() {
      const { x, y } = toScreen(rig.camera, rig.viewport, playback.frame.x, playback.frame.y);
      moveTo(dot.current, x, y);
    }
    const stops = [playback.watch(place), rig.watch(place)];
    return () => stops.forEach((stop) => stop());
  }, [playback, rig]);

  return (
    <div ref={dot} class="replay-dot" data-testid="replay-dot">
      {arrived && <span class="replay-burst" />}
    </div>
  );
}
