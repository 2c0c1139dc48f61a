#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings, SetupError } from './settings';

const USAGE = `Usage:
  race-story serve [--demo]   Serve the API, the guest pages and the owner's app
  race-story backup FOLDER    Copy the database and files into a new folder, while serving or not
  race-story restore FOLDER   Bring a backup into an empty DATA_DIR and database

Settings are environment variables: PORT, HOST, DATA_DIR, PUBLIC_URL, DATABASE_URL, SMTP_URL, MAIL_FROM,
GOOGLE_MAPS_API_KEY, MAP_URL, TRUST_PROXY and LOG_LEVEL.`;

function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { demo: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    });
  } catch {
    throw new SetupError(USAGE);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  const [command, folder, ...extra] = positionals;
  if (values.help) return print(USAGE);
  if (command === 'serve' && !folder) {
    const { serve } = await import('./commands/serve');
    return serve(readSettings(process.env), {
      buildDir: path.dirname(import.meta.dirname),
      demo: values.demo ?? false,
      print,
    });
  }
  if ((command === 'backup' || command === 'restore') && folder && extra.length === 0) {
    const { copyData } = await import('./commands/backup');
    return print(await copyData(command, readSettings(process.env), folder));
  }
  throw new SetupError(USAGE);
}

// People's photos and words are for this user's eyes only.
process.umask(0o077);
try {
  await main();
  process.exit(0);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
