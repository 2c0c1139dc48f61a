/** A read that has no answer after this long puts the app offline, though the request goes on. */
export const SLOW_REPLY_MS = 4_000;
export const REQUEST_TIMEOUT_MS = 20_000;
/** An upload may take any time, but is given up once nothing has moved for this long. */
export const UPLOAD_STALL_MS = 90_000;
export const RECONNECT_POLL_MS = 2_000;
/** How often an open race's counts are read, which tell of guests' new moments. */
export const COUNTS_POLL_MS = 5_000;
/** How often a whole list is read again. */
export const MOMENTS_POLL_MS = 15_000;
export const ALERTS_POLL_MS = 10_000;
export const WORK_POLL_MS = 1_000;
export const RESEND_CODE_SECONDS = 30;
