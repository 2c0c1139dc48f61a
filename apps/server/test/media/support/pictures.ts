import { execFileSync } from 'node:child_process';
import sharp from 'sharp';

/** The corners of an upright test card: top left, top right, bottom left, bottom right. */
export const CORNER_COLOURS = [
  [200, 60, 50],
  [60, 170, 80],
  [50, 80, 190],
  [220, 200, 70],
];

/** A picture of four flat quarters, in which every turn and mirroring shows. */
export function testCard(width = 320, height = 240) {
  const quarters = sharp(Buffer.from(CORNER_COLOURS.flat()), { raw: { width: 2, height: 2, channels: 3 } });
  return quarters.resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

/** The stored colours at the centre of each quarter, with no orientation tag or colour profile applied. */
export async function readCorners(picture: string | Buffer): Promise<number[][]> {
  const cells = await sharp(picture, { ignoreIcc: true })
    .resize(6, 6, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const channels = cells.length / 36;
  return [7, 10, 25, 28].map((cell) => [...cells.subarray(cell * channels, cell * channels + 3)]);
}

export function largestDifference(a: number[][], b: number[][]): number {
  const others = b.flat();
  return Math.max(...a.flat().map((level, index) => Math.abs(level - others[index])));
}

export function meanDifference(a: Uint8Array, b: Uint8Array): number {
  return a.reduce((sum, level, index) => sum + Math.abs(level - b[index]), 0) / a.length;
}

export function ffmpeg(args: string[], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: 256 * 1024 * 1024 });
}

export function ffprobe(path: string, entries = 'stream:format') {
  return JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_entries', entries, path]).toString());
}

/** A clip's first frame as a player shows it, as a PNG. */
export function firstFrame(path: string): Buffer {
  return ffmpeg(['-i', path, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-']);
}
