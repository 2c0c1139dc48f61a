import multipart from '@fastify/multipart';
import { fullFileSchema, idParamsSchema, momentSchema, newMomentSchema } from '@race-story/core/api';
import { z } from 'zod';
import { originOf } from '../../http/origin';
import { BY_DEVICE, BY_GUEST, BY_OWNER, exceptBody, NO_CONTENT, type Routes } from '../../http/types';
import { allowSlowWork } from '../../uploads/connection';
import { requireWithinRate } from '../../uploads/limits';
import { identifyCaller, requireOpenRace, requireOwnMoment, requireSentMoment } from '../access';
import { addMoment } from '../add';
import { deleteMoment } from '../deletion';
import { keepDeviceSecret } from '../deviceCookie';
import { FORM_LIMITS, readMomentForm } from '../form';
import { addFullFile } from '../fullFile';
import { presentMoment } from '../present';

const OWN_MOMENT = { security: [...BY_DEVICE, ...BY_OWNER], params: idParamsSchema };

/** What guests and owners both do: add a moment, complete it, and delete it. */
export const sendingRoutes: Routes = async (app, { ctx }) => {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post(
    '/races/:id/moments',
    {
      schema: {
        summary: 'Add a photo, clip or cheer',
        description:
          'The text parts come before `file`. A repeat with the same Idempotency-Key gets 200 and the same moment.',
        security: [...BY_GUEST, ...BY_OWNER],
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        headers: z.looseObject({ 'idempotency-key': z.string().optional() }),
        body: newMomentSchema.extend({ file: z.file().optional() }),
        response: { 200: momentSchema, 201: momentSchema },
      },
      validatorCompiler: exceptBody,
    },
    async (request, reply) => {
      const sender = await identifyCaller(ctx, request);
      const race = await requireOpenRace(ctx, sender, request.params.id);
      await requireWithinRate(ctx, race.id, request.ip);
      const form = await readMomentForm(ctx, request);
      if (form.details.uploadId) allowSlowWork(request);
      const idempotencyKey = request.headers['idempotency-key'] || undefined;
      const { moment, isRepeat } = await addMoment(ctx, { race, sender, idempotencyKey, ...form }).catch(
        async (error: unknown) => {
          // Deleting a race takes the files from under the work, which then fails for a misleading reason.
          await requireOpenRace(ctx, sender, race.id);
          throw error;
        },
      );
      if (sender.role === 'guest') keepDeviceSecret(ctx, reply, sender.secret);
      return reply.code(isRepeat ? 200 : 201).send(presentMoment(moment, sender, originOf(ctx, request)));
    },
  );

  app.put(
    '/moments/:id/full',
    {
      schema: {
        ...OWN_MOMENT,
        summary: 'Replace a small copy with its full file, from a finished upload',
        body: fullFileSchema,
        response: { 200: momentSchema },
      },
    },
    async (request) => {
      const sender = await identifyCaller(ctx, request);
      const small = await requireSentMoment(ctx, sender, request.params.id);
      allowSlowWork(request);
      return presentMoment(
        await addFullFile(ctx, small, sender, request.body.uploadId),
        sender,
        originOf(ctx, request),
      );
    },
  );

  app.delete(
    '/moments/:id',
    { schema: { ...OWN_MOMENT, summary: 'Delete a moment and its files', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteMoment(ctx, await requireOwnMoment(ctx, await identifyCaller(ctx, request), request.params.id));
      return reply.code(204).send();
    },
  );
};
