import fs from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { alertJob } from './alerts/batching';
import { localPushSender } from './alerts/pushSender';
import { testReceiptVerifier } from './billing/receiptVerifier';
import { type Context, timestamp } from './context';
import type { Database } from './db/database';
import { EXPORT_JOBS } from './exports/jobs';
import { removeFilesJob } from './files/discard';
import type { FileStore } from './files/fileStore';
import { addRoutes, createApp } from './http/app';
import { createJobRunner } from './jobs/runner';
import type { Mailer } from './mail/mailer';
import { MOMENT_JOBS } from './moments/jobs';
import type { Settings } from './settings';
import { startSweeper } from './sweeper';

/** How long requests in progress get to finish at shutdown. Senders retry what is cut off. */
const SHUTDOWN_GRACE_MS = 8000;

export interface ServerParts {
  settings: Settings;
  buildDir: string;
  database: Database;
  files: FileStore;
  mailer: Mailer;
  now?: () => Date;
  /** Runs before any route is added. */
  prepare?: (app: FastifyInstance) => void;
}

export interface RunningServer {
  ctx: Context;
  app: FastifyInstance;
  port: number;
  /** Finishes requests, parks background work and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, database } = parts;
  const app = createApp(settings);
  const ctx: Context = {
    settings,
    db: database.db,
    scrubDatabase: database.scrub,
    files: parts.files,
    holdingDir: path.join(settings.dataDir, 'holding'),
    buildDir: parts.buildDir,
    jobs: createJobRunner(() => ctx, [removeFilesJob, alertJob, ...MOMENT_JOBS, ...EXPORT_JOBS]),
    mailer: parts.mailer,
    push: localPushSender(() => ctx),
    receipts: settings.publicUrl ? null : testReceiptVerifier,
    log: app.log,
    now: parts.now ?? (() => new Date()),
  };
  await fs.mkdir(ctx.holdingDir, { recursive: true, mode: 0o700 });
  parts.prepare?.(app);
  await addRoutes(app, ctx);
  await app.listen({ port: settings.port, host: settings.host });

  // One process serves a SQLite file, so any lease found at start-up belongs to a dead one.
  if (!settings.databaseUrl) {
    await ctx.db
      .updateTable('jobs')
      .set({ lease: null, runAt: timestamp(ctx) })
      .where('lease', 'is not', null)
      .execute();
  }
  ctx.jobs.start();
  const stopSweeper = startSweeper(ctx);

  return {
    ctx,
    app,
    port: (app.server.address() as AddressInfo).port,
    async stop() {
      // A connection that is busy now would otherwise be kept alive after its reply.
      const hangingUp = setInterval(() => app.server.closeIdleConnections(), 50);
      const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([app.close(), ctx.jobs.stop(), stopSweeper()]);
      clearInterval(hangingUp);
      clearTimeout(impatience);
      await ctx.db.destroy();
    },
  };
}
