import { useQuery } from '@tanstack/react-query';
import { MOMENTS_POLL_MS, WORK_POLL_MS } from '../../constants/timing';
import { racesApi } from '../../services/api/races';

export const momentsKey = (raceId: string) => ['moments', raceId] as const;

/** Every moment of a race, in any state. */
export function useMoments(raceId: string) {
  return useQuery({
    queryKey: momentsKey(raceId),
    queryFn: () => racesApi.moments(raceId),
    refetchInterval: ({ state }) =>
      state.data?.some(({ media }) => media?.status === 'processing') ? 3 * WORK_POLL_MS : MOMENTS_POLL_MS,
    meta: { offline: true },
  });
}
