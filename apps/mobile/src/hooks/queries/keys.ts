import type { Race } from '@race-story/core/api';

export const raceKeys = {
  /** Invalidate this to refresh the list and every race, for instance after a race's counts change. */
  all: ['races'] as const,
  list: ['races', 'list'] as const,
  one: (raceId: string) => ['races', 'one', raceId] as const,
};

export const routeKeys = {
  ofRace: (raceId: string) => ['route', raceId] as const,
  version: (race: Race) => ['route', race.id, race.routeVersion, race.trimEnds] as const,
};

export const momentsKey = (raceId: string) => ['moments', raceId] as const;
