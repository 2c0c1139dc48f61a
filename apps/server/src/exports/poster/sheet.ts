import type { Viewport } from '@race-story/core';
import type { Lettering, Typesetter } from './Typesetter';

/** What every part of the poster draws with. Lengths are in points. */
export interface Sheet {
  doc: PDFKit.PDFDocument;
  type: Typesetter;
}

/** A part of the poster that is as wide as its column, and draws itself from (0, 0). */
export interface Strip {
  height: number;
  draw(): void;
}

/** Draws with (0, 0) moved to the point given. */
export function drawAt({ doc }: Sheet, x: number, y: number, draw: () => void): void {
  doc.save().translate(x, y);
  draw();
  doc.restore();
}

/** Small capitals, for the product's own labels. */
export function capitals({ type }: Sheet, text: string, colour: string, size = 11) {
  return type.set(text.toUpperCase(), { size, colour, tracking: size * 0.16 });
}

/** Draws one line of text with its middle at a point. */
export function drawCentred(
  { type }: Sheet,
  text: string,
  lettering: Lettering,
  at: { x: number; y: number },
  box?: Viewport,
) {
  const block = type.set(text, lettering, box);
  block.draw(at.x, at.y - block.height / 2);
}

/** An upright hairline. */
export function drawRule({ doc }: Sheet, x: number, top: number, bottom: number, colour: string): void {
  doc.moveTo(x, top).lineTo(x, bottom).lineWidth(0.6).stroke(colour);
}
