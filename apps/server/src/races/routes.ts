import {
  idParamsSchema,
  newRaceSchema,
  ownerRouteSchema,
  raceChangesSchema,
  raceListSchema,
  raceSchema,
} from '@race-story/core/api';
import { requireSession } from '../auth/session';
import { sendLargeJson } from '../http/compression';
import { originOf } from '../http/origin';
import { Refusal } from '../http/refusal';
import { BY_OWNER, NO_CONTENT, type Routes } from '../http/types';
import { requireOwnRace } from './access';
import { deleteRace } from './deletion';
import { importRoutes } from './importRoutes';
import { publishRace, replaceInviteLink, revokeShareLink } from './links';
import { presentRace } from './present';
import { createRace, editRace, listRaces } from './races';
import { loadRoute, viewOf } from './routeStore';

const ONE_RACE = { security: BY_OWNER, params: idParamsSchema, response: { 200: raceSchema } };

const LINK_ACTIONS = [
  { path: 'publish', summary: 'Publish the story, with a new share link if it has no live one', act: publishRace },
  { path: 'revoke', summary: 'End the share link', act: revokeShareLink },
  { path: 'invite', summary: 'Replace the invite link', act: replaceInviteLink },
];

export const raceRoutes: Routes = async (app, { ctx }) => {
  app.get(
    '/races',
    { schema: { summary: 'List the owner’s races', security: BY_OWNER, response: { 200: raceListSchema } } },
    async (request) => {
      const races = await listRaces(ctx, (await requireSession(ctx, request)).userId);
      return { races: await Promise.all(races.map((race) => presentRace(ctx, race, originOf(ctx, request)))) };
    },
  );

  app.post(
    '/races',
    { schema: { summary: 'Create a race', security: BY_OWNER, body: newRaceSchema, response: { 201: raceSchema } } },
    async (request, reply) => {
      const race = await createRace(ctx, (await requireSession(ctx, request)).userId, request.body);
      return reply.code(201).send(await presentRace(ctx, race, originOf(ctx, request)));
    },
  );

  app.get('/races/:id', { schema: { ...ONE_RACE, summary: 'Read a race' } }, async (request) => {
    const { race } = await requireOwnRace(ctx, request, request.params.id);
    return presentRace(ctx, race, originOf(ctx, request));
  });

  app.patch(
    '/races/:id',
    { schema: { ...ONE_RACE, summary: 'Edit a race', body: raceChangesSchema } },
    async (request) => {
      const { race } = await requireOwnRace(ctx, request, request.params.id);
      return presentRace(ctx, await editRace(ctx, race.id, request.body), originOf(ctx, request));
    },
  );

  app.delete(
    '/races/:id',
    { schema: { ...ONE_RACE, summary: 'Delete a race and everything attached to it', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteRace(ctx, (await requireOwnRace(ctx, request, request.params.id)).race.id);
      return reply.code(204).send();
    },
  );

  for (const { path, summary, act } of LINK_ACTIONS) {
    app.post(`/races/:id/${path}`, { schema: { ...ONE_RACE, summary } }, async (request) => {
      const { race } = await requireOwnRace(ctx, request, request.params.id);
      return presentRace(ctx, await act(ctx, race.id), originOf(ctx, request));
    });
  }

  app.get(
    '/races/:id/route',
    {
      schema: {
        ...ONE_RACE,
        summary: 'Read the route, whole and as guests see it',
        response: { 200: ownerRouteSchema },
      },
    },
    async (request, reply) => {
      const { race } = await requireOwnRace(ctx, request, request.params.id);
      const route = await loadRoute(ctx.db, race);
      if (!route) throw new Refusal('not_found', 'This race has no route yet');
      return sendLargeJson(reply, { whole: viewOf(route, false), shared: viewOf(route, race.trimEnds === 1) });
    },
  );

  await app.register(importRoutes, { ctx });
};
