import { getDocumentAsync } from 'expo-document-picker';
import { readBytes } from './readBytes';
import type { ChosenFile } from './types';

/** Null if the owner backs out. Any type is offered, because Android greys out GPX under a type filter. */
export async function pickFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  return asset ? { name: asset.name, sizeBytes: asset.size ?? 0, read: () => readBytes(asset) } : null;
}
