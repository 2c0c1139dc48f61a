import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { precompress } from './precompress.js';
import { BUILD_DIR, EXPO_ENV, ROOT, run } from './run.js';

/**
 * @param {string} folder
 * @returns {string[]} Every source file under a folder, or the file itself.
 */
function filesIn(folder) {
  if (!fs.statSync(folder).isDirectory()) return [folder];
  const names = fs
    .readdirSync(folder)
    .filter((name) => !/^(\.|node_modules$|test$|ios$|android$)|\.test\.|\.tsbuildinfo$/.test(name));
  return names.flatMap((name) => filesIn(path.join(folder, name)));
}

/** @param {string} outdir */
async function buildServer(outdir) {
  const { build } = await import('esbuild');
  const source = path.join(ROOT, 'apps/server/src');
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  await build({
    entryPoints: [path.join(source, 'cli.ts'), ...filesIn(source).filter((file) => file.endsWith('.worker.ts'))],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies have native code or data files. All else is bundled, which starts faster.
    external: [...Object.keys(dependencies), 'pg-native'],
    alias: { 'buffer-crc32': path.join(source, 'exports/nativeCrc32.cjs') },
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
  fs.writeFileSync(path.join(outdir, 'package.json'), '{ "type": "module" }\n');
  fs.cpSync(path.join(ROOT, 'assets'), path.join(BUILD_DIR, 'assets'), { recursive: true });
}

/** @type {Record<string, { sources: string[], build: (outdir: string) => Promise<void> }>} */
export const PARTS = {
  server: { sources: ['apps/server', 'apps/web', 'assets'], build: buildServer },
  web: {
    sources: ['apps/web'],
    build: () =>
      run('vite', ['build', '--config', 'apps/web/vite.config.ts', '--logLevel', 'warn'], { env: { BUILD_DIR } }),
  },
  app: {
    sources: ['apps/mobile', 'assets'],
    async build(outdir) {
      await run('expo', ['export', '--platform', 'web', '--output-dir', outdir], { cwd: 'apps/mobile', env: EXPO_ENV });
      await precompress(outdir);
    },
  },
};

/**
 * Builds each named part whose sources differ from those it was last built from.
 * @param {string[]} [names]
 */
export async function buildStaleParts(names = Object.keys(PARTS)) {
  for (const name of names) {
    const part = PARTS[name];
    if (!part) throw new Error(`There is no part "${name}". Choose from ${Object.keys(PARTS).join(', ')}.`);
    const hash = createHash('sha256');
    for (const source of [...part.sources, 'packages/core', 'scripts/lib', 'package-lock.json']) {
      for (const file of filesIn(path.join(ROOT, source)))
        hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
    }
    const digest = hash.digest('hex');
    const outdir = path.join(BUILD_DIR, name);
    const stamp = path.join(outdir, '.built-from');
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) continue;
    console.log(`Building the ${name}…`);
    fs.rmSync(outdir, { recursive: true, force: true });
    await part.build(outdir);
    fs.writeFileSync(stamp, digest);
  }
}
