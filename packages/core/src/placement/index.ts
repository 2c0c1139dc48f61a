export * from './arrange';
export * from './captureTime';
export * from './place';
export * from './readClock';
export type * from './types';
export * from './wallClock';
