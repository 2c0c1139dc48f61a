import { idParamsSchema } from '@race-story/core/api';
import { ERRORS, Server as TusServer, type ServerOptions } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { originOf } from '../http/origin';
import { Refusal, type RefusalCode } from '../http/refusal';
import { BY_GUEST, BY_OWNER, NO_CONTENT, type Routes } from '../http/types';
import { type Caller, identifyCaller } from '../moments/access';
import { randomId } from '../secrets';
import { admitUpload, requireOwnUpload } from './admission';
import { HoldingStore } from './tusStore';

type TusRequest = Parameters<NonNullable<ServerOptions['namingFunction']>>[0];

/** How long a request that has gone quiet may keep an upload that its sender's next request is waiting for. */
const HANDOVER_MS = 100;
const TUS_REFUSALS: Record<number, RefusalCode> = {
  404: 'not_found',
  409: 'not_ready',
  413: 'too_large',
  500: 'unavailable',
};

const TUS = {
  security: [...BY_GUEST, ...BY_OWNER],
  externalDocs: { url: 'https://tus.io/protocols/resumable-upload' },
};
const ON_AN_UPLOAD = [
  {
    method: 'HEAD',
    summary: 'Ask how much of an upload has arrived',
    response: { 200: z.undefined().describe('See Upload-Offset') },
  },
  { method: 'PATCH', summary: 'Send an upload’s bytes from Upload-Offset on', response: NO_CONTENT },
  { method: 'DELETE', summary: 'Give an upload up', response: NO_CONTENT },
] as const;

/** tus writes its errors as plain text. Thrown instead, they become refusals like any other. */
class RefusingTusServer extends TusServer {
  override write(...reply: Parameters<TusServer['write']>): ReturnType<TusServer['write']> {
    const [, , status, text = ''] = reply;
    if (status >= 400) throw new Refusal(TUS_REFUSALS[status] ?? 'bad_input', text.trim());
    return super.write(...reply);
  }
}

/** tus only carries bytes. A finished upload becomes a moment through `POST /races/:id/moments`. */
export const uploadRoutes: Routes = async (app, { ctx }) => {
  const creations = new WeakMap<object, { request: FastifyRequest; caller: Caller }>();
  function creationOf(tusRequest: TusRequest) {
    const creation = creations.get(tusRequest.runtime?.node?.req ?? tusRequest);
    if (!creation) throw new Error('An upload was created outside its route');
    return creation;
  }

  const tus = new RefusingTusServer({
    path: '/uploads',
    datastore: new HoldingStore(ctx),
    allowedOrigins: [],
    lockDrainTimeout: HANDOVER_MS,
    namingFunction: randomId,
    generateUrl: (tusRequest, { id }) => `${originOf(ctx, creationOf(tusRequest).request)}/uploads/${id}`,
    async onUploadCreate(tusRequest, upload) {
      const { request, caller } = creationOf(tusRequest);
      await admitUpload(ctx, request, caller, upload);
      return {};
    },
    onResponseError(_tusRequest, error) {
      if (!('status_code' in error)) throw error;
      // An aborted request was overtaken by a newer one, and its sender only has to ask for the offset again.
      return error === ERRORS.ABORTED ? ERRORS.INVALID_OFFSET : undefined;
    },
  });

  async function handOver(request: FastifyRequest, reply: FastifyReply): Promise<undefined> {
    await tus.handle(request.raw, reply.raw);
    reply.hijack();
  }

  // tus reads the body itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.addHook('onRequest', async (_request, reply) => void reply.header('tus-resumable', '1.0.0'));

  app.options('/uploads', { schema: { hide: true } }, handOver);
  app.post(
    '/uploads',
    {
      schema: {
        ...TUS,
        summary: 'Start a resumable upload',
        description:
          'Upload-Metadata gives `raceId`, `kind`, and `momentId` for the full file of a small copy. ' +
          'The upload’s id is the last segment of Location.',
        response: { 201: z.undefined().describe('See Location') },
      },
    },
    async (request, reply) => {
      creations.set(request.raw, { request, caller: await identifyCaller(ctx, request) });
      return handOver(request, reply);
    },
  );

  for (const { method, ...description } of ON_AN_UPLOAD) {
    app.route({
      method,
      url: '/uploads/:id',
      config: { swagger: { exposeHeadRoute: true } },
      schema: { ...TUS, ...description, params: idParamsSchema },
      async handler(request, reply) {
        await requireOwnUpload(ctx, request, request.params.id);
        return handOver(request, reply);
      },
    });
  }
};
