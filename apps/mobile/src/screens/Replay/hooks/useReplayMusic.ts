import { MUSIC_TRACKS, musicVolumeAt, type ReplayPlan } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMusic } from '../../../services/audio';
import type { Playback } from './usePlayback';

/** Each step of the fade is a call to the player, so there are only as many as can be heard. */
const VOLUME_STEPS = 40;

export interface MusicSwitch {
  isMuted: boolean;
  toggle: () => void;
}

/** Keeps a Pro race's music in step with the clock. Null where there is none. */
export function useReplayMusic(race: Race, { totalMs }: ReplayPlan, { frame, cue }: Playback): MusicSwitch | null {
  const track = (race.isPro && MUSIC_TRACKS.find(({ id }) => id === race.musicTrackId)) || null;
  const [isMuted, setMuted] = useState(false);
  // Music that a browser refused shows as muted, and the tap that unmutes it is the one that the browser wanted.
  const mute = useCallback(() => setMuted(true), []);
  const setVolume = useMusic({ track, cue, muted: isMuted, onFailure: mute });

  useAnimatedReaction(
    () => Math.round(musicVolumeAt({ totalMs }, frame.value.ms) * VOLUME_STEPS) / VOLUME_STEPS,
    (volume, before) => {
      if (volume !== before) scheduleOnRN(setVolume, volume);
    },
  );

  return track && { isMuted, toggle: () => setMuted(!isMuted) };
}
