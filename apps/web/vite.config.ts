import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

const root = import.meta.dirname;
const outDir = resolve(root, '../..', process.env.BUILD_DIR ?? 'dist', 'web');

/** Each page that runs a script has a `main` file in its folder. */
const scriptEntries = readdirSync(join(root, 'src'), { recursive: true, encoding: 'utf8' })
  .filter((path) => /^\w+[\\/]main\.tsx?$/.test(path))
  .map((path) => join(root, 'src', path));

/** Writes `.br` and `.gz` beside each text asset, so the server never compresses one. */
function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle(_options, bundle) {
      const textFiles = Object.values(bundle).filter((file) => /\.(js|css|svg)$/.test(file.fileName));
      await Promise.all(
        textFiles.map(async (file) => {
          const content = file.type === 'chunk' ? file.code : file.source;
          const path = join(outDir, file.fileName);
          await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
          await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
        }),
      );
    },
  };
}

export default defineConfig({
  root,
  publicDir: false,
  plugins: [precompress()],
  build: {
    outDir,
    emptyOutDir: true,
    // Outside Vite's usual dot-folder, which packing and copying tools tend to skip.
    manifest: 'manifest.json',
    // Guests bring whatever phone they have.
    target: ['es2020', 'safari15', 'chrome90'],
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: { input: [...scriptEntries, join(root, 'src/shared/base.css')] },
  },
});
