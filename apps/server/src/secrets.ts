import { createHash, randomBytes } from 'node:crypto';

export function randomToken(bits: 128 | 256 = 128): string {
  return randomBytes(bits / 8).toString('base64url');
}

/** Ids are hexadecimal because they name files, and some file systems ignore case. */
export function randomId(): string {
  return randomBytes(12).toString('hex');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
