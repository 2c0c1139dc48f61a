import type { MusicTrackId } from '@race-story/core';
import type { Score } from '../mix';
import { firstLight } from './firstLight';
import { homeStraight } from './homeStraight';
import { steadyStride } from './steadyStride';

export const SCORES: Record<MusicTrackId, Score> = {
  'first-light': firstLight,
  'steady-stride': steadyStride,
  'home-straight': homeStraight,
};
