// Hermes has no Intl.Segmenter. There a code point counts as a character, which is never more lenient.
const segmenter = /* @__PURE__ */ (() => ('Segmenter' in Intl ? new Intl.Segmenter() : null))();

/** Splits text into characters as a reader counts them: an emoji is one, however it is composed. */
export function splitCharacters(text: string): string[] {
  return segmenter ? Array.from(segmenter.segment(text), (part) => part.segment) : Array.from(text);
}

export function countCharacters(text: string): number {
  return splitCharacters(text).length;
}
