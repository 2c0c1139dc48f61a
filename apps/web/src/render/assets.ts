import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Manifest, ManifestChunk } from 'vite';

/** What one Vite entry needs on its page. */
export interface EntryAssets {
  url: string;
  /** The chunks that it imports, to be fetched alongside it. */
  preloadUrls: string[];
  css: string;
}

/** Looks up an entry by its path under `apps/web`, such as `src/story/main.tsx`. */
export type AssetLookup = (entry: string) => EntryAssets;

function chunkNamed(manifest: Manifest, name: string): ManifestChunk {
  const chunk = manifest[name];
  if (!chunk) throw new Error(`The web build has no ${name}. Run "npm run build".`);
  return chunk;
}

/** A chunk and all that it imports, imports first, which is the order their styles apply in. */
function withImports(manifest: Manifest, name: string, seen = new Set<string>()): ManifestChunk[] {
  if (seen.has(name)) return [];
  seen.add(name);
  const chunk = chunkNamed(manifest, name);
  return [...(chunk.imports ?? []).flatMap((imported) => withImports(manifest, imported, seen)), chunk];
}

function readEntry(webDir: string, entry: string): EntryAssets {
  const read = (file: string) => readFileSync(join(webDir, file), 'utf8');
  const manifest = JSON.parse(read('manifest.json')) as Manifest;
  const { file } = chunkNamed(manifest, entry);
  const chunks = withImports(manifest, entry);
  const stylesheets = file.endsWith('.css') ? [file] : chunks.flatMap((chunk) => chunk.css ?? []);
  return {
    url: `/${file}`,
    preloadUrls: chunks.filter((chunk) => chunk.file !== file).map((chunk) => `/${chunk.file}`),
    css: [...new Set(stylesheets)].map(read).join(''),
  };
}

/** Reads each entry from the build once, when a page first asks for it. */
export function openAssets(webDir: string): AssetLookup {
  const entries = new Map<string, EntryAssets>();
  return (entry) => {
    const assets = entries.get(entry) ?? readEntry(webDir, entry);
    entries.set(entry, assets);
    return assets;
  };
}
