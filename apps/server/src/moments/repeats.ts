import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { hashSecret } from '../secrets';
import { type Sender, senderKey } from './access';
import type { MomentRow } from './tables';

/** An idempotency key means something only for its own sender in its own race. */
export function hashRepeatKey(raceId: string, sender: Sender, key: string): string {
  return hashSecret(`${raceId} ${senderKey(sender)} ${key}`);
}

/** The moment that an earlier request with this key made, if there was one. It refuses where that has been deleted. */
export async function findRepeated(ctx: Context, keyHash: string | null): Promise<MomentRow | undefined> {
  if (!keyHash) return undefined;
  const sent = await ctx.db.selectFrom('sentKeys').select('momentId').where('keyHash', '=', keyHash).executeTakeFirst();
  if (!sent) return undefined;
  return ctx.db
    .selectFrom('moments')
    .selectAll()
    .where('id', '=', sent.momentId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This was added earlier and has since been deleted'));
}
