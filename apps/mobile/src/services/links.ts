import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import { SERVER_URL } from '../constants/server';

export function openPrivacyPage(): void {
  void Linking.openURL(`${SERVER_URL}/privacy`);
}

/** Most desktop browsers have no share sheet. */
export function canShareLinks(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

/** False where a browser refuses. */
export function copyLink(url: string): Promise<boolean> {
  return setStringAsync(url);
}

/** expo-sharing takes only files on a phone, so links go through the system's text share sheet. */
export async function shareLink(url: string, words: string): Promise<void> {
  try {
    await Share.share({ message: `${words} ${url}` });
  } catch (error) {
    // A browser reports a closed sheet as an error.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}
