import { type Context, timestamp } from '../context';
import type { RaceRow } from '../db/tables';
import { transact, type Trx } from '../db/transaction';
import { enqueue } from '../jobs/queue';
import type { JobKind } from '../jobs/runner';
import { updateRace } from '../races/access';

const ALERT_GAP_MS = 5 * 60_000;

// A race has one alert job exactly while `unalertedMoments` is above zero.

function scheduleAlert(ctx: Context, trx: Trx, race: RaceRow): Promise<string> {
  const quietUntil = race.lastAlertAt ? Date.parse(race.lastAlertAt) + ALERT_GAP_MS : 0;
  const delayMs = Math.max(0, quietUntil - ctx.now().getTime());
  return enqueue(ctx, trx, alertJob, { raceId: race.id, subject: race.id, delayMs });
}

/** Call inside `changeRace` when a guest's moment is accepted. */
export async function alertOwner(ctx: Context, trx: Trx, race: RaceRow): Promise<void> {
  const owner = await trx
    .selectFrom('users')
    .select('notificationsEnabled')
    .where('id', '=', race.ownerId)
    .executeTakeFirst();
  if (!owner?.notificationsEnabled) return;
  await updateRace(trx, race.id, { unalertedMoments: race.unalertedMoments + 1 });
  if (race.unalertedMoments === 0) await scheduleAlert(ctx, trx, race);
}

export const alertJob: JobKind = {
  name: 'alert',
  concurrency: 4,
  async run(ctx, job) {
    const due = await ctx.db
      .selectFrom('races')
      .innerJoin('users', 'users.id', 'races.ownerId')
      .select(['name', 'unalertedMoments as count', 'notificationsEnabled', 'pushToken'])
      .where('races.id', '=', job.subject)
      .executeTakeFirst();
    if (!due?.count) return;
    // Sending comes before recording, so a crash between the two repeats an alert and never loses one.
    if (due.notificationsEnabled) {
      const body = due.count === 1 ? '1 new moment' : `${due.count} new moments`;
      await ctx.push.send(due.pushToken ?? '', due.name, body, { raceId: job.subject });
    }
    await transact(ctx, async (trx) => {
      const race = await trx
        .updateTable('races')
        .set({ lastAlertAt: timestamp(ctx) })
        .where('id', '=', job.subject)
        .returningAll()
        .executeTakeFirst();
      const { numDeletedRows } = await trx.deleteFrom('jobs').where('id', '=', job.id).executeTakeFirstOrThrow();
      if (!race || numDeletedRows === 0n) return;
      const unalertedMoments = race.unalertedMoments - due.count;
      await updateRace(trx, race.id, { unalertedMoments });
      if (unalertedMoments > 0) await scheduleAlert(ctx, trx, race);
    });
  },
};
