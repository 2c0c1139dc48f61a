import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { onTestFinished } from 'vitest';
import { openStorage } from '../../src/storage';
import { CLI, newDatabaseUrl, startServerProcess, temporaryFolder } from '../support';

export function folderForTest() {
  const folder = temporaryFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder, with a database of its own in the PostgreSQL run, on which the built command is run for one test. */
export async function newInstallation(clusterUrl = process.env.TEST_POSTGRES_URL) {
  const dataDir = folderForTest();
  const env = { DATABASE_URL: await newDatabaseUrl(clusterUrl) };
  return {
    dataDir,
    databaseUrl: env.DATABASE_URL,
    async serve() {
      const server = await startServerProcess({ dataDir, env });
      onTestFinished(() => server.stop('SIGKILL'));
      return server;
    },
    run: (...args) =>
      new Promise((resolve) =>
        execFile(process.execPath, [CLI, ...args], { env: { ...env, DATA_DIR: dataDir } }, (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, output: stdout + stderr }),
        ),
      ),
  };
}

/** Opens the installation's database beside its servers. */
export async function databaseOf({ dataDir, databaseUrl }) {
  const { db } = (await openStorage({ dataDir, databaseUrl })).database;
  onTestFinished(() => db.destroy());
  return db;
}
