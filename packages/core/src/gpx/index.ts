export { GpxError, type GpxErrorCode } from './errors';
export { checkGpxSize, readGpx } from './read';
export type { GpxRecording } from './types';
export { writeGpx } from './write';
