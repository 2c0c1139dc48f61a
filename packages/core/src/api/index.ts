export * from './account';
export * from './common';
export * from './moments';
export * from './pro';
export * from './races';
export * from './routes';
export * from './story';
