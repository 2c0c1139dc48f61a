import { Upload } from 'tus-js-client';
import { errorForReply } from './refusal';
import { createStallTimer, FILE_REPLY_MS } from './stallTimer';

/**
 * A broken connection wastes at most two chunks, since a browser may repeat the request by itself. On a slow line the
 * round trip after each costs about 3%.
 */
const CHUNK_BYTES = 512 * 1024;
const GONE = [404, 410];
/** The browser and the server disagree on how far the upload has got, which the next attempt's HEAD settles. */
const OUT_OF_STEP = [...GONE, 409, 423];

function errorForTusReply(method: string, status: number, body: string): Error | null {
  // Tus answers any failed HEAD by starting again from the first byte, which is right only if the upload is gone.
  if (status < 400 || (method === 'HEAD' && GONE.includes(status))) return null;
  return errorForReply(status, method === 'PATCH' && OUT_OF_STEP.includes(status) ? '' : body);
}

export interface ResumableTransfer {
  file: Blob;
  headers: Record<string, string>;
  metadata: Record<string, string>;
  /** The address of an earlier, broken attempt. */
  url: string | null;
  signal: AbortSignal;
  onUrl(url: string): void;
  onProgress(fraction: number): void;
  /** Reports how many bytes the server says it holds. */
  onConfirmed(bytes: number): void;
}

/** Makes one attempt to carry a file to the server, from where the last one stopped. The outbox does the retrying. */
export function sendResumable(transfer: ResumableTransfer): Promise<void> {
  const { file, signal } = transfer;
  return new Promise((resolve, reject) => {
    let ended = false;
    const end = (error?: unknown) => {
      ended = true;
      stall.stop();
      signal.removeEventListener('abort', pause);
      if (!error) return resolve();
      void upload.abort();
      reject(error);
    };
    const pause = () => end(signal.reason);
    const stall = createStallTimer(() => end(new Error('The upload stalled')));
    let chunkEnd = 0;

    const upload = new Upload(file, {
      endpoint: new URL('/uploads', location.href).href,
      uploadUrl: transfer.url,
      headers: transfer.headers,
      metadata: transfer.metadata,
      chunkSize: CHUNK_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      onBeforeRequest() {
        if (ended) throw new Error('The upload has ended');
        stall.restart();
      },
      onAfterResponse(request, response) {
        const error = errorForTusReply(request.getMethod(), response.getStatus(), response.getBody());
        if (error) {
          end(error);
          throw error;
        }
        const confirmed = Number(response.getHeader('Upload-Offset') ?? 0);
        chunkEnd = Math.min(confirmed + CHUNK_BYTES, file.size);
        transfer.onConfirmed(confirmed);
      },
      onUploadUrlAvailable: () => upload.url && transfer.onUrl(upload.url),
      onProgress(sent) {
        if (ended) return;
        stall.restart(sent < chunkEnd ? undefined : FILE_REPLY_MS);
        transfer.onProgress(sent / file.size);
      },
      onSuccess: () => end(),
      onError: end,
    });

    if (signal.aborted) return pause();
    signal.addEventListener('abort', pause);
    upload.start();
  });
}
