import type { Race } from '@race-story/core/api';

export const MomentsTab: (props: { race: Race }) => null = () => null;
