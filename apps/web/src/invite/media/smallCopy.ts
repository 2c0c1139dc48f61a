/** About two and a half seconds at 750 kbit/s. A photo no larger than this is sent as it is. */
export const SMALL_COPY_BYTES = 220 * 1024;

/** Tried in turn until one fits: crowds and foliage take three times the bytes of a portrait. */
const LONG_EDGES = [1440, 1080, 800, 600];
const JPEG_QUALITY = 0.72;

function encodeScaled(picture: ImageBitmap, longEdge: number): Promise<Blob | null> {
  const scale = Math.min(1, longEdge / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(picture.width * scale));
  canvas.height = Math.max(1, Math.round(picture.height * scale));
  const context = canvas.getContext('2d');
  if (!context) return Promise.resolve(null);

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}

/** An upright JPEG with no metadata, or null if this browser cannot decode the photo. */
export async function makeSmallCopy(photo: Blob): Promise<Blob | null> {
  let picture: ImageBitmap | undefined;
  try {
    picture = await createImageBitmap(photo);
    let copy: Blob | null = null;
    for (const longEdge of LONG_EDGES) {
      copy = await encodeScaled(picture, longEdge);
      if (copy && copy.size <= SMALL_COPY_BYTES) break;
    }
    return copy;
  } catch {
    return null;
  } finally {
    picture?.close();
  }
}
