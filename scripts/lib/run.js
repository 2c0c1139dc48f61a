import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const BUILD_DIR = path.resolve(ROOT, process.env.BUILD_DIR ?? 'dist');

/** Expo otherwise calls its own servers, which no build needs. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a program with the workspace's tools on its path, and resolves to its exit code.
 * @param {string} program
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 * @returns {Promise<number>}
 */
export async function exitCodeOf(program, args, { cwd = '.', env } = {}) {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(program, args, {
    cwd: path.resolve(ROOT, cwd),
    env: { ...process.env, PATH, ...env },
    stdio: 'inherit',
  });
  const forward = () => void child.kill('SIGTERM');
  process.on('SIGTERM', forward).on('exit', forward);
  const [code] = await once(child, 'exit');
  process.off('SIGTERM', forward).off('exit', forward);
  return code ?? 1;
}

/**
 * Like `exitCodeOf`, but a failure ends this process too.
 * @type {(...args: Parameters<typeof exitCodeOf>) => Promise<void>}
 */
export async function run(program, args, options) {
  const code = await exitCodeOf(program, args, options);
  if (code === 0) return;
  console.error(`Failed: ${program} ${args.join(' ')}`);
  process.exit(code);
}
