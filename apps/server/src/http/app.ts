import path from 'node:path';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { PRODUCT_NAME } from '@race-story/core';
import { refusalSchema } from '@race-story/core/api';
import { loadPages } from '@race-story/web/render';
import Fastify, { type FastifyInstance, type FastifySchema } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { alertRoutes } from '../alerts/routes';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import type { Context } from '../context';
import { exportRoutes } from '../exports/routes';
import { momentRoutes } from '../moments/routes';
import { serveBackdrop } from '../pages/backdrop';
import { siteRoutes } from '../pages/routes';
import { raceRoutes } from '../races/routes';
import type { Settings } from '../settings';
import { storyRoutes } from '../story/routes';
import { sendRefusal } from './errors';
import { sendPage } from './pages';
import { Refusal } from './refusal';

const SUBJECTS = [
  siteRoutes,
  authRoutes,
  raceRoutes,
  momentRoutes,
  storyRoutes,
  billingRoutes,
  alertRoutes,
  exportRoutes,
];

/** A connection that moves no bytes for this long is dropped, which frees whatever a stalled client holds. */
const STALL_MS = 120_000;

export function createApp(settings: Settings): FastifyInstance {
  return Fastify({
    // Addresses hold tokens and database errors quote values, so logs get a route's pattern and an error's kind only.
    logger: {
      level: settings.logLevel,
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' }),
      },
    },
    trustProxy: settings.publicUrl ? settings.trustedProxies : false,
    connectionTimeout: STALL_MS,
    // Long enough that a link mangled by a chat app still reaches the page that explains it.
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: sendRefusal,
  });
}

export async function addRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendRefusal);
  // Many clients name JSON as the type of every call, also of those with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
  app.decorate('pages', loadPages(path.join(ctx.buildDir, 'web')));
  app.setNotFoundHandler((request, reply) => {
    if (request.headers.accept?.includes('text/html')) return sendPage(reply, app.pages.notFound(), 404);
    throw new Refusal('not_found', 'There is nothing at this address');
  });

  await app.register(helmet, {
    contentSecurityPolicy: false,
    strictTransportSecurity: ctx.settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-robots-tag', 'noindex, nofollow').header('cache-control', 'private, no-store');
    done();
  });
  serveBackdrop(app, ctx.settings);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${PRODUCT_NAME} API`, version: '1' },
      components: {
        securitySchemes: {
          owner: { type: 'http', scheme: 'bearer' },
          inviteToken: { type: 'apiKey', in: 'header', name: 'X-Invite-Token' },
          deviceSecret: { type: 'apiKey', in: 'header', name: 'X-Device-Secret' },
        },
      },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: withRefusals(route.schema) }),
  });
  for (const routes of SUBJECTS) await app.register(routes, { ctx });
}

function withRefusals(schema: FastifySchema | undefined): FastifySchema {
  return { ...schema, response: { ...(schema?.response ?? { 200: z.unknown() }), '4xx': refusalSchema } };
}
