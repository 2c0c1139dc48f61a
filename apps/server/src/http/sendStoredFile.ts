import path from 'node:path';
import { Readable } from 'node:stream';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { Context } from '../context';
import { hashSecret } from '../secrets';
import { Refusal } from './refusal';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.zip': 'application/zip',
  '.pdf': 'application/pdf',
};

/** File systems allow 255 bytes, and a character takes up to four. */
const NAME_PART_LENGTH = 25;

export function fileNotFound(): Refusal {
  return new Refusal('not_found', 'This file is no longer available');
}

/** A person's text as part of a file name that every system accepts. It is empty where nothing usable is left. */
export function fileNamePart(text: string): string {
  const words = text.replace(/[^\p{L}\p{M}\p{N}'’&()-]+/gu, ' ').trim();
  return Array.from(words).slice(0, NAME_PART_LENGTH).join('').trim();
}

/** The one range that the caller asks for, or null for the whole file, which HTTP allows in place of several. */
function wantedRange({ headers }: FastifyRequest, size: number, etag: string) {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return null;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return (ranges !== -2 && ranges.length === 1 && ranges[0]) || null;
}

/**
 * Sends a file to a caller whose access has been checked; with `downloadName`, as an attachment.
 * A browser may keep its own copy but must ask before each use, so revoking access still takes effect at once.
 */
export async function sendStoredFile(
  ctx: Context,
  reply: FastifyReply,
  { key, downloadName }: { key: string; downloadName?: string },
): Promise<never> {
  const { request } = reply;
  const file = await ctx.files.open(key);
  if (!file) throw fileNotFound();

  // A stored file never changes under its key.
  const etag = `"${hashSecret(key).slice(0, 22)}"`;
  const range = wantedRange(request, file.size, etag);
  if (range === 'unsatisfiable') {
    const { body } = new Refusal('bad_input', 'That range is outside the file');
    return reply.code(416).header('content-range', `bytes */${file.size}`).send(body) as never;
  }
  reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' });
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send() as never;

  reply.type(CONTENT_TYPES[path.extname(key)] ?? 'application/octet-stream');
  reply.header('content-length', range ? range.end - range.start + 1 : file.size);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
  if (downloadName) reply.header('content-disposition', contentDisposition(downloadName));
  return reply.send(request.method === 'HEAD' ? Readable.from([]) : file.read(range ?? undefined)) as never;
}
