import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

/** Starts `<name>.worker.ts`, which lies beside the module whose `import.meta.url` is given. */
export function startWorkerThread(name: string, besideUrl: string, workerData: unknown): Worker {
  if (!besideUrl.endsWith('.ts')) return new Worker(new URL(`${name}.worker.js`, besideUrl), { workerData });
  // Run from source, the worker needs a TypeScript loader of its own.
  const source = JSON.stringify(fileURLToPath(new URL(`${name}.worker.ts`, besideUrl)));
  const loader = `const load = require('node:module').createRequire(${source}); load('tsx/cjs'); load(${source});`;
  return new Worker(loader, { eval: true, workerData });
}
