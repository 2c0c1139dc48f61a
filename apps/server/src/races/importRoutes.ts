import { GPX_MAX_BYTES } from '@race-story/core';
import { idParamsSchema, idSchema, raceSchema, routeUploadSchema } from '@race-story/core/api';
import { acceptGzip } from '../http/compression';
import { originOf } from '../http/origin';
import { BY_OWNER, exceptBody, type Routes } from '../http/types';
import { requireOwnRace } from './access';
import { presentRace } from './present';
import { importRouteBody } from './routeImport';

const GPX_TYPE = 'application/gpx+xml';

export const importRoutes: Routes = async (app, { ctx }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser([GPX_TYPE, 'application/json'], { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put(
    '/races/:id/route',
    {
      bodyLimit: GPX_MAX_BYTES,
      schema: {
        summary: 'Import or replace the route',
        description: `Send the points as JSON, or a GPX file of up to 50 MB as ${GPX_TYPE}. Either may be gzipped.`,
        security: BY_OWNER,
        params: idParamsSchema,
        body: routeUploadSchema,
        response: { 200: raceSchema },
      },
      preParsing: acceptGzip,
      validatorCompiler: exceptBody,
      config: { tooLarge: 'This file is over 50 MB. Export just the one race from your watch or Strava.' },
      // A stranger is turned away before the body is read.
      onRequest: (request) => requireOwnRace(ctx, request, idSchema.catch('').parse(request.params.id)),
    },
    async (request) => {
      const format = request.headers['content-type']?.toLowerCase().includes(GPX_TYPE) ? 'gpx' : 'json';
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      return presentRace(ctx, await importRouteBody(ctx, request.params.id, { format, bytes }), originOf(ctx, request));
    },
  );
};
