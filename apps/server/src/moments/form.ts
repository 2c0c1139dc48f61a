import fs from 'node:fs/promises';
import path from 'node:path';
import type { Multipart, MultipartFile } from '@fastify/multipart';
import { type NewMoment, newMomentSchema } from '@race-story/core/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { allowSlowWork } from '../uploads/connection';
import { requireDiskRoom, requireWithinSize } from '../uploads/limits';
import type { Submission } from './add';

/** The file's own limit depends on its kind, so it is counted as it streams. */
export const FORM_LIMITS = { fieldSize: 32 * 1024, fields: 16, parts: 32, fileSize: Infinity };
/** More than the text parts and boundaries of any valid form. */
const FORM_OVERHEAD_BYTES = 64 * 1024;

const FILE_LAST = 'Send one file, after the other fields';

export function requireMatchingParts({ kind, text, uploadId }: NewMoment, hasFile: boolean): void {
  const files = Number(hasFile) + Number(uploadId !== undefined);
  if (kind === 'cheer' && !text) throw new Refusal('bad_input', 'Write a few words first');
  if (kind === 'cheer' && files > 0)
    throw new Refusal('bad_input', 'A cheer has no file. Send the file as a photo or clip.');
  if (kind !== 'cheer' && files === 0) throw new Refusal('bad_input', `Choose a ${kind} to send`);
  if (files > 1) throw new Refusal('bad_input', 'Send a file or an uploadId, not both');
}

function unreadable(): Refusal {
  return new Refusal('bad_input', 'The form was cut off or could not be read. Send it again.');
}

async function nextPart(parts: AsyncIterator<Multipart, undefined>): Promise<Multipart | undefined> {
  try {
    return (await parts.next()).value;
  } catch {
    throw unreadable();
  }
}

/** Reads a form's fields and stops at its file, whose bytes stay on the wire until `fetchFile` is called. */
export async function readMomentForm(
  ctx: Context,
  request: FastifyRequest,
): Promise<Pick<Submission, 'details' | 'fetchFile'>> {
  if (!request.isMultipart()) throw new Refusal('bad_input', 'Send the moment as multipart/form-data');
  const parts = request.parts();
  const fields = new Map<string, unknown>();
  let part = await nextPart(parts);
  for (; part?.type === 'field'; part = await nextPart(parts)) {
    // A form sends a field that was left blank as an empty one.
    if (String(part.value).trim()) fields.set(part.fieldname, part.value);
  }
  const file = part;
  if (file && !fields.has('kind'))
    throw new Refusal('bad_input', `Say whether this is a photo or a clip. ${FILE_LAST}.`);

  const parsed = newMomentSchema.safeParse(Object.fromEntries(fields));
  if (!parsed.success) throw new Refusal('bad_input', parsed.error.issues[0]?.message ?? 'Invalid input');
  const details = parsed.data;
  const { kind } = details;
  requireMatchingParts(details, file !== undefined);
  if (!file || kind === 'cheer') return { details };

  const statedBytes = Number(request.headers['content-length'] ?? 0);
  requireWithinSize(kind, statedBytes - FORM_OVERHEAD_BYTES);
  return {
    details,
    async fetchFile(folder) {
      await requireDiskRoom(ctx, statedBytes);
      const original = path.join(folder, 'original');
      await fs.writeFile(original, readWithinLimit(file, kind), { mode: 0o600 });
      if (await nextPart(parts)) throw new Refusal('bad_input', FILE_LAST);
      allowSlowWork(request);
      return original;
    },
  };
}

async function* readWithinLimit({ file }: MultipartFile, kind: 'photo' | 'clip'): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      requireWithinSize(kind, (bytes += chunk.length));
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
