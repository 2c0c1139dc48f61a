import { finished } from 'node:stream/promises';
import { CLIP_MAX_BYTES } from '@race-story/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A sender who is still going after this much more loses the connection instead. */
const DRAIN_MAX_BYTES = 3 * CLIP_MAX_BYTES;
const SLOW_WORK_MS = 10 * 60_000;

/**
 * Throws away the rest of a body that was answered early. Browsers read no reply until they have sent everything, and
 * closing a socket with unread bytes resets it, so otherwise the sender would see a network error, not the reason.
 */
export async function drainUnreadBody({ raw, method }: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (method === 'GET' || raw.complete || raw.destroyed) return;
  let drained = 0;
  raw.unpipe().removeAllListeners('data');
  raw.on('data', (chunk: Buffer) => {
    drained += chunk.length;
    if (drained > DRAIN_MAX_BYTES) raw.destroy();
  });
  raw.resume();
  // Without keep-alive the socket closes with the reply, so there the reply has to wait.
  if (!reply.raw.shouldKeepAlive) await finished(raw).catch(() => undefined);
}

/** Once the bytes are in, a silent connection means that the server is converting, not that the sender has stalled. */
export function allowSlowWork(request: FastifyRequest): void {
  request.socket.setTimeout(SLOW_WORK_MS);
}
