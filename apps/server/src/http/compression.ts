import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const ENCODERS = {
  br: (body: Buffer) => promisify(zlib.brotliCompress)(body, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (body: Buffer) => promisify(zlib.gzip)(body),
};

type Encoding = keyof typeof ENCODERS;

/** A body that is compressed at most once for each encoding, however often it is sent. */
export interface CompressedBody {
  plain: Buffer;
  encoded: Partial<Record<Encoding, Promise<Buffer>>>;
}

export function compress(text: string): CompressedBody {
  return { plain: Buffer.from(text), encoded: {} };
}

/** Resolves to `never`: a typed route must return its schema's shape, and a reply that is already sent has none. */
export async function sendCompressed(reply: FastifyReply, body: CompressedBody): Promise<never> {
  const accepted = reply.request.headers['accept-encoding']?.split(/\s*,\s*/) ?? [];
  const encoding = (['br', 'gzip'] as const).find((name) => accepted.includes(name));
  reply.header('vary', 'accept, accept-encoding');
  if (!encoding) return reply.send(body.plain) as never;
  const bytes = await (body.encoded[encoding] ??= ENCODERS[encoding](body.plain));
  return reply.header('content-encoding', encoding).send(bytes) as never;
}

/** For replies that grow with a race, such as its route or its list of moments. */
export function sendLargeJson(reply: FastifyReply, value: unknown): Promise<never> {
  return sendCompressed(reply.type('application/json'), compress(JSON.stringify(value)));
}

/** A `preParsing` hook that takes `Content-Encoding: gzip`. The route's body limit counts the unpacked bytes. */
export async function acceptGzip(request: FastifyRequest, reply: FastifyReply, body: Readable): Promise<Readable> {
  if (request.headers['content-encoding'] !== 'gzip') return body;
  const unpacked = Object.assign(zlib.createGunzip(), { receivedEncodedLength: 0 });
  // Fastify stops listening once it has refused a body, and an error with no listener would end the process.
  unpacked.on('error', () => body.resume());
  reply.raw.once('close', () => unpacked.destroy(new Error('The reply has ended')));
  body.on('data', (chunk: Buffer) => (unpacked.receivedEncodedLength += chunk.length));
  return body.pipe(unpacked);
}
