/** A file that the owner chose or opened. Its size is known before its bytes are read. */
export interface ChosenFile {
  name: string;
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
}
