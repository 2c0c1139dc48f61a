// npm runs this for `npm pack` and for an install from a git address, which both need a build.
// It also runs it after a plain install in a checkout, which does not.
import fs from 'node:fs';
import { buildStaleParts } from './lib/parts.js';
import { ROOT } from './lib/run.js';
import { ensurePackages } from './lib/setup.js';

const startedInCheckout = `${fs.realpathSync(process.env.INIT_CWD ?? ROOT)}/`.startsWith(`${ROOT}/`);
const installedHere = startedInCheckout || process.env.npm_config_local_prefix === ROOT;

if (!installedHere || ['pack', 'publish'].includes(process.env.npm_command ?? '')) {
  await ensurePackages();
  await buildStaleParts();
}
