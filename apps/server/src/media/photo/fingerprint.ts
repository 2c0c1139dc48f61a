/** A fingerprint is a picture's shape and its mean colours on a square grid of this many cells a side. */
export const FINGERPRINT_CELLS = 32;

/** Of 255. Scaling and JPEG loss move a cell's mean by less than this; drawing over part of it moves it by more. */
const CELL_TOLERANCE = 14;
/** Rounding a small copy's sides to whole pixels changes its shape slightly. */
const SHAPE_TOLERANCE = 0.01;

export function writeFingerprint(aspectRatio: number, cells: Buffer): string {
  return `${aspectRatio.toPrecision(6)}:${cells.toString('base64')}`;
}

function readFingerprint(fingerprint: string) {
  const [aspectRatio, cells = ''] = fingerprint.split(':');
  return { aspectRatio: Number(aspectRatio), cells: Buffer.from(cells, 'base64') };
}

/** Whether two photos show the same picture, whatever their sizes and formats. */
export function isSamePicture(fingerprintA: string, fingerprintB: string): boolean {
  const a = readFingerprint(fingerprintA);
  const b = readFingerprint(fingerprintB);
  return (
    Math.abs(a.aspectRatio / b.aspectRatio - 1) <= SHAPE_TOLERANCE &&
    a.cells.length > 0 &&
    a.cells.length === b.cells.length &&
    a.cells.every((level, index) => Math.abs(level - b.cells.readUInt8(index)) <= CELL_TOLERANCE)
  );
}
