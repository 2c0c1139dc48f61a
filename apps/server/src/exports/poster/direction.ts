export type Direction = 'ltr' | 'rtl' | 'digits' | 'neutral';

const MIRRORED: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[', '“': '”', '”': '“' };

export function directionOf(character: string): Direction {
  if (/^\p{Nd}$/u.test(character)) return 'digits';
  if (!/\p{L}/u.test(character)) return 'neutral';
  return /^[\p{scx=Arabic}\p{scx=Hebrew}]/u.test(character) ? 'rtl' : 'ltr';
}

/** A paragraph runs the way of its first letter. */
export function isRightToLeft(text: string): boolean {
  return directionOf(/\p{L}/u.exec(text)?.[0] ?? '') === 'rtl';
}

/**
 * Puts one line's runs in the order in which they are drawn from the left: the part of Unicode's bidirectional
 * algorithm that text without embedding marks needs. The font engine reverses the letters inside a run.
 */
export function inDrawingOrder<Run extends { text: string; direction: Direction }>(runs: Run[], rtl: boolean): Run[] {
  const base = rtl ? 'rtl' : 'ltr';
  let lastLetters: Direction = base;
  const leaning = runs.map(({ direction }) => {
    if (direction === 'ltr' || direction === 'rtl') lastLetters = direction;
    return direction === 'neutral' ? undefined : lastLetters;
  });

  const stretches: { direction: Direction; words: Run[][] }[] = [];
  runs.forEach((run, index) => {
    const before = leaning.slice(0, index + 1).findLast(Boolean) ?? base;
    const direction = before === (leaning.slice(index).find(Boolean) ?? base) ? before : base;
    if (stretches.at(-1)?.direction !== direction) stretches.push({ direction, words: [] });
    const words = stretches.at(-1)?.words ?? [];
    if (words.length > 0 && isInNumber(runs, index) && isInNumber(runs, index - 1)) words.at(-1)?.push(run);
    else words.push([direction === 'rtl' ? { ...run, text: MIRRORED[run.text] ?? run.text } : run]);
  });
  return (rtl ? stretches.toReversed() : stretches).flatMap(({ direction, words }) =>
    (direction === 'rtl' ? words.toReversed() : words).flat(),
  );
}

/** "3:45:10" reads from the left in any script. */
function isInNumber(runs: { text: string; direction: Direction }[], index: number): boolean {
  const isDigits = (at: number) => runs[at]?.direction === 'digits';
  return isDigits(index) || (/^[.,:/]$/.test(runs[index]?.text ?? '') && isDigits(index - 1) && isDigits(index + 1));
}
