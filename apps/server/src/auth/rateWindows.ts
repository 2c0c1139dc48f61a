import { sql } from 'kysely';
import { type Context, timestamp } from '../context';
import { hashSecret } from '../secrets';

export interface RateRule {
  name: string;
  max: number;
  windowMs: number;
}

export function rateKey(rule: RateRule, subject: string): string {
  return `${rule.name} ${hashSecret(`${rule.name}:${subject}`)}`;
}

/** Counts one use, and says whether it is within the rule. The count is in the database, so all processes share it. */
export async function isWithinRate(ctx: Context, rule: RateRule, subject: string): Promise<boolean> {
  const endsAt = timestamp(ctx, rule.windowMs);
  const ended = sql`"rateWindows"."endsAt" <= ${timestamp(ctx)}`;
  const { hits } = await ctx.db
    .insertInto('rateWindows')
    .values({ key: rateKey(rule, subject), hits: 1, endsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${ended} then 1 else "rateWindows"."hits" + 1 end`,
        endsAt: sql`case when ${ended} then ${endsAt} else "rateWindows"."endsAt" end`,
      }),
    )
    .returning('hits')
    .executeTakeFirstOrThrow();
  return hits <= rule.max;
}
