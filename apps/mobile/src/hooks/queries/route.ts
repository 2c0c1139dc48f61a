import { decodeRouteView } from '@race-story/core';
import type { OwnerRoute, Race } from '@race-story/core/api';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { racesApi } from '../../services/api/races';
import { routeKeys } from './keys';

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

export function useRouteLines({ whole, shared }: OwnerRoute) {
  return {
    whole: useMemo(() => decodeRouteView(whole), [whole]),
    shared: useMemo(() => decodeRouteView(shared), [shared]),
  };
}
