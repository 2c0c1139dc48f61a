import { Linking } from 'react-native';

/** Hands the address to the system's browser, which can fetch gigabytes while the app is closed. */
export async function startDownload(url: string): Promise<void> {
  await Linking.openURL(url);
}
