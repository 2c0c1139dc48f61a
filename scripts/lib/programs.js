import fs from 'node:fs';
import path from 'node:path';

/** Debian keeps PostgreSQL's server programs off the path, in a folder for each version. */
function postgresFolders() {
  const root = '/usr/lib/postgresql';
  return fs.existsSync(root) ? fs.readdirSync(root).map((version) => path.join(root, version, 'bin')) : [];
}

/**
 * @param {string[]} names A program's names, or full paths, in order of preference.
 * @returns {string | undefined}
 */
function locate(...names) {
  const folders = [...postgresFolders(), ...(process.env.PATH ?? '').split(path.delimiter)];
  return names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find((file) => fs.existsSync(file));
}

/** The system programs that the product and its tests use, with their package names. */
export const PROGRAMS = {
  ffmpeg: { find: () => locate('ffprobe') && locate('ffmpeg'), apt: 'ffmpeg', brew: 'ffmpeg' },
  exiftool: { find: () => locate('exiftool'), apt: 'libimage-exiftool-perl', brew: 'exiftool' },
  pdftotext: { find: () => locate('pdftotext'), apt: 'poppler-utils', brew: 'poppler' },
  unzip: { find: () => locate('unzip'), apt: 'unzip', brew: 'unzip' },
  postgres: { find: () => locate('initdb'), apt: 'postgresql', brew: 'postgresql' },
  chromium: {
    find: () =>
      process.env.CHROMIUM_PATH ??
      locate(
        'chromium',
        'chromium-browser',
        'google-chrome',
        '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      ),
    apt: 'chromium',
    brew: 'google-chrome',
  },
};
