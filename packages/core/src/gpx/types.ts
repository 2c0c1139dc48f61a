import type { RecordedPoint } from '../route/types';

export interface GpxRecording {
  name: string | null;
  /** Every track point in file order, across segments and tracks. */
  points: RecordedPoint[];
}
