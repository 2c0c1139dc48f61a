import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenMedia } from './types';

/** The image picker never answers for a file whose type the browser doesn't know, such as HEIC on Windows. */
export async function pickMedia(): Promise<ChosenMedia[]> {
  const type = ['image/*', 'video/*', '.heic', '.heif'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, size = 0, mimeType, file = new Blob() }) => ({
    kind: mimeType?.startsWith('video/') ? 'clip' : 'photo',
    name,
    sizeBytes: size,
    uri,
    formPart: file,
    discard: () => URL.revokeObjectURL(uri),
  }));
}
