import { clamp, replayFrameAt, type ReplayFrame, type ReplayPhase, type ReplayPlan } from '@race-story/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MusicCue } from '../../../services/audio';

export interface Scrub {
  /** A worklet: holds the clock at a time for as long as a finger is down. */
  moveTo: (ms: number) => void;
  /** A worklet. A replay that was playing goes on from there. */
  release: () => void;
}

export interface PlaybackActions {
  play: () => void;
  pause: () => void;
  toggle: () => void;
  seekTo: (ms: number) => void;
  seekBy: (ms: number) => void;
  scrub: Scrub;
}

export interface Playback {
  /** What core's engine returns for the clock's time. It changes on the UI thread, with no React render. */
  frame: DerivedValue<ReplayFrame>;
  phase: ReplayPhase;
  isPlaying: boolean;
  isScrubbing: boolean;
  /** Where and when the clock last set off, or null while it stands. */
  cue: MusicCue | null;
  actions: PlaybackActions;
}

interface Transport extends MusicCue {
  isPlaying: boolean;
  isScrubbing: boolean;
}

/** The replay's clock. It starts at once, and stops at the end and when the app leaves the screen. */
export function usePlayback(plan: ReplayPlan): Playback {
  const { totalMs } = plan;
  const clock = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const frame = useDerivedValue(() => replayFrameAt(plan, clock.value));
  const [phase, setPhase] = useState<ReplayPhase>('running');
  const [transport, setTransport] = useState<Transport>(() => ({
    isPlaying: true,
    isScrubbing: false,
    fromMs: 0,
    givenAt: Date.now(),
  }));

  useAnimatedReaction(
    () => frame.value.phase,
    (now, before) => {
      if (now !== before) scheduleOnRN(setPhase, now);
    },
  );

  const actions = useMemo((): PlaybackActions => {
    const change = (atMs: number, next: (before: Transport) => Partial<Transport>) => {
      const fromMs = clamp(atMs, 0, totalMs);
      const givenAt = Date.now();
      // Setting the clock also stops it.
      clock.value = fromMs;
      setTransport((before) => {
        const after = { ...before, ...next(before), fromMs, givenAt };
        return { ...after, isPlaying: after.isPlaying && fromMs < totalMs };
      });
    };
    const resumeMs = () => (clock.value >= totalMs ? 0 : clock.value);
    const seekTo = (ms: number) => change(ms, () => ({ isScrubbing: false }));
    const hold = () => setTransport((before) => ({ ...before, isScrubbing: true }));
    return {
      play: () => change(resumeMs(), () => ({ isPlaying: true })),
      pause: () => change(clock.value, () => ({ isPlaying: false })),
      toggle: () => change(resumeMs(), ({ isPlaying }) => ({ isPlaying: !isPlaying })),
      seekTo,
      seekBy: (ms) => seekTo(clock.value + ms),
      scrub: {
        moveTo: (ms) => {
          'worklet';
          if (!isHeld.value) scheduleOnRN(hold);
          isHeld.value = true;
          clock.value = ms;
        },
        release: () => {
          'worklet';
          if (isHeld.value) scheduleOnRN(seekTo, clock.value);
          isHeld.value = false;
        },
      },
    };
  }, [clock, isHeld, totalMs]);

  const cue = transport.isPlaying && !transport.isScrubbing ? transport : null;
  const started = useRef<MusicCue>(null);
  useEffect(() => {
    if (!cue) return;
    // The same cue again means that the plan changed under a running clock.
    const fromMs = started.current === cue ? Math.min(clock.value, totalMs) : cue.fromMs;
    started.current = cue;
    const { pause } = actions;
    // The clock is the content itself, so reduced motion must not skip it.
    const timing = { duration: totalMs - fromMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    clock.value = withTiming(totalMs, timing, (reachedEnd) => {
      if (reachedEnd) scheduleOnRN(pause);
    });
  }, [cue, clock, totalMs, actions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && actions.pause());
    return () => subscription.remove();
  }, [actions]);

  return { frame, phase, isPlaying: transport.isPlaying, isScrubbing: transport.isScrubbing, cue, actions };
}
