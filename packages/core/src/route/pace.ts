/** Whole seconds per kilometre. */
export function paceSecPerKm(seconds: number, distanceM: number): number {
  return Math.round(seconds / (distanceM / 1000));
}
