import type { Race } from '@race-story/core/api';
import { useQuery } from '@tanstack/react-query';
import { racesApi } from '../../services/api/races';

export const routeKeys = {
  ofRace: (raceId: string) => ['route', raceId] as const,
  version: (race: Race) => ['route', race.id, race.routeVersion, race.trimEnds] as const,
};

/** The race's whole and shared route, or null for a race that has none yet. */
export function useOwnerRoute(race: Race) {
  return useQuery({
    queryKey: routeKeys.version(race),
    queryFn: () => (race.routeVersion === 0 ? null : racesApi.route(race.id)),
    // The key holds everything that a route depends on.
    staleTime: Infinity,
    // Keeps the map on screen while the trim is switched.
    placeholderData: (previous, query) =>
      query?.queryKey[1] === race.id && query.queryKey[2] === race.routeVersion ? previous : undefined,
    meta: { offline: true },
  });
}
