import type { Story } from '@race-story/core/api';

export interface StoryProps {
  story: Story;
  mapUrl: string | null;
}

/** The script takes over only these two elements. The rest, which may hold 800 moments, stays plain HTML. */
export const REPLAY_ID = 'replay';
export const COURSE_ID = 'course';
