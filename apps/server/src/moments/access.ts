import type { IncomingHttpHeaders } from 'node:http';
import { requireSession } from '../auth/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { RaceRow, SessionRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { raceNotFound } from '../races/access';
import { hashSecret } from '../secrets';
import type { MomentRow } from './tables';

interface Request {
  headers: IncomingHttpHeaders;
}

export interface Guest {
  role: 'guest';
  secret: string;
  secretHash: string;
  inviteToken: string | undefined;
}

/** Who a request comes from. Being one says nothing yet about what they may do. */
export type Caller = Guest | { role: 'owner'; session: SessionRow };

/** What the rules need to know of whoever adds a moment. */
export type Sender = Omit<Guest, 'secret'> | { role: 'owner' };

export const DEVICE_SECRET = /^[\x21-\x7e]{22,256}$/;

export function inviteEnded(): Refusal {
  return new Refusal('link_ended', 'This invite link has ended. Ask the runner for a new one.');
}

export function momentNotFound(): Refusal {
  return new Refusal('not_found', 'This moment no longer exists');
}

/** Tells senders apart within one race. */
export function senderKey(sender: Sender): string {
  return sender.role === 'guest' ? sender.secretHash : 'owner';
}

export function identifyGuest({ headers }: Request): Guest {
  const secret = headers['x-device-secret']?.toString();
  if (!secret) throw new Refusal('signed_out', 'Open your invite link, or sign in, and try again');
  if (!DEVICE_SECRET.test(secret))
    throw new Refusal('bad_input', 'The device secret must be 22 to 256 random characters');
  return { role: 'guest', secret, secretHash: hashSecret(secret), inviteToken: headers['x-invite-token']?.toString() };
}

/** A proxy may add an Authorization header of its own, so only a bearer token means an owner. */
export async function identifyCaller(ctx: Context, request: Request): Promise<Caller> {
  if (!/^Bearer\b/i.test(request.headers.authorization ?? '')) return identifyGuest(request);
  return { role: 'owner', session: await requireSession(ctx, request) };
}

export function requireLiveInvite(race: RaceRow, sender: Sender): void {
  if (sender.role === 'guest' && hashSecret(sender.inviteToken ?? '') !== hashSecret(race.inviteToken))
    throw inviteEnded();
}

/** The race, if the caller owns it or holds its invite link. */
export async function requireOpenRace(ctx: Context, caller: Caller, raceId: string): Promise<RaceRow> {
  const race = await ctx.db.selectFrom('races').selectAll().where('id', '=', raceId).executeTakeFirst();
  if (caller.role === 'owner' && race?.ownerId !== caller.session.userId) throw raceNotFound();
  if (!race) throw inviteEnded();
  requireLiveInvite(race, caller);
  return race;
}

export function requireMoment(db: Db, momentId: string): Promise<MomentRow> {
  return db.selectFrom('moments').selectAll().where('id', '=', momentId).executeTakeFirstOrThrow(momentNotFound);
}

/** A moment in the caller's race, or sent from the caller's device. Anyone else's is refused as a missing one is. */
export function requireOwnMoment(ctx: Context, caller: Caller, momentId: string): Promise<MomentRow> {
  return ctx.db
    .selectFrom('moments')
    .innerJoin('races', 'races.id', 'moments.raceId')
    .leftJoin('contributors', 'contributors.id', 'moments.contributorId')
    .selectAll('moments')
    .where('moments.id', '=', momentId)
    .where((eb) =>
      caller.role === 'owner'
        ? eb('ownerId', '=', caller.session.userId)
        : eb('deviceSecretHash', '=', caller.secretHash),
    )
    .executeTakeFirstOrThrow(momentNotFound);
}

/** Only whoever sent a small copy may replace it. The owner may not put another picture under a guest's name. */
export async function requireSentMoment(ctx: Context, caller: Caller, momentId: string): Promise<MomentRow> {
  const moment = await requireOwnMoment(ctx, caller, momentId);
  if (caller.role === 'owner' && moment.contributorId) {
    throw new Refusal('forbidden', 'Only the person who sent this photo can replace it');
  }
  return moment;
}
