import path from 'node:path';
import { backUp, type BackupReceipt } from '../backup/backup';
import { restore } from '../backup/restore';
import { type Settings, SetupError } from '../settings';

const DIRECTIONS = {
  backup: { copy: backUp, done: (folder: string) => `Backed up to ${folder}` },
  restore: { copy: restore, done: (folder: string) => `Restored from ${folder}` },
};

function explainFileError(error: unknown): never {
  const { syscall, message } = error as NodeJS.ErrnoException;
  throw syscall ? new SetupError(`Could not finish: ${message}`) : error;
}

/** Runs `backup` or `restore`, and returns what to tell the person who ran it. */
export async function copyData(command: keyof typeof DIRECTIONS, settings: Settings, folder: string): Promise<string> {
  const { copy, done } = DIRECTIONS[command];
  const { takenAt, files, missing }: BackupReceipt = await copy(settings, path.resolve(folder)).catch(explainFileError);
  const summary = `${done(folder)}: the database as of ${takenAt}, and ${files} files.`;
  if (missing.length === 0) return summary;
  throw new SetupError(
    `${summary}\n${missing.length} more were absent from DATA_DIR when it was taken; backup.json lists them.`,
  );
}
