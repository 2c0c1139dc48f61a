import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CardFile } from './types';

/** A view is captured at the screen's density, so a card is laid out with this many points to each of its pixels. */
export const POINTS_PER_PIXEL = 1 / PixelRatio.get();

const FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };

/** Opens the share sheet, from which the card can be posted or saved. */
export async function exportCard(card: View, { width, height, format }: CardFile): Promise<'shared' | 'downloaded'> {
  const capture = await captureRef(card);
  try {
    // iOS gives a bare path. Layout rounds to the screen's pixels, so the capture may be one out.
    const source = ImageManipulator.manipulate(capture.startsWith('/') ? `file://${capture}` : capture);
    const image = await source.resize({ width, height }).renderAsync();
    const { uri } = await image.saveAsync({ format: FORMATS[format], compress: 0.95 });
    await shareAsync(uri, { mimeType: `image/${format}`, UTI: `public.${format}` });
    return 'shared';
  } finally {
    releaseCapture(capture);
  }
}
