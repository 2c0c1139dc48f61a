// The library behind view-shot in a browser. view-shot itself needs findNodeHandle, which react-native-web has dropped.
import html2canvas from 'html2canvas';
import { startDownload } from '../files/startDownload.web';
import type { CardFile } from './types';

export const POINTS_PER_PIXEL = 1;

/** Long enough for a browser that first asks where to save. */
const KEEP_FILE_MS = 60_000;

export async function exportCard(card: HTMLElement, { width, height, format, name }: CardFile): Promise<'downloaded'> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // It is drawn once and read straight back, which is quicker without the graphics chip.
  canvas.getContext('2d', { willReadFrequently: true });
  await html2canvas(card, {
    canvas,
    width,
    height,
    scale: 1,
    logging: false,
    // The page is copied before it is drawn. The copy needs only the card, without the preview's scaling.
    ignoreElements: (element) => document.body.contains(element) && !element.contains(card) && !card.contains(element),
    onclone: (page, copy) => page.body.replaceChildren(copy),
  });
  const file = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, `image/${format}`, 0.95));
  if (!file) throw new Error('The browser could not encode the card');

  const url = URL.createObjectURL(file);
  setTimeout(() => URL.revokeObjectURL(url), KEEP_FILE_MS);
  await startDownload(url, name);
  return 'downloaded';
}
