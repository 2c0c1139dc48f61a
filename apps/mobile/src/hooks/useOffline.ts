import { useConnection } from '../store/connection';

/** True while the server is slow or out of reach. Screens are read-only then. */
export function useOffline(): boolean {
  return useConnection((connection) => connection.isOffline);
}
