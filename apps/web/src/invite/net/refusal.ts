import type { RefusalBody } from '@race-story/core/api';

/** The server's considered no. Sending the same thing again would get the same answer. */
export class Refused extends Error {
  readonly code: string;

  constructor({ code, message }: RefusalBody['error']) {
    super(message);
    this.code = code;
  }
}

const PASSING_CODES = ['rate_limited', 'not_ready'];
const REQUEST_TIMEOUT = 408;

function readRefusal(body: string): RefusalBody['error'] | null {
  try {
    const { error } = JSON.parse(body) as RefusalBody;
    return typeof error.message === 'string' ? error : null;
  } catch {
    return null;
  }
}

/** Anything but a refusal, such as a fault, a rate limit or a proxy's error page, is worth another try. */
export function errorForReply(status: number, body: string): Error {
  const refusal = status < 500 && status !== REQUEST_TIMEOUT ? readRefusal(body) : null;
  return refusal && !PASSING_CODES.includes(refusal.code) ? new Refused(refusal) : new Error(`Status ${status}`);
}

export function isNotFound(error: unknown): boolean {
  return error instanceof Refused && error.code === 'not_found';
}
