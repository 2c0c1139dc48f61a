/** A decimal, or null for anything else. Some exporters write the comma of their locale. */
export function readDecimal(text: string | undefined): number | null {
  if (!text) return null;
  const value = Number(text.includes(',') ? text.replace(',', '.') : text);
  return Number.isFinite(value) ? value : null;
}

const TIME = /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const STANDARD_TIME = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;

/** Rewrites a time in the one form that every engine reads alike. With no offset it is UTC, as GPX says. */
function standardiseTime(text: string): string {
  const match = TIME.exec(text);
  if (!match) return '';
  const [, date, clock, seconds = ':00', fraction = '', offsetHours, offsetMinutes = '00'] = match;
  const zone = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  return `${date}T${clock}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`;
}

/** Milliseconds since 1970, or null where the text is no time. */
export function readInstant(text: string): number | null {
  const ms = Date.parse(STANDARD_TIME.test(text) ? text : standardiseTime(text));
  return Number.isNaN(ms) ? null : ms;
}

const PREDEFINED: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const LAST_CODE_POINT = 0x10ffff;

/** Undoes XML's own escapes. An entity that the file declares stays as it is written. */
export function unescapeXml(text: string): string {
  return text.replace(/&(amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);/g, (escape, name: string) => {
    if (!name.startsWith('#')) return PREDEFINED[name] ?? escape;
    const codePoint = Number(`0${name.slice(1)}`);
    return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : escape;
  });
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
