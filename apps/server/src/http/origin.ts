import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** Where links point. In local mode that is wherever the caller found the server, so they work from a phone too. */
export function originOf(ctx: Context, request: Pick<FastifyRequest, 'host'>): string {
  return ctx.settings.publicUrl ?? `http://${request.host}`;
}
