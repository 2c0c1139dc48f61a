import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { accountApi } from '../../services/api/account';
import { endSession, startSession } from '../../store/session';

const accountKey = ['account'] as const;

export function useAccount() {
  return useQuery({ queryKey: accountKey, queryFn: accountApi.get, meta: { offline: true } });
}

export function useChangeAccount() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: accountApi.change,
    onSuccess: async (user) => {
      await client.cancelQueries({ queryKey: accountKey });
      client.setQueryData(accountKey, user);
    },
  });
}

export function useSendCode() {
  return useMutation({ mutationFn: accountApi.sendCode });
}

export function useSignIn(email: string) {
  return useMutation({
    mutationFn: (code: string) => accountApi.checkCode(email, code),
    onSuccess: ({ token }) => startSession(token),
  });
}

/** The device forgets the session even when the server cannot be told. */
export function useSignOut() {
  return useMutation({ mutationFn: accountApi.signOut, onSettled: () => endSession('signedOut') });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: accountApi.remove, onSuccess: () => endSession('deleted') });
}
