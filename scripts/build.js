// Builds the named parts (server, web, app), or all of them, with no installing.
import { buildStaleParts } from './lib/parts.js';

const names = process.argv.slice(2);
await buildStaleParts(names.length > 0 ? names : undefined);
