import pLimit from 'p-limit';

export type Lane = <T>(signal: AbortSignal | undefined, work: () => Promise<T>) => Promise<T>;

/** A queue that runs `width` jobs at once. A job aborted while it waits rejects at once and never starts. */
export function createLane(width: number): Lane {
  const limit = pLimit(width);
  return (signal, work) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const leaveQueue = () => reject(signal?.reason);
      signal?.addEventListener('abort', leaveQueue, { once: true });
      limit(() => {
        signal?.removeEventListener('abort', leaveQueue);
        signal?.throwIfAborted();
        return work();
      }).then(resolve, reject);
    });
}
