/** The same meridian, written within 180 degrees of `near`. */
export function longitudeNear(lon: number, near: number): number {
  return Math.abs(lon - near) <= 180 ? lon : lon - 360 * Math.round((lon - near) / 360);
}

/** Lets longitudes run past ±180, so that a line across that meridian has no jump. */
export function unwrapLongitudes(longitudes: number[]): number[] {
  let previous = longitudes[0] ?? 0;
  return longitudes.map((lon) => (previous = longitudeNear(lon, previous)));
}
