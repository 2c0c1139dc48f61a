import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../context';
import type { SessionRow } from '../db/tables';

// An image tag cannot send a header, so a file's address carries a grant: `<holder id>.<signature>`.
// It opens one moment or export, and dies with its holder's row, whose hashed secret is the signing key.

/** Anything that is not shaped like a grant reads as none. */
export const grantQuerySchema = z.object({
  grant: z
    .string()
    .regex(/^\w+\.[\w-]+$/)
    .catch(''),
});

export function writeGrant(holderId: string, key: string, subjectId: string): string {
  return `${holderId}.${createHmac('sha256', key).update(subjectId).digest().toString('base64url', 0, 16)}`;
}

export function grantHolderId(grant: string): string {
  return grant.split('.', 1).join('');
}

export function isGrantValid(grant: string, key: string, subjectId: string): boolean {
  const given = Buffer.from(grant);
  const expected = Buffer.from(writeGrant(grantHolderId(grant), key, subjectId));
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function writeOwnerGrant(session: SessionRow, subjectId: string): string {
  return writeGrant(session.id, session.tokenHash, subjectId);
}

/** The live session that was given this grant, or null. */
export async function readOwnerGrant(ctx: Context, grant: string, subjectId: string): Promise<SessionRow | null> {
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', grantHolderId(grant))
    .executeTakeFirst();
  return session && isGrantValid(grant, session.tokenHash, subjectId) ? session : null;
}
