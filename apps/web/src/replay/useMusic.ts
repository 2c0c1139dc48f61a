import { musicPositionMs, musicVolumeAt } from '@race-story/core';
import { useLayoutEffect, useState } from 'preact/hooks';
import type { Playback } from './Playback';

/** Seeking is audible, so the music is left alone when it is this close to where it should be. */
const IN_STEP_SEC = 0.3;

/** Keeps the music with the replay. Returns null where there is none, or it cannot be played. */
export function useMusic(audio: HTMLAudioElement | null, durationSec: number, playback: Playback) {
  const [muted, setMuted] = useState(false);
  const [failed, setFailed] = useState(Boolean(audio?.error));

  useLayoutEffect(() => {
    if (!audio) return;
    audio.onerror = () => setFailed(true);
    let jumps = -1;
    const unfollowPlayback = playback.watch(() => {
      const volume = musicVolumeAt(playback.plan, playback.frame.ms);
      if (audio.volume !== volume) audio.volume = volume;
      if (!playback.running) return audio.pause();
      if (jumps === playback.jumps) return;
      jumps = playback.jumps;
      const wantedSec = musicPositionMs(playback.frame.ms, durationSec) / 1000;
      if (Math.abs(audio.currentTime - wantedSec) > IN_STEP_SEC) audio.currentTime = wantedSec;
      if (audio.paused) audio.play().catch(() => undefined);
    });
    return () => {
      unfollowPlayback();
      audio.onerror = null;
      // Loading nothing stops both the sound and the download.
      audio.removeAttribute('src');
      audio.load();
    };
  }, [audio, durationSec, playback]);

  if (!audio || failed) return null;
  return { muted, toggle: () => setMuted((audio.muted = !audio.muted)) };
}
