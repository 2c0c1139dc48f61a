export const loadCaptureTime = () => import('./media/captureTime');
export const loadResumable = () => import('./net/resumable');

/** Long enough for the page's fonts to have the line first, and shorter than anyone takes to choose a photo. */
const PREFETCH_AFTER_MS = 500;

/** Fetches the parts that photos and clips need while the guest is still reading, and still has signal. */
export function prefetchLazyParts(): void {
  setTimeout(() => void Promise.allSettled([loadCaptureTime(), loadResumable()]), PREFETCH_AFTER_MS);
}
