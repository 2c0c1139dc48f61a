import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { FileStore } from '../../src/files/fileStore';

export function memoryStore(): FileStore & { contents: Map<string, Buffer> } {
  const contents = new Map<string, Buffer>();
  const under = (folder) => [...contents.keys()].filter((key) => key.startsWith(folder && `${folder}/`));
  return {
    contents,
    async adopt(localPath, key) {
      contents.set(key, await fs.readFile(localPath));
      await fs.rm(localPath);
    },
    async open(key) {
      const bytes = contents.get(key);
      if (!bytes) return null;
      const read = (range) =>
        Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes], { objectMode: false });
      return { size: bytes.length, read };
    },
    async withLocalCopy(key, use) {
      const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'race-story-copy-'));
      const copy = path.join(folder, path.basename(key));
      try {
        if (contents.has(key)) await fs.writeFile(copy, contents.get(key));
        return await use(copy);
      } finally {
        await fs.rm(folder, { recursive: true });
      }
    },
    async remove(key) {
      for (const found of [key, ...under(key)]) contents.delete(found);
    },
    list: async (folder) => [
      ...new Set(under(folder).map((key) => key.slice(folder ? folder.length + 1 : 0).split('/')[0])),
    ],
  };
}
