import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Pages } from '@race-story/web/render';
import { compress, sendCompressed } from './compression';

declare module 'fastify' {
  interface FastifyInstance {
    pages: Pages;
  }
}

export const HTML = 'text/html; charset=utf-8';

/** Links serve a page to a browser and JSON to a caller that asks for it. */
export function wantsJson(request: FastifyRequest): boolean {
  return /^[^,]*application\/json/.test(request.headers.accept ?? '');
}

export function sendPage(reply: FastifyReply, page: ReturnType<Pages['story']>, status = 200): Promise<never> {
  reply.code(status).type(HTML).header('content-security-policy', page.contentSecurityPolicy);
  return sendCompressed(reply, compress(page.html));
}
