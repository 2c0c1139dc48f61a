import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export { BUILD_DIR, ROOT } from '../../../../scripts/lib/run.js';

export function temporaryFolder() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'race-story-'));
}

/** Every file under a folder, as paths relative to it. */
export function filesUnder(folder) {
  if (!fs.existsSync(folder)) return [];
  const entries = fs.readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)));
}
