import type { RouteLine } from './types';

/** A place between two entries of a column: `fraction` of the way from `index` to the next. */
export interface ColumnPlace {
  index: number;
  fraction: number;
}

/** The entry at an index that is known to exist. */
export function at(column: ArrayLike<number>, index: number): number {
  return column[index] as number;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

/** The first index at which `reached` holds, given that it holds from there on. The length if it never does. */
export function firstIndexWhere(column: number[], reached: (value: number) => boolean): number {
  let low = 0;
  let high = column.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(at(column, middle))) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Where a column that never falls first reaches `value`, clamped to its ends. */
export function locate(column: number[], value: number): ColumnPlace {
  const next = firstIndexWhere(column, (entry) => entry >= value);
  if (next === column.length) return { index: next - 1, fraction: 0 };
  if (next === 0 || at(column, next) === value) return { index: next, fraction: 0 };
  const before = at(column, next - 1);
  return { index: next - 1, fraction: (value - before) / (at(column, next) - before) };
}

export function interpolate(column: number[], { index, fraction }: ColumnPlace): number {
  const from = at(column, index);
  return fraction === 0 ? from : from + (at(column, index + 1) - from) * fraction;
}

/** A new line with every column passed through `change`. */
export function mapColumns(line: RouteLine, change: (column: number[]) => number[]): RouteLine {
  return {
    lat: change(line.lat),
    lon: change(line.lon),
    distM: change(line.distM),
    eleM: line.eleM && change(line.eleM),
    elapsedSec: line.elapsedSec && change(line.elapsedSec),
  };
}

/** Fills each gap by distance between its neighbours, and holds the nearest value at the ends. Null if all are gaps. */
export function fillGaps(values: (number | null)[], distM: number[]): number[] | null {
  const filled: number[] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    const known = filled.length - 1;
    for (let gap = known + 1; gap < index; gap++) {
      if (known < 0) {
        filled.push(value);
      } else {
        const length = at(distM, index) - at(distM, known);
        const fraction = length > 0 ? (at(distM, gap) - at(distM, known)) / length : 0;
        const from = at(filled, known);
        filled.push(fraction === 1 ? value : from + (value - from) * fraction);
      }
    }
    filled.push(value);
  });
  if (filled.length === 0) return null;
  while (filled.length < values.length) filled.push(at(filled, filled.length - 1));
  return filled;
}
