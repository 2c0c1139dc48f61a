import type { OwnerAlert, SignedIn, User, UserChanges } from '@race-story/core/api';
import { path, request } from './client';

export const accountApi = {
  sendCode: (email: string) => request({ method: 'POST', url: '/auth/code', data: { email } }),
  checkCode: (email: string, code: string) =>
    request<SignedIn>({ method: 'POST', url: '/auth/verify', data: { email, code } }),
  signOut: () => request({ method: 'POST', url: '/auth/sign-out', data: {} }),
  get: () => request<User>({ url: '/me' }),
  change: (changes: UserChanges) => request<User>({ method: 'PATCH', url: '/me', data: changes }),
  remove: () => request({ method: 'DELETE', url: '/me' }),
  alerts: async () => (await request<{ alerts: OwnerAlert[] }>({ url: '/me/alerts' })).alerts,
  dismissAlert: (id: string) => request({ method: 'DELETE', url: path`/me/alerts/${id}` }),
};
