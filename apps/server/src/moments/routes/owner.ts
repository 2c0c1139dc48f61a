import {
  approvalSchema,
  idParamsSchema,
  momentChangesSchema,
  momentListSchema,
  momentSchema,
} from '@race-story/core/api';
import type { FastifyReply } from 'fastify';
import { requireSession } from '../../auth/session';
import type { SessionRow } from '../../db/tables';
import { sendLargeJson } from '../../http/compression';
import { originOf } from '../../http/origin';
import { BY_OWNER, type Routes } from '../../http/types';
import { requireOwnRace } from '../../races/access';
import { type Caller, requireOwnMoment } from '../access';
import { approveMoments, moderateMoment } from '../moderation';
import { listMoments, presentMoment } from '../present';
import type { MomentRow } from '../tables';

const MOMENT_LIST = { security: BY_OWNER, params: idParamsSchema, response: { 200: momentListSchema } };

export const ownerRoutes: Routes = async (app, { ctx }) => {
  function sendMoments(reply: FastifyReply, session: SessionRow, rows: MomentRow[]): Promise<never> {
    const origin = originOf(ctx, reply.request);
    return sendLargeJson(reply, { moments: rows.map((row) => presentMoment(row, { role: 'owner', session }, origin)) });
  }

  app.get(
    '/races/:id/moments',
    { schema: { ...MOMENT_LIST, summary: 'List all of a race’s moments, oldest first' } },
    async (request, reply) => {
      const { session, race } = await requireOwnRace(ctx, request, request.params.id);
      return sendMoments(reply, session, await listMoments(ctx, race.id));
    },
  );

  app.post(
    '/races/:id/moments/approve',
    { schema: { ...MOMENT_LIST, summary: 'Approve several moments', body: approvalSchema } },
    async (request, reply) => {
      const { session, race } = await requireOwnRace(ctx, request, request.params.id);
      return sendMoments(reply, session, await approveMoments(ctx, race.id, request.body.ids));
    },
  );

  app.patch(
    '/moments/:id',
    {
      schema: {
        summary: 'Approve, hide or move a moment',
        security: BY_OWNER,
        params: idParamsSchema,
        body: momentChangesSchema,
        response: { 200: momentSchema },
      },
    },
    async (request) => {
      const owner: Caller = { role: 'owner', session: await requireSession(ctx, request) };
      const moment = await requireOwnMoment(ctx, owner, request.params.id);
      return presentMoment(await moderateMoment(ctx, moment, request.body), owner, originOf(ctx, request));
    },
  );
};
