import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { proApi } from '../../services/api/pro';
import { billing } from '../../services/billing';
import { raceKeys } from './keys';

const purchasesKey = ['purchases'] as const;
const priceKey = (raceId: string) => ['price', raceId] as const;

async function showUnlock(client: QueryClient): Promise<void> {
  await Promise.all([raceKeys.all, purchasesKey].map((queryKey) => client.invalidateQueries({ queryKey })));
}

export function usePrice(raceId: string) {
  return useQuery({ queryKey: priceKey(raceId), queryFn: () => billing.getPrice(raceId) });
}

export function usePurchases() {
  return useQuery({ queryKey: purchasesKey, queryFn: proApi.purchases, meta: { offline: true } });
}

export function usePurchase(raceId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => billing.purchase(raceId),
    onSuccess: (outcome) => (outcome === 'paid' ? showUnlock(client) : undefined),
  });
}

export function useRestorePurchases() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (unlocked) => (unlocked.length > 0 ? showUnlock(client) : undefined),
  });
}
