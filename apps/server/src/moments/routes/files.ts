import { idSchema } from '@race-story/core/api';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { grantQuerySchema, isGrantValid, readOwnerGrant } from '../../auth/grants';
import type { Context } from '../../context';
import { fileNotFound, sendStoredFile } from '../../http/sendStoredFile';
import type { Routes } from '../../http/types';
import { findRaceByLink } from '../../races/access';
import { storyGone } from '../../story/story';
import { momentFileName } from '../fileName';
import { COPY_KEYS, isShared } from '../present';
import type { MomentRow } from '../tables';

const fileParamsSchema = z.object({
  id: idSchema,
  file: z.string().describe('thumb, display or full, with any ending'),
});
const downloadSchema = z.object({ download: z.string().optional().describe('1 makes it an attachment') });

/** The moment, if the grant was given to its contributor or to a session of its race's owner that is still live. */
async function findGranted(ctx: Context, momentId: string, grant: string) {
  const found = await ctx.db
    .selectFrom('moments')
    .innerJoin('races', 'races.id', 'moments.raceId')
    .leftJoin('contributors', 'contributors.id', 'moments.contributorId')
    .selectAll('moments')
    .select(['races.name as raceName', 'ownerId', 'deviceSecretHash'])
    .where('moments.id', '=', momentId)
    .executeTakeFirst();
  if (!found) return undefined;
  if (found.deviceSecretHash && isGrantValid(grant, found.deviceSecretHash, momentId)) return found;
  return (await readOwnerGrant(ctx, grant, momentId))?.userId === found.ownerId ? found : undefined;
}

export const fileRoutes: Routes = async (app, { ctx }) => {
  function sendCopy(
    reply: FastifyReply,
    moment: MomentRow,
    raceName: string,
    wanted: { file: string; download?: string },
  ) {
    const [, column] = Object.entries(COPY_KEYS).find(([copy]) => wanted.file.startsWith(copy)) ?? [];
    const key = column && moment[column];
    if (!key) throw fileNotFound();
    const downloadName = wanted.download === '1' ? momentFileName(raceName, moment, key) : undefined;
    return sendStoredFile(ctx, reply, { key, downloadName });
  }

  app.get(
    '/moments/:id/media/:file',
    {
      schema: {
        summary: 'A moment’s file, for its race’s owner or its contributor',
        description: 'Use the addresses in the moment’s `media`, which carry the grant. Byte ranges work.',
        params: fileParamsSchema,
        querystring: downloadSchema.extend(grantQuerySchema.shape),
      },
    },
    async ({ params, query }, reply) => {
      const moment = await findGranted(ctx, params.id, query.grant);
      if (!moment) throw fileNotFound();
      return sendCopy(reply, moment, moment.raceName, { ...params, ...query });
    },
  );

  app.get(
    '/story/:shareToken/media/:id/:file',
    {
      schema: {
        summary: 'An approved moment’s file, for a holder of the share link',
        params: fileParamsSchema.extend({ shareToken: z.string() }),
        querystring: downloadSchema,
      },
    },
    async ({ params, query }, reply) => {
      const race = await findRaceByLink(ctx, 'shareToken', params.shareToken);
      if (!race) throw storyGone();
      const moment = await ctx.db.selectFrom('moments').selectAll().where('id', '=', params.id).executeTakeFirst();
      if (moment?.raceId !== race.id || !isShared(moment)) throw fileNotFound();
      return sendCopy(reply, moment, race.name, { ...params, ...query });
    },
  );
};
