import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPostgres, openSqlite } from '../../src/db/database';
import { Refusal } from '../../src/http/refusal';
import { outboxMailer, smtpMailer } from '../../src/mail/mailer';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { clientFor } from './client';
import { memoryStore } from './memoryStore';
import { BUILD_DIR, temporaryFolder } from './paths';
import { newDatabaseUrl } from './postgres';

const REFUSALS = {
  401: ['signed_out', 'You are signed out. Sign in again.'],
  403: ['forbidden', 'You are not allowed to do that'],
  404: ['not_found', 'This race no longer exists'],
};

/** What the stand-in does to requests whose "METHOD /path" matches `only`: by default, all but the built files. */
export interface Fault {
  only?: RegExp;
  delayMs?: number;
  /** Drops the connection. */
  fail?: boolean;
  refuse?: 401 | 403 | 404;
}

/**
 * The real server in this process, on an in-memory database and file store, with switches and a movable clock.
 * In the PostgreSQL run of the tests it gets a new database there instead.
 */
export async function startTestServer(env: Record<string, string> = {}) {
  const dataDir = temporaryFolder();
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    DATA_DIR: dataDir,
    DATABASE_URL: await newDatabaseUrl(),
    ...env,
  });
  const files = memoryStore();
  let fault: Fault = {};
  let clockShiftMs = 0;

  const server = await startServer({
    settings,
    files,
    buildDir: BUILD_DIR,
    database: await (settings.databaseUrl ? openPostgres(settings.databaseUrl) : openSqlite(':memory:')),
    mailer: settings.smtpUrl
      ? smtpMailer(settings.smtpUrl, settings.mailFrom)
      : outboxMailer(path.join(dataDir, 'outbox'), () => undefined),
    now: () => new Date(Date.now() + clockShiftMs),
    prepare: (app) =>
      app.addHook('onRequest', async (request, reply) => {
        const { only = /^\w+ \/(?!app\b|assets\/)/, delayMs, fail, refuse } = fault;
        if (!only.test(`${request.method} ${request.url}`)) return;
        if (delayMs) await sleep(delayMs, undefined, { ref: false });
        if (fail) return reply.hijack().raw.destroy();
        if (refuse) throw new Refusal(...REFUSALS[refuse]);
      }),
  });

  return {
    ...clientFor(`http://127.0.0.1:${server.port}`, dataDir),
    ctx: server.ctx,
    files,
    /** Sets the switches. Call it with nothing to behave again. */
    setFault: (next: Fault = {}) => void (fault = next),
    advanceClock(ms: number) {
      clockShiftMs += ms;
      server.ctx.jobs.wake();
    },
    async stop() {
      server.app.server.closeAllConnections();
      await server.stop();
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
