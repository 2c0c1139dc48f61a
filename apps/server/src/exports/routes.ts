import path from 'node:path';
import { exportJobSchema, exportListSchema, idParamsSchema, newExportSchema } from '@race-story/core/api';
import { grantQuerySchema, readOwnerGrant } from '../auth/grants';
import { originOf } from '../http/origin';
import { fileNamePart, fileNotFound, sendStoredFile } from '../http/sendStoredFile';
import { BY_OWNER, type Routes } from '../http/types';
import { requireOwnRace } from '../races/access';
import { presentExport, selectLiveExports, startExport } from './exports';

const OF_A_RACE = { security: BY_OWNER, params: idParamsSchema };
const TITLES = { zip: 'photos and clips', poster: 'poster' };

export const exportRoutes: Routes = async (app, { ctx }) => {
  app.post(
    '/races/:id/exports',
    {
      schema: {
        ...OF_A_RACE,
        summary: 'Start making a Pro race’s zip or poster',
        description:
          'It replaces a finished export of the same kind. One that is still being made is returned as it is.',
        body: newExportSchema,
        response: { 200: exportJobSchema },
      },
    },
    async (request) => {
      const { session, race } = await requireOwnRace(ctx, request, request.params.id);
      return presentExport(await startExport(ctx, race.id, request.body.kind), session, originOf(ctx, request));
    },
  );

  app.get(
    '/races/:id/exports',
    {
      schema: {
        ...OF_A_RACE,
        summary: 'List a race’s exports, with their progress',
        response: { 200: exportListSchema },
      },
    },
    async (request) => {
      const { session, race } = await requireOwnRace(ctx, request, request.params.id);
      const rows = await selectLiveExports(ctx).where('raceId', '=', race.id).orderBy('expiresAt', 'desc').execute();
      return { exports: rows.map((row) => presentExport(row, session, originOf(ctx, request))) };
    },
  );

  app.get(
    '/exports/:id/file',
    {
      schema: {
        summary: 'Download an export',
        description: 'Use the export’s `downloadUrl`, which carries the grant. Byte ranges work.',
        params: idParamsSchema,
        querystring: grantQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const session = await readOwnerGrant(ctx, query.grant, params.id);
      const found = await selectLiveExports(ctx)
        .innerJoin('races', 'races.id', 'exports.raceId')
        .select(['name', 'ownerId'])
        .where('exports.id', '=', params.id)
        .executeTakeFirst();
      if (!found?.fileKey || found.ownerId !== session?.userId) throw fileNotFound();
      const title = [fileNamePart(found.name), TITLES[found.kind]].filter(Boolean).join(' - ');
      return sendStoredFile(ctx, reply, { key: found.fileKey, downloadName: title + path.extname(found.fileKey) });
    },
  );
};
