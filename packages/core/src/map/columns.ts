/**
 * Reading columns of numbers between their entries. A "position" is a fractional index: 2.5 lies halfway between
 * the third and fourth entries of every column of a line.
 */

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** How many entries of a column that never falls are below `value`. O(log n). */
export function countBelow(column: readonly number[], value: number): number {
  'worklet';
  let low = 0;
  let high = column.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((column[middle] ?? Infinity) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first position at which a column that never falls reaches `value`, clamped to its ends. O(log n). */
export function positionOf(column: readonly number[], value: number): number {
  'worklet';
  const next = countBelow(column, value);
  const before = column[next - 1];
  const after = column[next];
  if (before === undefined) return 0;
  if (after === undefined) return next - 1;
  return next - 1 + (value - before) / (after - before);
}

export function valueAtPosition(column: readonly number[], position: number): number {
  'worklet';
  const index = Math.floor(position);
  const before = column[index] ?? 0;
  return before + ((column[index + 1] ?? before) - before) * (position - index);
}

/** The least and greatest entries. Spreading a long column into `Math.min` overflows the stack. */
export function extentOf(column: readonly number[]): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const value of column) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** The smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `value`. */
export function roundStepUp(value: number): number {
  if (!(value > 1)) return 1;
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 2, 5].find((digit) => digit * power >= value) ?? 10);
}
