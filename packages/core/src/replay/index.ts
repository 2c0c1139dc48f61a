// A player calls `planReplay` once, keeps a clock in milliseconds, and draws `replayFrameAt(plan, ms)`.
export { cheerType, POPUP_CAPTION_HEIGHT } from './cardSize';
export * from './contents';
export * from './frame';
export * from './framing';
export * from './music';
export * from './placement';
export * from './plan';
export { MOMENTS_PER_POPUP, POPUP_MS } from './schedule';
export * from './scrubber';
export type * from './types';
