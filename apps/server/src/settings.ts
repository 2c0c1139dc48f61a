import path from 'node:path';
import { z } from 'zod';

function origin(name: string, example: string) {
  const error = `${name} must be an address with no path, such as ${example}`;
  return z
    .url({ protocol: /^https?$/, error, abort: true })
    .refine((value) => new URL(value).href === `${new URL(value).origin}/`, error)
    .transform((value) => new URL(value).origin)
    .optional();
}

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const BAD_PORT = 'PORT must be a whole number from 0 to 65535';

const environmentSchema = z
  .object({
    PORT: z.coerce.number({ error: BAD_PORT }).int(BAD_PORT).min(0, BAD_PORT).max(65535, BAD_PORT).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    PUBLIC_URL: origin('PUBLIC_URL', 'https://stories.example.org'),
    MAP_URL: origin('MAP_URL', 'https://map.example.org'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'DATABASE_URL must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'SMTP_URL must look like smtps://user:password@mail.example.org' })
      .optional(),
    MAIL_FROM: z.email('MAIL_FROM must be an email address').optional(),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((entry) => proxySchema.safeParse(entry.trim()).success),
        'TRUST_PROXY must list your proxies’ addresses, such as loopback,10.0.0.0/8',
      )
      .default('loopback,uniquelocal'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'], 'LOG_LEVEL must be silent, error, warn, info or debug')
      .default('warn'),
  })
  .refine((env) => !env.PUBLIC_URL || env.SMTP_URL, 'Set SMTP_URL: with PUBLIC_URL set, sign-in codes go by real mail')
  .refine(
    (env) => !env.PUBLIC_URL || !env.GOOGLE_MAPS_API_KEY || env.MAP_URL,
    'Set MAP_URL to a second host name for this server: Google’s script runs only on an origin of its own',
  )
  .refine((env) => !env.MAP_URL || env.MAP_URL !== env.PUBLIC_URL, 'MAP_URL must differ from PUBLIC_URL')
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    /** Unset in local mode. */
    publicUrl: env.PUBLIC_URL,
    mapOrigin: env.MAP_URL,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost'}`,
    mapsKey: env.GOOGLE_MAPS_API_KEY,
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environmentSchema>;

/** A fault that whoever runs the command can put right. It is printed with no stack. */
export class SetupError extends Error {}

/** Reads the settings. A variable set to nothing counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new SetupError(result.error.issues.map((issue) => issue.message).join('\n'));
  return result.data;
}
