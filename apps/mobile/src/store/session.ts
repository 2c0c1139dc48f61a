import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '../services/secretStorage';

/** Why a session ended. The sign-in screen explains the last two. */
export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

interface Session {
  /** False until the stored token has been looked for. */
  isRead: boolean;
  token: string | null;
  endedBy: SessionEnd | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ isRead: false, token: null, endedBy: null }), {
    name: 'race-story.session',
    storage: createJSONStorage(() => secretStorage),
    partialize: ({ token }) => ({ token }),
    onRehydrateStorage: () => () => useSession.setState({ isRead: true }),
  }),
);

export function startSession(token: string): void {
  useSession.setState({ token, endedBy: null });
}

export function endSession(endedBy: SessionEnd): void {
  useSession.setState({ token: null, endedBy });
}

/** Nothing of one account may be seen by the next, so whatever holds its data empties itself here. */
export function onSessionEnd(forget: () => void): void {
  useSession.subscribe((session, before) => {
    if (before.token && session.token !== before.token) forget();
  });
}
