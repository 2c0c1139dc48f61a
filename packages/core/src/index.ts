// The schemas (zod) and the GPX reader (an XML parser) have entry points of their own, so guest pages ship neither.
export * from './chart';
export * from './design/tokens';
export * from './format';
export * from './map';
export * from './placement';
export * from './plan/limits';
export * from './plan/music';
export * from './plan/testReceipt';
export * from './replay';
export * from './route';
export * from './text/characters';
