import { popupPictureUrl, preloadWindow } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useEffect } from 'preact/hooks';
import type { Playback } from './Playback';

/** Holds the pictures of the next few seconds, decoded, and lets go of the rest. Nothing is fetched mid-scrub. */
export function usePreload(
  playback: Playback,
  momentsById: ReadonlyMap<string, StoryMoment>,
  onGone: (id: string) => void,
): void {
  useEffect(() => {
    const pictures = new Map<string, HTMLImageElement>();
    let loaded = { from: 0, to: 0 };
    let waiting: string[] = [];

    function load(id: string) {
      const moment = momentsById.get(id);
      const url = moment && popupPictureUrl(moment);
      if (!url) return;
      const picture = new Image();
      picture.onerror = () => onGone(id);
      picture.src = url;
      picture.decode().catch(() => undefined);
      pictures.set(id, picture);
    }

    function keepOnly(ids: readonly string[]) {
      for (const [id, picture] of pictures) {
        if (ids.includes(id)) continue;
        picture.onerror = null;
        // Only to stop a download: Chromium never frees a loaded picture whose address is taken away.
        if (!picture.complete) picture.removeAttribute('src');
        pictures.delete(id);
      }
      waiting = ids.filter((id) => !pictures.has(id));
    }

    const unfollowPlayback = playback.watch(() => {
      const wanted = preloadWindow(playback.plan, playback.frame.ms);
      if (playback.held) return;
      const hasMoved = wanted.from !== loaded.from || wanted.to !== loaded.to;
      if (hasMoved) keepOnly(playback.plan.popups.slice(wanted.from, wanted.to).flatMap((popup) => popup.momentIds));
      loaded = wanted;
      // Starting a request takes a slow phone much of a frame, so in play each gets one of its own.
      if (!playback.running) waiting.splice(0).forEach(load);
      else if (!hasMoved) waiting.splice(0, 1).forEach(load);
    });
    return () => {
      unfollowPlayback();
      keepOnly([]);
    };
  }, [playback, momentsById, onGone]);
}
