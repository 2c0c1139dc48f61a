import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { DEVICE_SECRET } from './access';

// Safari clears script storage after seven days but keeps a cookie that the server set. The cookie only gives the
// secret back to the invite pages. It never authorises a call, so another site cannot act through it.

const NAME = 'deviceSecret';
/** The longest that browsers allow. */
const MAX_AGE_SECONDS = 400 * 24 * 3600;

export function keepDeviceSecret(ctx: Context, reply: FastifyReply, secret: string): void {
  const secure = ctx.settings.publicUrl?.startsWith('https:');
  const cookie = { name: NAME, value: secret, path: '/invite', maxAge: MAX_AGE_SECONDS, httpOnly: true, secure };
  reply.header('set-cookie', stringifySetCookie({ ...cookie, sameSite: 'lax' }));
}

export function keptDeviceSecret(request: FastifyRequest): string | null {
  const secret = parseCookie(request.headers.cookie ?? '')[NAME];
  return secret && DEVICE_SECRET.test(secret) ? secret : null;
}
