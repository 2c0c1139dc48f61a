import { randomInt } from 'node:crypto';
import { PRODUCT_NAME } from '@race-story/core';
import { type Context, timestamp } from '../context';
import type { UserRow } from '../db/tables';
import { transact, type Trx } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { hashSecret, randomId, randomToken } from '../secrets';
import { isWithinRate, rateKey, type RateRule } from './rateWindows';

const MINUTE = 60_000;
const CODE_LIFE_MS = 10 * MINUTE;
const CODE_TRIES = 5;

const EMAIL_RULES: (RateRule & { wait: string })[] = [
  { name: 'codes-soon', max: 5, windowMs: 15 * MINUTE, wait: 'in 15 minutes' },
  { name: 'codes-daily', max: 20, windowMs: 24 * 60 * MINUTE, wait: 'tomorrow' },
];
/** High enough for a whole club on one network. */
const CLIENT_RULE: RateRule = { name: 'codes-by-client', max: 100, windowMs: 15 * MINUTE };

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

/** Mails a new code. It never reads the users table, so it cannot reveal whether an account exists. */
export async function sendCode(ctx: Context, email: string, clientAddress: string): Promise<void> {
  // This rule guards strangers' inboxes, which a server with no SMTP cannot reach.
  if (ctx.settings.smtpUrl && !(await isWithinRate(ctx, CLIENT_RULE, clientAddress))) {
    throw new Refusal('rate_limited', 'Too many codes were asked for from this network. Try again in 15 minutes.');
  }
  for (const rule of EMAIL_RULES) {
    if (!(await isWithinRate(ctx, rule, email))) {
      throw new Refusal(
        'rate_limited',
        `Too many codes were asked for. Use the newest one, or try again ${rule.wait}.`,
      );
    }
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { codeHash: hashCode(email, code), tries: 0, expiresAt: timestamp(ctx, CODE_LIFE_MS) };
  await ctx.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  try {
    await ctx.mailer.send({
      to: email,
      subject: `${code} is your ${PRODUCT_NAME} code`,
      text: `Enter ${code} in ${PRODUCT_NAME} to sign in. It works once, for ten minutes.\n\nIf you did not ask for it, you can ignore this message.`,
    });
  } catch (error) {
    // A mail server's reply may quote the address or the message, so only its kind is logged.
    ctx.log.error({ reason: (error as NodeJS.ErrnoException).code }, 'Could not send mail; check SMTP_URL');
    throw new Refusal('unavailable', 'We couldn’t send the email. Check the address and try again.');
  }
}

/** Trades a code for a session, creating the account on first use. */
export async function verifyCode(ctx: Context, email: string, code: string): Promise<{ token: string; user: UserRow }> {
  const signedIn = await transact(ctx, async (trx) => {
    const live = await trx
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', CODE_TRIES)
      .where('expiresAt', '>', timestamp(ctx))
      .returning('codeHash')
      .executeTakeFirst();
    if (live?.codeHash !== hashCode(email, code)) return null;
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    const user = await ensureUser(ctx, trx, email);
    const token = randomToken(256);
    const session = { id: randomId(), userId: user.id, tokenHash: hashSecret(token), createdAt: timestamp(ctx) };
    await trx.insertInto('sessions').values(session).execute();
    return { token, user };
  });
  if (!signedIn) throw new Refusal('bad_input', 'That code is wrong or has expired. Check it, or ask for a new one.');
  return signedIn;
}

export function ensureUser(ctx: Context, trx: Trx, email: string): Promise<UserRow> {
  return trx
    .insertInto('users')
    .values({ id: randomId(), email, notificationsEnabled: 0, pushToken: null, createdAt: timestamp(ctx) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Removes all that signing in has stored about an address. */
export async function forgetSignIns(trx: Trx, email: string): Promise<void> {
  const keys = EMAIL_RULES.map((rule) => rateKey(rule, email));
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await trx.deleteFrom('rateWindows').where('key', 'in', keys).execute();
}

export async function sweepSignIns(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('signInCodes').where('expiresAt', '<=', timestamp(ctx)).execute();
  await ctx.db.deleteFrom('rateWindows').where('endsAt', '<=', timestamp(ctx)).execute();
}
