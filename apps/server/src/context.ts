import type { FastifyBaseLogger } from 'fastify';
import type { PushSender } from './alerts/pushSender';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Db } from './db/database';
import type { FileStore } from './files/fileStore';
import type { JobRunner } from './jobs/runner';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the server's own rules. Services take it as their first argument. */
export interface Context {
  settings: Settings;
  db: Db;
  /** Overwrites what deleted rows left behind in the database's files. */
  scrubDatabase: () => Promise<void>;
  /** Clean files only. Every key starts with `<raceId>/`. */
  files: FileStore;
  /** The private folder for originals and work in progress. Each race has `<holdingDir>/<raceId>/`. */
  holdingDir: string;
  /** Holds `web/`, `app/` and `assets/`. */
  buildDir: string;
  jobs: JobRunner;
  mailer: Mailer;
  push: PushSender;
  /** Null where nothing can verify a receipt, so nothing is sold. */
  receipts: ReceiptVerifier | null;
  log: FastifyBaseLogger;
  now(): Date;
}

/** The time `ms` from now, as the database stores times. */
export function timestamp(ctx: Pick<Context, 'now'>, ms = 0): string {
  return new Date(ctx.now().getTime() + ms).toISOString();
}
