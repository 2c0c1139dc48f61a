import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { PROGRAMS } from '../../../../scripts/lib/programs.js';
import { randomId } from '../../src/secrets';

/** One below the range that the system hands out, so that nothing takes it while its server is down. */
export async function freePort() {
  const port = randomInt(20_000, 30_000);
  const listener = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}

/** A throwaway cluster on loopback. */
export async function startCluster() {
  const initdb = PROGRAMS.postgres.find();
  if (!initdb) throw new Error('PostgreSQL is not installed. `npm test` installs it.');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'race-story-pg-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const exec = (program, ...args) =>
    execFileSync(path.join(path.dirname(initdb), program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=off -c max_connections=200`;
  const start = () => exec('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options, 'start');
  const crash = () => exec('pg_ctl', '-w', '-m', 'immediate', 'stop');
  exec('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** A new, empty database's address. With no cluster, as in the SQLite run of the tests, it is undefined. */
export async function newDatabaseUrl(clusterUrl = process.env.TEST_POSTGRES_URL) {
  if (!clusterUrl) return undefined;
  const name = `test_${randomId()}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
