/** A file that the owner chose or opened. Its size is known before its bytes are read. */
export interface ChosenFile {
  name: string;
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
}

/** A photo or clip that the owner chose, exactly as it was recorded. */
export interface ChosenMedia {
  kind: 'photo' | 'clip';
  name: string | null;
  sizeBytes: number;
  /** For a preview. */
  uri: string;
  formPart: Blob;
  /** Drops the app's copy, which may still say where it was taken. */
  discard: () => void;
}
