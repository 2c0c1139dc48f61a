/** The app's own tracks. Each is `assets/music/<id>.mp3`, made by `npm run music`. */
export const MUSIC_TRACKS = [
  { id: 'first-light', title: 'First Light', durationSec: 60 },
  { id: 'steady-stride', title: 'Steady Stride', durationSec: 64 },
  { id: 'home-straight', title: 'Home Straight', durationSec: 60 },
] as const;

export type MusicTrackId = (typeof MUSIC_TRACKS)[number]['id'];
