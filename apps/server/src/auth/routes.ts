import {
  codeCheckSchema,
  codeRequestSchema,
  signedInSchema,
  userChangesSchema,
  userSchema,
} from '@race-story/core/api';
import { BY_OWNER, NO_CONTENT, type Routes } from '../http/types';
import { changeUser, deleteAccount, findUser, presentUser } from './account';
import { requireSession } from './session';
import { sendCode, verifyCode } from './signIn';

export const authRoutes: Routes = async (app, { ctx }) => {
  app.post(
    '/auth/code',
    { schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await sendCode(ctx, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { schema: { summary: 'Trade a code for a token', body: codeCheckSchema, response: { 200: signedInSchema } } },
    async (request) => {
      const { token, user } = await verifyCode(ctx, request.body.email, request.body.code);
      return { token, user: presentUser(user) };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this token', security: BY_OWNER, response: NO_CONTENT } },
    async (request, reply) => {
      const session = await requireSession(ctx, request);
      await ctx.db.deleteFrom('sessions').where('id', '=', session.id).execute();
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    { schema: { summary: 'Read the account', security: BY_OWNER, response: { 200: userSchema } } },
    async (request) => presentUser(await findUser(ctx, (await requireSession(ctx, request)).userId)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change alert settings',
        security: BY_OWNER,
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => presentUser(await changeUser(ctx, (await requireSession(ctx, request)).userId, request.body)),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and all its races', security: BY_OWNER, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(ctx, (await requireSession(ctx, request)).userId);
      return reply.code(204).send();
    },
  );
};
