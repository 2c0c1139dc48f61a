import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

/**
 * Writes `.br` and `.gz` beside each script and font, for the server to send as they are.
 * @param {string} folder
 */
export async function precompress(folder) {
  const names = (await fs.readdir(folder, { recursive: true })).filter((name) => /\.(js|css|ttf)$/.test(name));
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await fs.readFile(file);
      await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
      await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
    }),
  );
}
