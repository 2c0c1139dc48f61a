import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';
import { randomId } from '../randomId';
import { readBytes } from './readBytes';
import type { ChosenFile } from './types';

async function copyIn(url: string): Promise<ChosenFile> {
  const copy = new File(Paths.cache, `${randomId()}.gpx`);
  // Only the legacy module reads the content addresses that Android's mail and chat apps hand over.
  await copyAsync({ from: url, to: copy.uri });
  // iOS has put a copy of its own in the app's inbox, where it would stay for good.
  if (Platform.OS === 'ios' && url.includes('Inbox/')) new File(url).delete();
  // A content address often ends in a number, not a name.
  const name = /[^/:]+\.(gpx|xml)$/i.exec(decodeURIComponent(url))?.[0] ?? 'route.gpx';
  return { name, sizeBytes: copy.size, read: () => readBytes(copy) };
}

/** Calls back with each file that another app opens in this one, at launch too. Returns a function that stops it. */
export function onFileOpened(listener: (file: ChosenFile) => void, onUnreadable: () => void): () => void {
  function receive(url: string | null) {
    if (url && /^(file|content):/.test(url)) copyIn(url).then(listener, onUnreadable);
  }
  void Linking.getInitialURL().then(receive);
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
