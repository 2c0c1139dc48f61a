import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What to say when a body passes the route's limit. */
    tooLarge?: string;
  }
}

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

/** What to tell the caller about any error. */
export function toRefusal(error: unknown, tooLarge = 'That is too large to send'): Refusal {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500, validation } = error as Partial<FastifyError>;
  if (validation) return new Refusal('bad_input', describeInvalid(validation[0]));
  if (code && DISK_FULL_CODES.has(code)) {
    return new Refusal('disk_full', 'The server’s disk is full, so that was not saved. Try again later.');
  }
  if (statusCode === 413) return new Refusal('too_large', tooLarge);
  if (statusCode === 404) return new Refusal('not_found', 'There is nothing at this address');
  if (statusCode < 500) return new Refusal('bad_input', 'The request could not be read. Check its type and contents.');
  return new Refusal('unavailable', 'Something went wrong on the server. Try again in a moment.');
}

/** Our own messages stand alone. The schema library's begin "Invalid" or "Too" and need the field's name. */
export function describeInvalid(issue: { instancePath: string; message?: string } | undefined): string {
  const message = issue?.message ?? 'Invalid input';
  const field = issue?.instancePath.slice(1).replaceAll('/', '.');
  return field && /^(Invalid|Too) /.test(message) ? `${field}: ${message}` : message;
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.routeOptions.config.tooLarge);
  if (refusal.statusCode >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  void reply.code(refusal.statusCode).type('application/json').send(refusal.body);
}
