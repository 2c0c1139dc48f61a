import type { IncomingHttpHeaders } from 'node:http';
import type { Context } from '../context';
import type { SessionRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { hashSecret } from '../secrets';

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'You are signed out. Sign in again.');
}

export async function requireSession(ctx: Context, request: { headers: IncomingHttpHeaders }): Promise<SessionRow> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session =
    token &&
    (await ctx.db.selectFrom('sessions').selectAll().where('tokenHash', '=', hashSecret(token)).executeTakeFirst());
  if (!session) throw signedOut();
  return session;
}
