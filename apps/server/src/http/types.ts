import type { FastifySchemaCompiler } from 'fastify';
import { type FastifyPluginAsyncZod, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

/** One subject's routes. */
export type Routes = FastifyPluginAsyncZod<{ ctx: Context }>;

/** The `security` entry of a route's schema, by who may call it. */
export const BY_OWNER = [{ owner: [] }];
export const BY_GUEST = [{ inviteToken: [], deviceSecret: [] }];
export const BY_DEVICE = [{ deviceSecret: [] }];

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** For a route that checks its own body as it reads it, and whose schema only describes that body. */
export const exceptBody: FastifySchemaCompiler<unknown> = (part) =>
  part.httpPart === 'body' ? () => true : validatorCompiler({ ...part, schema: part.schema as z.ZodType });
