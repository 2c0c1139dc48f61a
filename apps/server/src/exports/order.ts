import type { RaceRow } from '../db/tables';

/** What the maker of one kind of export is given. */
export interface ExportOrder {
  race: RaceRow;
  /** The local file to write. */
  target: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
