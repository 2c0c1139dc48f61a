import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { persistOptions } from './offlineCache';

test('a full cache drops the oldest moments and never a race, and is not written again unchanged', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, meta: { offline: true } } } });
  const save = () => persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.setQueryData(['races', 'list'], [{ name: 'Riverside 10K' }], { updatedAt: 1 });
  for (const updatedAt of [4, 2, 3])
    queryClient.setQueryData(['moments', updatedAt], 'x'.repeat(700_000), { updatedAt });
  await save();
  const { queries } = (await persistOptions.persister.restoreClient()).clientState;
  expect(queries.map(({ queryKey }) => queryKey.join(' '))).toEqual(['races list', 'moments 4', 'moments 3']);

  queryClient.setQueryData(['races', 'list'], [{ name: 'Riverside 10K' }]);
  await save();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});
