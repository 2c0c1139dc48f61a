import fs from 'node:fs';
import path from 'node:path';

/** The folder of real sample files beside the checkout. Where it is absent the suites skip, except in CI. */
export function findSamples(kind: 'gpx' | 'media'): string | null {
  const folder = path.resolve(import.meta.dirname, '../../shared/samples', kind);
  if (fs.existsSync(folder)) return folder;
  if (process.env.CI) throw new Error(`CI needs the ${kind} samples in ../shared/samples/${kind}`);
  console.warn(`Skipping the ${kind} sample suite: ../shared/samples/${kind} is absent`);
  return null;
}
