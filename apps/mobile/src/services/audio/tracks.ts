import type { MusicTrackId } from '@race-story/core';

/** Shipped with the app, so that a replay has its music offline. */
export const TRACK_FILES: Record<MusicTrackId, number> = {
  'first-light': require('../../../../../assets/music/first-light.mp3'),
  'steady-stride': require('../../../../../assets/music/steady-stride.mp3'),
  'home-straight': require('../../../../../assets/music/home-straight.mp3'),
};
