import type { Moment, MomentChanges, Race } from '@race-story/core/api';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MOMENTS_POLL_MS, WORK_POLL_MS } from '../../constants/timing';
import { toFailure } from '../../services/api/failure';
import { momentsApi } from '../../services/api/moments';
import { buzzSuccess } from '../../services/haptics';
import { momentsKey, raceKeys } from './keys';

/** Every moment of a race, in any state, oldest first. */
export function useMoments(raceId: string) {
  return useQuery({
    queryKey: momentsKey(raceId),
    queryFn: () => momentsApi.list(raceId),
    refetchInterval: ({ state }) =>
      state.data?.some(({ media }) => media?.status === 'processing') ? 3 * WORK_POLL_MS : MOMENTS_POLL_MS,
    meta: { offline: true },
  });
}

/** As `useMoments`, and read again as soon as the race's counts, which are cheap to poll, tell of a change. */
export function useLiveMoments({ id, counts }: Race) {
  const client = useQueryClient();
  const { pending, approved, hidden } = counts;
  useEffect(() => {
    const known = client.getQueryData<Moment[]>(momentsKey(id)) ?? [];
    const agrees = Object.entries({ pending, approved, hidden }).every(
      ([state, count]) => known.filter((moment) => moment.state === state).length === count,
    );
    if (!agrees) void client.invalidateQueries({ queryKey: momentsKey(id) }, { cancelRefetch: false });
  }, [client, id, pending, approved, hidden]);
  return useMoments(id);
}

async function editList(client: QueryClient, raceId: string, edit: (moments: Moment[]) => Moment[]): Promise<void> {
  const queryKey = momentsKey(raceId);
  // A read that began before the change would undo it.
  await client.cancelQueries({ queryKey });
  if (!client.setQueryData<Moment[]>(queryKey, (moments) => moments && edit(moments))) {
    void client.invalidateQueries({ queryKey });
  }
  void client.invalidateQueries({ queryKey: raceKeys.all });
}

/** Shows moments that the server has just returned, without reading hundreds of others again. */
export function storeMoments(client: QueryClient, raceId: string, changed: Moment[]): Promise<void> {
  return editList(client, raceId, (moments) => [
    ...new Map([...moments, ...changed].map((moment) => [moment.id, moment])).values(),
  ]);
}

function forgetMoment(client: QueryClient, { id, raceId }: Moment): Promise<void> {
  return editList(client, raceId, (moments) => moments.filter((moment) => moment.id !== id));
}

/** Its sender may delete a moment at any time. */
const isGone = (error: unknown) => toFailure(error).status === 404;

export function useChangeMoment() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ moment, ...changes }: MomentChanges & { moment: Moment }) => momentsApi.change(moment.id, changes),
    onSuccess: (moment, { state }) => {
      if (state === 'approved') buzzSuccess();
      return storeMoments(client, moment.raceId, [moment]);
    },
    onError: (error, { moment }) => isGone(error) && forgetMoment(client, moment),
  });
}

export function useApproveMoments(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) => momentsApi.approve(raceId, ids),
    onSuccess: (approved, ids) => {
      buzzSuccess();
      const asked = new Set(ids);
      const byId = new Map(approved.map((moment) => [moment.id, moment]));
      // The server passes over those that have been deleted meanwhile.
      return editList(client, raceId, (moments) =>
        moments.flatMap((moment) => (asked.has(moment.id) ? (byId.get(moment.id) ?? []) : moment)),
      );
    },
  });
}

export function useDeleteMoment() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (moment: Moment) =>
      momentsApi.remove(moment.id).catch((error: unknown) => {
        if (!isGone(error)) throw error;
      }),
    onSuccess: (_, moment) => forgetMoment(client, moment),
  });
}
