import { MUSIC_TRACKS } from '@race-story/core';
import type { MusicTrack } from '@race-story/core/api';

export function listMusic(origin: string): MusicTrack[] {
  return MUSIC_TRACKS.map((track) => ({ ...track, url: `${origin}/music/${track.id}.mp3` }));
}
