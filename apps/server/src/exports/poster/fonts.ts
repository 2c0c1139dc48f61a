import fs from 'node:fs';
import path from 'node:path';
import { create, type Font } from 'fontkit';

export type Weight = 600 | 700;

const EMOJI = 'noto-emoji-600.ttf';
/** Tried in order for a character that Poppins and Noto Sans lack. */
const FALLBACKS = [
  ...['arabic', 'hebrew', 'thai', 'jp', 'sc', 'kr'].map((script) => `noto-sans-${script}-600.woff`),
  EMOJI,
];

/** Gives the name, registered with `doc`, of a font that can draw all of the text, or undefined where none can. */
export type FontFinder = (text: string, weight: Weight) => string | undefined;

export function fontFinder(doc: PDFKit.PDFDocument, folder: string): FontFinder {
  const opened = new Map<string, Font>();
  function open(name: string): Font {
    const bytes = fs.readFileSync(path.join(folder, name));
    const font = create(bytes) as Font;
    doc.registerFont(name, bytes);
    opened.set(name, font);
    return font;
  }

  return (text, weight) => {
    const drawn = Array.from(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));
    if (drawn.length === 0) return undefined;
    const first = /\p{Emoji_Presentation}|\uFE0F/u.test(text) ? EMOJI : `poppins-${weight}.ttf`;
    return [first, `noto-sans-${weight}.ttf`, ...FALLBACKS].find((name) => {
      const font = opened.get(name) ?? open(name);
      return drawn.every((part) => font.hasGlyphForCodePoint(part.codePointAt(0) ?? 0));
    });
  };
}
