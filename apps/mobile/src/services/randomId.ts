import { getRandomBytes } from 'expo-crypto';

/** 128 random bits as hex. A browser has no `randomUUID` on plain HTTP, as when a phone opens a laptop's server. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
