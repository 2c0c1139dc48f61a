import { musicPositionMs, type MUSIC_TRACKS } from '@race-story/core';
import { Audio } from 'expo-av';
import { useCallback, useEffect, useState } from 'react';
import { allowSoundWhenSilenced } from './session';
import { TRACK_FILES } from './tracks';

/** Each new cue makes the music play from `fromMs`, counted as if the track had been looping since 0. */
export interface MusicCue {
  fromMs: number;
  /** When the cue was given, so that a track that loads late still comes in at the right place. */
  givenAt: number;
}

interface Options {
  track: (typeof MUSIC_TRACKS)[number] | null;
  /** Null pauses. */
  cue: MusicCue | null;
  muted?: boolean;
  /** The track would not load or play, as when a browser has seen no tap yet. Must be stable. */
  onFailure: () => void;
}

const ignore = () => undefined;

/** The app's one music player. It loops a bundled track, and returns the function that sets its volume. */
export function useMusic({ track, cue, muted = false, onFailure }: Options): (volume: number) => void {
  const [loaded, setLoaded] = useState<{ sound: Audio.Sound; durationSec: number } | null>(null);

  useEffect(() => {
    if (!track) return;
    let isWanted = true;
    allowSoundWhenSilenced();
    const loading = Audio.Sound.createAsync(TRACK_FILES[track.id], { isLooping: true });
    loading.then(
      ({ sound }) => isWanted && setLoaded({ sound, durationSec: track.durationSec }),
      () => isWanted && onFailure(),
    );
    return () => {
      isWanted = false;
      setLoaded(null);
      loading.then(({ sound }) => sound.unloadAsync()).catch(ignore);
    };
  }, [track, onFailure]);

  useEffect(() => {
    if (!loaded || !cue || muted) return;
    let isCurrent = true;
    const positionMillis = musicPositionMs(cue.fromMs + Date.now() - cue.givenAt, loaded.durationSec);
    // A pause that overtakes the start rejects it, which is no failure.
    loaded.sound.playFromPositionAsync(Math.round(positionMillis)).catch(() => isCurrent && onFailure());
    return () => {
      isCurrent = false;
      loaded.sound.pauseAsync().catch(ignore);
    };
  }, [loaded, cue, muted, onFailure]);

  return useCallback((volume) => void loaded?.sound.setVolumeAsync(volume).catch(ignore), [loaded]);
}
