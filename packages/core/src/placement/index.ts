export * from './arrange';
export * from './captureTime';
export * from './place';
export type * from './types';
export * from './wallClock';
