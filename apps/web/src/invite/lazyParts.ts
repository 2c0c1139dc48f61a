import { randomId } from './device/randomId';
import { STALL_MS } from './net/stallTimer';

/** Long enough for the page's fonts to have the line first, and shorter than anyone takes to choose a photo. */
const PREFETCH_AFTER_MS = 500;
const CAPTURE_TIME_WAIT_MS = 3000;

/**
 * A browser remembers a failed import until the page is reloaded, so one dropout would stop every later upload. Its
 * error names the module, and the next try asks for that under a new address.
 */
function retryable<Module>(load: () => Promise<Module>): () => Promise<Module> {
  let loading: Promise<Module> | undefined;
  let failedUrl: string | undefined;
  const reload = () => import(/* @vite-ignore */ `${failedUrl}?retry=${randomId()}`) as Promise<Module>;
  return () =>
    (loading ??= (failedUrl ? reload() : load()).catch((error: unknown) => {
      failedUrl ??= /https?:\S+\.js/.exec(String(error))?.[0];
      loading = undefined;
      throw error;
    }));
}

/** An import cannot be cancelled, but whoever waits for one that hangs can be let go. */
function lazyPart<Module>(waitMs: number, load: () => Promise<Module>): () => Promise<Module> {
  const loadOnce = retryable(load);
  return () =>
    new Promise((resolve, reject) => {
      loadOnce().then(resolve, reject);
      setTimeout(() => reject(new Error('Part of the page did not load')), waitMs);
    });
}

export const loadCaptureTime = lazyPart(CAPTURE_TIME_WAIT_MS, () => import('./media/captureTime'));
export const loadResumable = lazyPart(STALL_MS, () => import('./net/resumable'));

/** Fetches the parts that photos and clips need while the guest is still reading, and still has signal. */
export function prefetchLazyParts(): void {
  setTimeout(() => void Promise.allSettled([loadCaptureTime(), loadResumable()]), PREFETCH_AFTER_MS);
}
