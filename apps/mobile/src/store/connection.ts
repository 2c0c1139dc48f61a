import { create } from 'zustand';

/** Offline means that the server is slow or out of reach, whatever the phone says of its network. */
export const useConnection = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnection.setState({ isOffline });
}
