import { elevationSeries, profilePath, type RouteLine, type Viewport } from '@race-story/core';
import { useMemo } from 'preact/hooks';

const PIXELS_PER_SAMPLE = 2;

/** A line's profile at one size. Null where the line has no heights. */
export function useProfile(line: Pick<RouteLine, 'distM' | 'eleM'>, size: Viewport | null) {
  return useMemo(() => {
    const series = size && elevationSeries(line, size.width / PIXELS_PER_SAMPLE);
    return series && { series, shape: profilePath(series, size) };
  }, [line, size]);
}
