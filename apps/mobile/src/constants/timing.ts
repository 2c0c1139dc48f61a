/** A read that has no answer after this long puts the app offline, though the request goes on. */
export const SLOW_REPLY_MS = 4_000;
export const REQUEST_TIMEOUT_MS = 20_000;
export const UPLOAD_TIMEOUT_MS = 5 * 60_000;
export const RECONNECT_POLL_MS = 2_000;
/** How often an open screen looks for guests' new moments. */
export const MOMENTS_POLL_MS = 15_000;
export const ALERTS_POLL_MS = 10_000;
export const WORK_POLL_MS = 1_000;
export const RESEND_CODE_SECONDS = 30;
