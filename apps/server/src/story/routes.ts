import { musicListSchema, storySchema } from '@race-story/core/api';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { compress, type CompressedBody, sendCompressed } from '../http/compression';
import { originOf } from '../http/origin';
import { HTML, sendPage, wantsJson } from '../http/pages';
import type { Routes } from '../http/types';
import { findRaceByLink } from '../races/access';
import { listMusic } from './music';
import { buildStory, storyGone } from './story';

interface RenderedStory {
  headers: Record<string, string>;
  body: CompressedBody;
}

export const storyRoutes: Routes = async (app, { ctx }) => {
  // Every request reads the race's row, and the key holds its revision, so a change shows at once in every process.
  const rendered = new LRUCache<string, RenderedStory, () => Promise<RenderedStory>>({
    maxSize: 32 * 1024 * 1024,
    sizeCalculation: (story) => story.body.plain.length,
    ttl: 10 * 60_000,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: render }) => render(),
  });

  app.get(
    '/story/:shareToken',
    {
      schema: {
        summary: 'Open a story: a page, or JSON with Accept: application/json',
        params: z.object({ shareToken: z.string() }),
        response: { 200: storySchema },
      },
    },
    async (request, reply) => {
      const race = await findRaceByLink(ctx, 'shareToken', request.params.shareToken);
      const asJson = wantsJson(request);
      if (!race && asJson) throw storyGone();
      if (!race) return sendPage(reply, app.pages.storyGone(), 404);

      const origin = originOf(ctx, request);
      const story = await rendered.forceFetch(`${race.id} ${race.revision} ${asJson} ${origin}`, {
        async context(): Promise<RenderedStory> {
          const built = await buildStory(ctx, race, origin);
          if (asJson) return { headers: { 'content-type': 'application/json' }, body: compress(JSON.stringify(built)) };
          const page = app.pages.story({ story: built, mapUrl: app.mapUrlFor(request) });
          const headers = { 'content-type': HTML, 'content-security-policy': page.contentSecurityPolicy };
          return { headers, body: compress(page.html) };
        },
      });
      return sendCompressed(reply.headers(story.headers), story.body);
    },
  );

  app.get(
    '/music',
    { schema: { summary: 'List the replay’s music', response: { 200: musicListSchema } } },
    (request) => ({
      tracks: listMusic(originOf(ctx, request)),
    }),
  );
};
