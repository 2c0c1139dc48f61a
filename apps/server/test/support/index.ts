export * from './client';
export * from './exports';
export * from './fixtures';
export * from './furnished';
export * from './paths';
export * from './postgres';
export * from './serverProcess';

/** Loaded on demand, because it brings in the whole server. */
export const startTestServer: typeof import('./standIn').startTestServer = async (env) =>
  (await import('./standIn')).startTestServer(env);
