import { File } from 'expo-file-system';

/** Reads the app's own copy of a file, then deletes it: a GPX file often starts at the owner's door. */
export async function readBytes(source: { uri: string; file?: Blob }): Promise<Uint8Array> {
  const copy = new File(source.uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
