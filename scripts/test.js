// Installs what is missing, then runs lint, types and every test.
import path from 'node:path';
import { buildStaleParts } from './lib/parts.js';
import { PROGRAMS } from './lib/programs.js';
import { EXPO_ENV, ROOT, run } from './lib/run.js';
import { ensurePackages, ensurePrograms } from './lib/setup.js';

const TYPED_PROJECTS = ['packages/core', 'apps/server', 'apps/web', 'apps/mobile', 'scripts'];

async function checkSource() {
  await run('prettier', ['--check', '--log-level', 'warn', '.']);
  await run('eslint', ['--max-warnings', '0', '.']);
  for (const project of TYPED_PROJECTS) await run('tsc', ['--project', project]);
}

/** The phone bundles catch imports that only a browser accepts. */
function exportForPhones() {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', path.join(ROOT, '.cache/phones')];
  return run('expo', ['export', ...args, ...bytecode], { cwd: 'apps/mobile', env: EXPO_ENV });
}

await ensurePackages();
if (!(await ensurePrograms(/** @type {(keyof typeof PROGRAMS)[]} */ (Object.keys(PROGRAMS))))) process.exit(1);

/** @type {Record<string, () => Promise<unknown>>} */
const STEPS = {
  // Each side keeps about one core busy.
  'Lint and types, beside the build and the phone bundles': () =>
    Promise.all([checkSource(), buildStaleParts().then(exportForPhones)]),
  'App tests': () => run('jest', [], { cwd: 'apps/mobile' }),
  'Core, page and server tests': () => run('vitest', ['run']),
  'Browser tests': () => run('playwright', ['test']),
};

for (const [name, step] of Object.entries(STEPS)) {
  console.log(`\n== ${name}`);
  const start = Date.now();
  await step();
  console.log(`== ${name}: passed in ${Math.round((Date.now() - start) / 1000)} s`);
}
