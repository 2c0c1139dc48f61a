import { type Context, timestamp } from '../context';
import { randomId } from '../secrets';

export interface PushSender {
  /** `data` is what a tap on the alert needs. Throwing makes the caller try again later. */
  send(token: string, title: string, body: string, data: { raceId: string }): Promise<void>;
}

/** With no push vendor, an alert is logged and stored, and the app collects it while it is open. */
export function localPushSender(context: () => Context): PushSender {
  return {
    async send(_token, title, body, { raceId }) {
      const ctx = context();
      await ctx.db
        .insertInto('alerts')
        .values({ id: randomId(), raceId, title, body, createdAt: timestamp(ctx) })
        .execute();
      ctx.log.info({ raceId }, `Alert: ${body}`);
    },
  };
}
