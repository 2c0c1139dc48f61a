import { execFile, type ExecFileException } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { resolve as resolvePath } from 'node:path';
import { DecodeFailure, refuse } from '../refusals';
import type { ClipFormat } from '../sniff';

interface RunOptions {
  signal: AbortSignal | undefined;
  timeLimitSec: number;
  background?: boolean;
}

/** A little over 8K. */
export const MAX_FRAME_PIXELS = 36_000_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
/** What `setpriv` exits with when the program does not exist. */
const NOT_FOUND = 127;
const DIE_WITH_PARENT = ['--pdeathsig', 'KILL'];

let hasSetpriv: Promise<boolean> | undefined;

/** The arguments that open one local file with one named demuxer, so that no playlist can reach anything else. */
export function inputArguments(path: string, format: ClipFormat): string[] {
  const limits = ['-protocol_whitelist', 'file', '-max_pixels', String(MAX_FRAME_PIXELS)];
  return [...limits, '-f', format, '-i', fileArgument(path)];
}

export function fileArgument(path: string): string {
  return `file:${resolvePath(path)}`;
}

/** Runs ffmpeg or ffprobe and gives its standard output. It settles only once the process has ended. */
export async function runTool(tool: 'ffmpeg' | 'ffprobe', toolArguments: string[], options: RunOptions) {
  const { signal, timeLimitSec, background } = options;
  // On Linux, setpriv has the kernel end the child even when the server is killed outright.
  hasSetpriv ??= new Promise((resolve) =>
    execFile('setpriv', [...DIE_WITH_PARENT, 'true'], (error) => resolve(!error)),
  );
  const [program, ...prefix] = (await hasSetpriv) ? (['setpriv', ...DIE_WITH_PARENT, tool] as const) : [tool];
  const quiet = ['-v', 'error', ...(tool === 'ffmpeg' ? ['-nostdin', '-y'] : [])];
  signal?.throwIfAborted();

  return new Promise<string>((resolve, reject) => {
    const limits = { timeout: timeLimitSec * 1000, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES } as const;
    const child = execFile(program, [...prefix, ...quiet, ...toolArguments], limits, (error, stdout, stderr) => {
      signal?.removeEventListener('abort', stop);
      process.off('exit', stop);
      if (error) reject(describeExit(error, stderr));
      else resolve(stdout);
    });
    const stop = () => child.kill('SIGKILL');
    signal?.addEventListener('abort', stop);
    process.on('exit', stop);
    if (background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  });
}

function describeExit(error: ExecFileException, stderr: string): Error {
  if (error.code === 'ENOENT' || error.code === NOT_FOUND) return refuse.noFfmpeg();
  return error.killed ? refuse.tooSlow() : new DecodeFailure(stderr);
}
