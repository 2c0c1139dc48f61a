import { alertListSchema, idParamsSchema } from '@race-story/core/api';
import { requireSession } from '../auth/session';
import { Refusal } from '../http/refusal';
import { BY_OWNER, NO_CONTENT, type Routes } from '../http/types';

export const alertRoutes: Routes = async (app, { ctx }) => {
  const racesOf = (userId: string) => ctx.db.selectFrom('races').select('races.id').where('ownerId', '=', userId);

  app.get(
    '/me/alerts',
    { schema: { summary: 'List alerts not yet shown', security: BY_OWNER, response: { 200: alertListSchema } } },
    async (request) => {
      const { userId } = await requireSession(ctx, request);
      return {
        alerts: await ctx.db
          .selectFrom('alerts')
          .selectAll()
          .where('raceId', 'in', racesOf(userId))
          .orderBy('createdAt')
          .execute(),
      };
    },
  );

  app.delete(
    '/me/alerts/:id',
    { schema: { summary: 'Mark an alert as shown', security: BY_OWNER, params: idParamsSchema, response: NO_CONTENT } },
    async (request, reply) => {
      const { userId } = await requireSession(ctx, request);
      await ctx.db
        .deleteFrom('alerts')
        .where('id', '=', request.params.id)
        .where('raceId', 'in', racesOf(userId))
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This alert is gone'));
      return reply.code(204).send();
    },
  );
};
