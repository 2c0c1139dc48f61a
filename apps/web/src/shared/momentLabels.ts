import { formatKm } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';

const KIND_LABELS = { photo: 'Photo', clip: 'Clip', cheer: 'Cheer' } as const;

/** "Photo from Mum". */
export function momentTitle({ kind, nickname }: Pick<StoryMoment, 'kind' | 'nickname'>): string {
  return `${KIND_LABELS[kind]} from ${nickname}`;
}

/** Where in the day a moment belongs: a distance during the race, and words either side of it. */
export function placeLabel({ phase, placedDistM }: Pick<StoryMoment, 'phase' | 'placedDistM'>): string {
  if (phase === 'before') return 'Before the start';
  if (phase === 'after') return 'After the finish';
  return formatKm(placedDistM);
}
