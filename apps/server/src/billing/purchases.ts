import type { Purchase } from '@race-story/core/api';
import { type Context, timestamp } from '../context';
import type { Db } from '../db/database';
import type { RaceRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { changeRace, updateRace } from '../races/access';
import { newShareToken } from '../races/links';
import { randomId } from '../secrets';

function selectPurchases(db: Db) {
  return db
    .selectFrom('purchases')
    .innerJoin('races', 'races.id', 'purchases.raceId')
    .selectAll('purchases')
    .select('races.name as raceName')
    .$narrowType<Pick<Purchase, 'userId' | 'raceId' | 'providerRef' | 'createdAt'>>();
}

export function listPurchases(ctx: Context, userId: string): Promise<Purchase[]> {
  return selectPurchases(ctx.db).where('userId', '=', userId).orderBy('purchases.createdAt', 'desc').execute();
}

/** The only way that a race becomes Pro. Sending a receipt again changes nothing. */
export async function redeemReceipt(
  ctx: Context,
  raceId: string,
  receipt: string,
): Promise<{ purchase: Purchase; race: RaceRow }> {
  if (!ctx.receipts) throw new Refusal('forbidden', 'Purchases are unavailable on this server');
  const payment = await ctx.receipts.verify(receipt);
  if (!payment) throw new Refusal('bad_input', 'The payment could not be confirmed');
  const otherRace = (): Refusal => new Refusal('forbidden', 'That payment belongs to another race');
  if (payment.raceId !== raceId) throw otherRace();

  return changeRace(ctx, raceId, async (trx, race) => {
    await trx
      .insertInto('purchases')
      .values({ ...payment, id: randomId(), userId: race.ownerId, status: 'paid', createdAt: timestamp(ctx) })
      .onConflict((conflict) => conflict.column('providerRef').doNothing())
      .execute();
    const purchase = await selectPurchases(trx)
      .where('providerRef', '=', payment.providerRef)
      .where('raceId', '=', raceId)
      .executeTakeFirstOrThrow(otherRace);
    if (race.isPro) return { purchase, race };
    const shareToken = race.shareToken && newShareToken(true);
    return { purchase, race: await updateRace(trx, raceId, { isPro: 1, shareToken }) };
  });
}
