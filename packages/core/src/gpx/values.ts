/** A decimal, or null for anything else. Some exporters write the comma of their locale. */
export function readDecimal(text: string | undefined): number | null {
  if (!text) return null;
  const value = Number(text.includes(',') ? text.replace(',', '.') : text);
  return Number.isFinite(value) ? value : null;
}

const TIME = /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Milliseconds since 1970. GPX times are UTC unless they give an offset, whereas `Date` would read them as local. */
export function readInstant(text: string): number | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, date, clock, seconds = ':00', fraction = '', offsetHours, offsetMinutes = '00'] = match;
  const zone = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  const ms = Date.parse(`${date}T${clock}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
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
