import type { PlaybackActions } from './usePlayback';

export interface FullScreenSwitch {
  isOn: boolean;
  toggle: () => void;
}

/** The keyboard and full screen belong to the browser build. On a phone the replay fills the screen already. */
export const useBrowserControls: (actions: PlaybackActions, isListening: boolean) => FullScreenSwitch | null = () =>
  null;
