export interface CardFile {
  /** In pixels. */
  width: number;
  height: number;
  format: 'png' | 'jpeg';
  name: string;
}
