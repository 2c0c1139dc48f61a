/** How long a request may show no sign of life. On weak signal a connection often hangs rather than fails. */
export const STALL_MS = 20_000;
/** The wait once a file has left the browser: the last bytes may still be queued, and the server has to clean it. */
export const FILE_REPLY_MS = 60_000;

export interface StallTimer {
  restart(ms?: number): void;
  stop(): void;
}

export function createStallTimer(onStall: () => void): StallTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);
  return {
    stop,
    restart(ms = STALL_MS) {
      stop();
      timer = setTimeout(onStall, ms);
    },
  };
}
