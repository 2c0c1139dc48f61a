import { guestMomentListSchema, idSchema, type Invite, inviteSchema } from '@race-story/core/api';
import { z } from 'zod';
import { sendLargeJson } from '../../http/compression';
import { originOf } from '../../http/origin';
import { sendPage, wantsJson } from '../../http/pages';
import { BY_DEVICE, type Routes } from '../../http/types';
import { findRaceByLink } from '../../races/access';
import { identifyGuest, inviteEnded } from '../access';
import { keptDeviceSecret } from '../deviceCookie';
import { listGuestMoments } from '../present';

export const guestRoutes: Routes = async (app, { ctx }) => {
  app.get(
    '/invite/my-uploads',
    { schema: { summary: 'The page on which a guest manages their uploads' } },
    (request, reply) => sendPage(reply, app.pages.myUploads({ deviceSecret: keptDeviceSecret(request) })),
  );

  app.get(
    '/invite/:inviteToken',
    {
      schema: {
        summary: 'Open an invite: a page, or JSON with Accept: application/json',
        params: z.object({ inviteToken: z.string() }),
        response: { 200: inviteSchema },
      },
    },
    async (request, reply) => {
      const race = await findRaceByLink(ctx, 'inviteToken', request.params.inviteToken);
      const deviceSecret = keptDeviceSecret(request);
      if (!race && wantsJson(request)) throw inviteEnded();
      if (!race) return sendPage(reply, app.pages.inviteEnded({ deviceSecret }), 404);
      const { id, name, date, type } = race;
      const invite: Invite = { race: { id, name, date, type, isSample: race.isSample === 1 } };
      return wantsJson(request) ? invite : sendPage(reply, app.pages.invite({ invite, deviceSecret }));
    },
  );

  app.get(
    '/guest/moments',
    {
      schema: {
        summary: 'List this device’s own moments, newest first',
        security: BY_DEVICE,
        querystring: z.object({ raceId: idSchema.optional() }),
        response: { 200: guestMomentListSchema },
      },
    },
    async (request, reply) => {
      const moments = await listGuestMoments(ctx, identifyGuest(request), originOf(ctx, request), request.query.raceId);
      return sendLargeJson(reply, { moments });
    },
  );
};
