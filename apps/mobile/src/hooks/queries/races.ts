import type { Race, RaceChanges } from '@race-story/core/api';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { COUNTS_POLL_MS, MOMENTS_POLL_MS } from '../../constants/timing';
import { type LinkAction, racesApi } from '../../services/api/races';
import { momentsKey, raceKeys, routeKeys } from './keys';

/** Shows a race that the server has just returned on every screen. */
export function storeRace(client: QueryClient, race: Race): void {
  client.setQueryData(raceKeys.one(race.id), race);
  client.setQueryData<Race[]>(raceKeys.list, (races) => {
    if (!races) return undefined;
    const isListed = races.some(({ id }) => id === race.id);
    return isListed ? races.map((listed) => (listed.id === race.id ? race : listed)) : [race, ...races];
  });
  // Also drops any read that began before the change and would undo it.
  void client.invalidateQueries({ queryKey: raceKeys.all });
}

export function useRaces() {
  return useQuery({
    queryKey: raceKeys.list,
    queryFn: racesApi.list,
    refetchInterval: MOMENTS_POLL_MS,
    meta: { offline: true },
  });
}

export function useRace(raceId: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: raceKeys.one(raceId),
    queryFn: () => racesApi.get(raceId),
    initialData: () => client.getQueryData<Race[]>(raceKeys.list)?.find(({ id }) => id === raceId),
    initialDataUpdatedAt: 0,
    refetchInterval: COUNTS_POLL_MS,
    meta: { offline: true },
  });
}

export function useChangeRace(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changes: RaceChanges) => racesApi.change(raceId, changes),
    onSuccess: (race) => storeRace(client, race),
  });
}

export function useChangeLink(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (action: LinkAction) => racesApi.changeLink(raceId, action),
    onSuccess: (race) => storeRace(client, race),
  });
}

export function useDeleteRace(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => racesApi.remove(raceId),
    onSuccess: async () => {
      await client.cancelQueries({ queryKey: raceKeys.all });
      client.setQueryData<Race[]>(raceKeys.list, (races) => races?.filter(({ id }) => id !== raceId));
      for (const queryKey of [raceKeys.one(raceId), routeKeys.ofRace(raceId), momentsKey(raceId)]) {
        client.removeQueries({ queryKey });
      }
    },
  });
}
