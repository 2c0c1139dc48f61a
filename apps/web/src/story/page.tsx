import { formatDuration } from '@race-story/core';
import type { Story } from '@race-story/core/api';
import type { PageSpec } from '../render/document';
import { TitleBand } from '../shared/TitleBand';

export interface StoryProps {
  story: Story;
  mapUrl: string | null;
}

export function storyPage({ story }: StoryProps): PageSpec {
  return {
    title: story.race.name,
    body: <TitleBand title={story.race.name} subtitle={formatDuration(story.race.finishSeconds)} />,
  };
}
