import { REPLAY_STEP_MS } from '@race-story/core';
import { useEffect, useSyncExternalStore } from 'react';
import type { FullScreenSwitch } from './useBrowserControls';
import type { PlaybackActions } from './usePlayback';

function watchFullScreen(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

const isFullScreen = () => Boolean(document.fullscreenElement);

function toggleFullScreen(): void {
  // The whole page, because dialogs are attached to its body.
  const request = isFullScreen() ? document.exitFullscreen() : document.documentElement.requestFullscreen();
  request.catch(() => undefined);
}

/** Space, the arrow keys and F, while `isListening`. Null where the browser has no full screen, as on an iPhone. */
export function useBrowserControls(actions: PlaybackActions, isListening: boolean): FullScreenSwitch | null {
  const isOn = useSyncExternalStore(watchFullScreen, isFullScreen);

  useEffect(() => {
    if (!isListening) return;
    const keys: Partial<Record<string, () => void>> = {
      ' ': actions.toggle,
      ArrowLeft: () => actions.seekBy(-REPLAY_STEP_MS),
      ArrowRight: () => actions.seekBy(REPLAY_STEP_MS),
      f: document.fullscreenEnabled ? toggleFullScreen : undefined,
    };
    const onKey = (event: KeyboardEvent) => {
      const action = keys[event.key];
      // A focused button takes Space itself, and the scrubber takes the arrows.
      if (!action || event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      action();
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [actions, isListening]);

  useEffect(
    () => () => {
      if (isFullScreen()) toggleFullScreen();
    },
    [],
  );

  return document.fullscreenEnabled ? { isOn, toggle: toggleFullScreen } : null;
}
