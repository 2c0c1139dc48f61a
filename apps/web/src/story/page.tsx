import { palette } from '@race-story/core';
import type { PageSpec } from '../render/document';
import { ICON_FLAG } from '../shared/icons';
import type { StoryProps } from './props';
import { StoryPage } from './StoryPage';
import { linkPreview } from './wording';

/** A Pro story carries no mark, even in the browser's tab. */
function FinishFlag() {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
      <path d={ICON_FLAG} fill={palette.lime} stroke={palette.navy} stroke-width={2} stroke-linejoin="round" />
    </svg>
  );
}

export function storyPage({ story, mapUrl }: StoryProps): PageSpec {
  return {
    ...linkPreview(story),
    body: <StoryPage story={story} mapUrl={mapUrl} />,
    entry: 'src/story/main.tsx',
    props: { story, mapUrl } satisfies StoryProps,
    policy: mapUrl ? { 'frame-src': [new URL(mapUrl).origin] } : {},
    ...(story.race.isPro && { favicon: <FinishFlag />, themeColour: palette.lime }),
  };
}
