import { Upload } from 'tus-js-client';
import { errorForReply } from './refusal';
import { createStallTimer, FILE_REPLY_MS } from './stallTimer';

/** A broken connection wastes at most one chunk, and on a slow line a round trip per chunk costs about 1%. */
const CHUNK_BYTES = 1024 * 1024;
/** The server no longer has the upload, so tus starts a new one. */
const GONE = [404, 410];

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
        const status = response.getStatus();
        // Left alone, tus answers any failed HEAD, even a passing fault, by starting again from the first byte.
        if (status >= 400 && !(request.getMethod() === 'HEAD' && GONE.includes(status))) {
          const error =
            GONE.includes(status) && request.getMethod() === 'PATCH'
              ? new Error('The upload expired')
              : errorForReply(status, response.getBody());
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
