import { execFileSync } from 'node:child_process';
import { createCipheriv } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** The same bytes on every run, and no compressor can shrink them. */
function noise(length: number, seed: number): Buffer {
  return createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16)).update(Buffer.alloc(length));
}

/**
 * A JPEG with detail at every scale, like a crowd, so that its small copy is not flatteringly small.
 * `taken` is EXIF's form, "2026:04:26 10:20:00".
 */
export async function writeCameraPhoto(
  folder: string,
  { width = 2000, height = 1500, seed = 1, quality = 85, taken = '', offset = '', orientation = 1 } = {},
): Promise<string> {
  const layer = (cell: number) => {
    const raw = { width: Math.ceil(width / cell), height: Math.ceil(height / cell), channels: 3 as const };
    return sharp(noise(raw.width * raw.height * 3, seed + cell), { raw })
      .resize(width, height, { fit: 'fill' })
      .raw()
      .toBuffer();
  };
  const [coarse, medium, fine, grain] = await Promise.all([200, 30, 6, 1].map(layer));
  const pixels = coarse.map((value, i) => 0.5 * value + 0.25 * medium[i] + 0.17 * fine[i] + 0.08 * grain[i]);
  const file = path.join(folder, `photo-${seed}.jpg`);
  fs.mkdirSync(folder, { recursive: true });
  await sharp(pixels, { raw: { width, height, channels: 3 } })
    .withMetadata({ orientation })
    .withExif({
      IFD2: { ...(taken && { DateTimeOriginal: taken }), ...(offset && { OffsetTimeOriginal: offset }) },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '0/1 7/1 0/1' },
    })
    .jpeg({ quality })
    .toFile(file);
  return file;
}

/** An H.264 clip. With `bytes`, it is padded to that size with a box that players skip. */
export function writeClip(folder: string, { seconds = 1, bytes = 0 } = {}): string {
  const file = path.join(folder, `clip-${seconds}s-${bytes}.mp4`);
  fs.mkdirSync(folder, { recursive: true });
  const source = ['-f', 'lavfi', '-i', `testsrc2=size=160x120:rate=5:duration=${seconds}`];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...source, '-pix_fmt', 'yuv420p', '-preset', 'ultrafast', file]);
  if (bytes > 0) {
    const box = noise(bytes - fs.statSync(file).size, 0);
    box.writeUInt32BE(box.length);
    box.write('free', 4);
    fs.appendFileSync(file, box);
  }
  return file;
}
