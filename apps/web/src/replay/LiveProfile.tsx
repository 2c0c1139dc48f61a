import { profileDistanceAt, profilePoint, replayTimeAtDistance } from '@race-story/core';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { moveTo } from '../map/motion';
import { ProfileAxis, ProfileDrawing } from '../map/ProfileDrawing';
import { useProfile } from '../map/useProfile';
import { useSize } from '../map/useSize';
import type { Playback } from './Playback';
import { scrubHandlers } from './scrubbing';

/** The elevation profile carrying the runner's dot. Dragging on it scrubs. */
export function LiveProfile({ playback }: { playback: Playback }) {
  const { plan } = playback;
  const box = useRef<HTMLDivElement>(null);
  const veil = useRef<HTMLSpanElement>(null);
  const dot = useRef<HTMLSpanElement>(null);
  const profile = useProfile(plan.track, useSize(box));

  useLayoutEffect(() => {
    if (!profile) return;
    return playback.watch(() => {
      const { x, y } = profilePoint(profile.series, profile.shape.scale, playback.frame.distM);
      moveTo(veil.current, x, 0);
      moveTo(dot.current, x, y);
    });
  }, [playback, profile]);

  function timeAt(fraction: number): number {
    const scale = profile?.shape.scale;
    return scale ? replayTimeAtDistance(plan, profileDistanceAt(scale, fraction * scale.width)) : playback.frame.ms;
  }

  return (
    <div class="replay-profile">
      <div ref={box} class="replay-heights" data-testid="replay-profile" {...scrubHandlers(playback, timeAt)}>
        {profile && <ProfileDrawing shape={profile.shape} />}
        <span ref={veil} class="replay-veil" />
        <span ref={dot} class="replay-dot" />
      </div>
      {profile && <ProfileAxis shape={profile.shape} />}
    </div>
  );
}
