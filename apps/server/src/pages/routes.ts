import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { serverInfoSchema } from '@race-story/core/api';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { sendPage } from '../http/pages';
import type { Routes } from '../http/types';

const FOREVER = 'public, max-age=31536000, immutable';

function cachedFor(cacheControl: string) {
  return { cacheControl: false, setHeaders: (reply: FastifyReply) => void reply.header('cache-control', cacheControl) };
}

/** React Native for Web writes its styles at run time, so those cannot be pinned as the guest pages' are. */
function ownerAppPolicy(mapUrl: string | null): string {
  return [
    "default-src 'self' data: blob:",
    "script-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    `frame-src 'self' ${mapUrl ? new URL(mapUrl).origin : ''}`,
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** What is the same for every caller: the built files, the owner's app, and facts about the server. */
export const siteRoutes: Routes = async (app, { ctx }) => {
  const folders = {
    '/assets/': { root: 'web/assets', ...cachedFor(FOREVER) },
    '/music/': { root: 'assets/music', ...cachedFor('public, max-age=86400') },
    '/app/_expo/': { root: 'app/_expo', ...cachedFor(FOREVER) },
    '/app/assets/': { root: 'app/assets', ...cachedFor(FOREVER) },
  };
  for (const [prefix, { root, ...caching }] of Object.entries(folders)) {
    const options = { prefix, root: path.join(ctx.buildDir, root), ...caching };
    await app.register(fastifyStatic, {
      ...options,
      preCompressed: true,
      index: false,
      decorateReply: false,
      suppressWarning: true,
    });
  }
  await app.register(fastifyStatic, {
    root: path.join(ctx.buildDir, 'app'),
    serve: false,
    suppressWarning: true,
    cacheControl: false,
  });

  // The app routes itself, so every address under it is the same page.
  for (const url of ['/app', '/app/*']) {
    app.get(url, { schema: { summary: 'The owner’s app in a browser', hide: url !== '/app' } }, (request, reply) => {
      reply.header('content-security-policy', ownerAppPolicy(app.mapUrlFor(request)));
      return reply.sendFile(request.url === '/app/favicon.ico' ? 'favicon.ico' : 'index.html');
    });
  }

  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app'));

  app.get('/privacy', { schema: { summary: 'The privacy page for guests' } }, (_request, reply) =>
    sendPage(reply, app.pages.privacy({ tiles: Boolean(ctx.settings.mapsKey) })),
  );

  app.get(
    '/config',
    { schema: { summary: 'Facts about this server', response: { 200: serverInfoSchema } } },
    (request) => ({
      mode: ctx.settings.publicUrl ? ('production' as const) : ('local' as const),
      mapUrl: app.mapUrlFor(request),
    }),
  );

  app.get(
    '/health',
    { schema: { summary: '200 while the database answers', response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await ctx.db.selectFrom('jobs').select('id').limit(1).execute();
      return { status: 'ok' as const };
    },
  );

  app.get('/openapi.json', { schema: { summary: 'This document' } }, () => app.swagger());
};
