import { randomId } from './randomId';

type MemoryKey = 'deviceSecret' | 'nickname' | `draft.${string}`;

const PREFIX = 'raceStory.guest.';

export function recall(key: MemoryKey): string {
  try {
    return localStorage.getItem(PREFIX + key) ?? '';
  } catch {
    return '';
  }
}

export function remember(key: MemoryKey, value: string): void {
  try {
    if (value) localStorage.setItem(PREFIX + key, value);
    else localStorage.removeItem(PREFIX + key);
  } catch {
    // Storage is blocked or full. The page still works from memory, and the server's cookie keeps the secret.
  }
}

export interface GuestDevice {
  secret: string;
  /** A secret made just now owns nothing, so there is no list to fetch. */
  isNew: boolean;
}

/** Safari clears script storage after seven days; the copy in the server's cookie then restores it. */
export function identifyDevice(cookieSecret: string | null): GuestDevice {
  const known = recall('deviceSecret') || cookieSecret;
  const secret = known || randomId();
  remember('deviceSecret', secret);
  return { secret, isNew: !known };
}
