// Installs and builds whatever the server needs and does not have.
import { buildStaleParts } from './lib/parts.js';
import { ensurePackages, ensurePrograms } from './lib/setup.js';

await ensurePackages();
if (!(await ensurePrograms(['ffmpeg']))) console.error('Until then, everything works except clips.\n');
await buildStaleParts();
