import { createHash } from 'node:crypto';

/** Sources by directive, such as `{ 'img-src': ['blob:'] }`. */
export type PolicySources = Partial<Record<`${string}-src` | 'frame-ancestors', string[]>>;

const NONE = "'none'";
const SELF = "'self'";

/** A directive with no sources allows nothing. Inline `style` attributes are never allowed. */
const BASE_SOURCES: Record<string, string[]> = {
  'default-src': [],
  'script-src': [SELF],
  'style-src': [SELF],
  'img-src': [SELF, 'data:'],
  'font-src': [SELF],
  'media-src': [SELF],
  'connect-src': [SELF],
  'base-uri': [],
  'form-action': [],
  'frame-ancestors': [],
};

export function hashSource(inlineText: string): string {
  return `'sha256-${createHash('sha256').update(inlineText).digest('base64')}'`;
}

/** The strict policy that every page starts from, with the given sources added. */
export function writePolicy(...additions: PolicySources[]): string {
  const directives = { ...BASE_SOURCES };
  for (const [name, sources = []] of additions.flatMap((addition) => Object.entries(addition))) {
    directives[name] = [...new Set([...(directives[name] ?? []), ...sources])];
  }
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ') || NONE}`)
    .join('; ');
}
