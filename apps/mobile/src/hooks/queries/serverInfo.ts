import type { ServerInfo } from '@race-story/core/api';
import { useQuery } from '@tanstack/react-query';
import { request } from '../../services/api/client';

const serverInfoKey = ['server-info'] as const;

export function useServerInfo() {
  return useQuery({
    queryKey: serverInfoKey,
    queryFn: () => request<ServerInfo>({ url: '/config' }),
    staleTime: Infinity,
  });
}
