import { z } from 'zod';
import { countCharacters } from '../text/characters';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid id');
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true, error: 'Use a time such as 2026-04-26T10:30:00Z' });

export const refusalSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type RefusalBody = z.infer<typeof refusalSchema>;

/** The longest emoji sequences take 15 UTF-16 units. */
const UNITS_PER_CHARACTER = 16;
/** Control characters other than the line feed, and the marks that override the direction of nearby text. */
const UNPRINTABLE = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Text typed by a person: tidied, not empty, and at most `max` characters as a reader counts them. */
export function typedText(max: number, messages: { empty: string; tooLong: string }, lines: 'one' | 'many' = 'one') {
  const gaps = lines === 'one' ? /[\t\r\n]+/g : /\t/g;
  return z
    .string({ error: messages.empty })
    .overwrite((text) => text.replace(gaps, ' ').replace(UNPRINTABLE, '').trim())
    .min(1, messages.empty)
    .refine((text) => text.length <= max * UNITS_PER_CHARACTER && countCharacters(text) <= max, messages.tooLong);
}

export const serverInfoSchema = z.object({
  mode: z.enum(['local', 'production']),
  /** The page that draws Google's tiles, or null where the server has no key. */
  mapUrl: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
