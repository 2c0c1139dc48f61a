import type { ExportKind } from '@race-story/core/api';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MOMENTS_POLL_MS, WORK_POLL_MS } from '../../constants/timing';
import { proApi } from '../../services/api/pro';

const exportsKey = (raceId: string) => ['exports', raceId] as const;

export function useExports(raceId: string) {
  return useQuery({
    queryKey: exportsKey(raceId),
    queryFn: () => proApi.exports(raceId),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'queued') ? WORK_POLL_MS : MOMENTS_POLL_MS,
  });
}

export function useStartExport(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (kind: ExportKind) => proApi.startExport(raceId, kind),
    onSuccess: () => client.invalidateQueries({ queryKey: exportsKey(raceId) }),
  });
}
