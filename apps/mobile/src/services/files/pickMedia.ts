import { File } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ChosenMedia } from './types';

function toChosenMedia({ type, uri, fileName, fileSize, mimeType }: ImagePickerAsset): ChosenMedia {
  return {
    kind: type === 'video' ? 'clip' : 'photo',
    name: fileName ?? null,
    sizeBytes: fileSize ?? 0,
    uri,
    // React Native's FormData takes a file's address in place of a Blob, and streams it from disk.
    formPart: { uri, name: 'upload', type: mimeType ?? 'application/octet-stream' } as unknown as Blob,
    discard() {
      // For a type that it doesn't know, Android's picker hands over the owner's original, not a copy.
      const copy = uri.startsWith('file:') ? new File(uri) : null;
      if (copy?.exists) copy.delete();
    },
  };
}

/** Empty if the owner backs out. */
export async function pickMedia(): Promise<ChosenMedia[] | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // Any other quality or mode encodes the picture again, which loses the time it was taken.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(toChosenMedia);
}
