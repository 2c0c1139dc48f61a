import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { clientFor } from './client';
import { BUILD_DIR, temporaryFolder } from './paths';

export const CLI = path.join(BUILD_DIR, 'server/cli.js');

/** The built server as a child process. A data folder that the caller gives is kept when it stops. */
export async function startServerProcess({ env = {}, dataDir = undefined, args = [], cli = CLI, launcher = [] } = {}) {
  const folder = dataDir ?? temporaryFolder();
  const [program, ...words] = [...launcher, process.execPath, cli, 'serve', ...args];
  const child = spawn(program, words, {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: folder, ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /listening on (\S+)\n/.exec(output)?.[1];
      if (address && (!args.includes('--demo') || output.includes('Sign in as'))) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    child.on('close', () => reject(new Error(`The server did not start:\n${output}`)));
  });

  return {
    ...clientFor(url, folder),
    pid: child.pid,
    /** All that it has printed. */
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      if (!dataDir) fs.rmSync(folder, { recursive: true, force: true });
      return code;
    },
  };
}
