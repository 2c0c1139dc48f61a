import type { Flag } from './tables';

/** Undefined stays undefined, which leaves a column alone in an update. */
export function toFlag(value: boolean | undefined): Flag | undefined {
  if (value === undefined) return undefined;
  return value ? 1 : 0;
}
