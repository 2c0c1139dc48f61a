import { splitCharacters } from '@race-story/core';
import { type Direction, directionOf, inDrawingOrder, isRightToLeft } from './direction';
import { fontFinder, type FontFinder, type Weight } from './fonts';

export interface Lettering {
  size: number;
  colour: string;
  weight?: Weight;
  /** Between baselines, as a multiple of the size. */
  leading?: number;
  /** Added after each character, in points. */
  tracking?: number;
}

/** Text that has been broken into lines. */
export interface TextBlock {
  width: number;
  height: number;
  /** `anchor` says where `x` lies along each line: 0 at its left, 0.5 in its middle, 1 at its right. */
  draw(x: number, top: number, anchor?: number): void;
}

/** Characters that are drawn with one font, in one direction. */
interface Run {
  text: string;
  font: string;
  direction: Direction;
}

/** Poppins's capitals are this much of the size high. */
const CAP_HEIGHT = 0.7;

/** Sets people's words in whichever fonts have their characters. A character that none has is left out. */
export class Typesetter {
  private readonly findFont: FontFinder;

  constructor(
    private readonly doc: PDFKit.PDFDocument,
    fontFolder: string,
  ) {
    this.findFont = fontFinder(doc, fontFolder);
  }

  /** Whether something would be drawn, with no letter or digit left out. */
  canSet(text: string): boolean {
    const isDrawn = (character: string) => this.findFont(character, 600) !== undefined;
    const visible = [...new Set(tidy(text).replaceAll(' ', ''))];
    return (
      visible.some(isDrawn) && visible.every((character) => isDrawn(character) || !/[\p{L}\p{N}]/u.test(character))
    );
  }

  /** Sets text at the largest size, up to the one given, at which it fits the box. */
  set(text: string, lettering: Lettering, { width = Infinity, height = Infinity } = {}): TextBlock {
    const { weight = 600, leading = 1.3 } = lettering;
    const characters = this.chooseFonts(text, weight);
    for (let size = lettering.size; ; size *= 0.94) {
      const sized = { ...lettering, size };
      const lines = breakLines(characters, (line) => this.widthOf(joinRuns(line), sized) <= width).map((line) =>
        inDrawingOrder(joinRuns(line), isRightToLeft(text)),
      );
      const lineHeight = size * leading;
      if (lines.length * lineHeight > height) continue;
      return {
        width: Math.max(0, ...lines.map((line) => this.widthOf(line, sized))),
        height: lines.length * lineHeight,
        draw: (x, top, anchor = 0.5) =>
          lines.forEach((line, index) => {
            const baseline = top + (index + 0.5) * lineHeight + (size * CAP_HEIGHT) / 2;
            this.drawLine(line, sized, x - anchor * this.widthOf(line, sized), baseline);
          }),
      };
    }
  }

  /** A word keeps to one font where it can, so that a rare accent does not stand out. */
  private chooseFonts(text: string, weight: Weight): Run[] {
    return tidy(text)
      .split(/(\p{L}[\p{L}\p{M}]*)/u)
      .flatMap((part, index) => {
        const wordFont = index % 2 === 1 ? this.findFont(part, weight) : undefined;
        return splitCharacters(part).flatMap((character) => {
          const font = wordFont ?? this.findFont(character, weight);
          return font ? [{ text: character, font, direction: directionOf(character) }] : [];
        });
      });
  }

  private widthOf(runs: Run[], { size, tracking }: Lettering): number {
    return runs.reduce(
      (sum, run) =>
        sum + this.doc.font(run.font, size).widthOfString(run.text, { characterSpacing: tracking }) + (tracking ?? 0),
      0,
    );
  }

  private drawLine(runs: Run[], lettering: Lettering, left: number, baseline: number): void {
    const options = { lineBreak: false, baseline: 'alphabetic', characterSpacing: lettering.tracking } as const;
    let x = left;
    for (const run of runs) {
      this.doc.font(run.font, lettering.size).fillColor(lettering.colour).text(run.text, x, baseline, options);
      x += this.widthOf([run], lettering);
    }
  }
}

function tidy(text: string): string {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** Joins characters so that the font can kern and shape them. Beside right-to-left text, only letters join. */
function joinRuns(characters: Run[]): Run[] {
  const isOneWay = characters.every(({ direction }) => direction !== 'rtl');
  const runs: Run[] = [];
  for (const { text, font, direction } of characters) {
    const last = runs.at(-1);
    if (last?.font === font && (isOneWay || (direction === last.direction && ['ltr', 'rtl'].includes(direction))))
      last.text += text;
    else runs.push({ text, font, direction: isOneWay ? 'ltr' : direction });
  }
  return runs;
}

/** Breaks at spaces, and inside a word only where it is wider than a line, as in scripts that use no spaces. */
function breakLines(characters: Run[], fits: (line: Run[]) => boolean): Run[][] {
  const lines: Run[][] = [];
  const isSpace = (index: number) => characters[index]?.text === ' ';
  for (let start = 0, end: number; start < characters.length; start = isSpace(end) ? end + 1 : end) {
    const fitsUpTo = (index: number) => fits(characters.slice(start, index));
    end = start;
    for (let next = start + 1; next <= characters.length; next++) {
      if (next < characters.length && !isSpace(next)) continue;
      if (!fitsUpTo(next)) break;
      end = next;
    }
    if (end === start) for (end++; end < characters.length && fitsUpTo(end + 1);) end++;
    lines.push(characters.slice(start, end));
  }
  return lines;
}
