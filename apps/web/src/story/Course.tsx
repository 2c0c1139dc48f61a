import type { RouteLine } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { CourseMap, HeightProfile } from '../map';
import type { StoryProps } from './props';

interface CourseProps extends StoryProps {
  line: RouteLine;
  onOpenMoment?: (moment: StoryMoment) => void;
}

/** The map over its elevation profile. The server draws it, and the script adds the pins and gestures. */
export function Course({ story, mapUrl, line, onOpenMoment = () => undefined }: CourseProps) {
  return (
    <>
      <CourseMap line={line} mapUrl={mapUrl} moments={story.moments} onOpenMoment={onOpenMoment} />
      <HeightProfile line={line} moments={story.moments} onOpenMoment={onOpenMoment} />
    </>
  );
}
