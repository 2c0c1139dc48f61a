import { BACKDROP_CREDIT_HEIGHT, type MapInsets, type ProjectedLine, type Viewport } from '@race-story/core';
import { useMemo, useRef } from 'preact/hooks';
import { CameraRig } from './CameraRig';

/** The row of map buttons and the scale bar, which the fitted route stays clear of. */
export const CONTROLS_HEIGHT = 44;

/** On a wide map the buttons stand in a column beside the route, which needs all the height that there is. */
export const isWideMap = ({ width, height }: Viewport) => width > height * 2;

/** The room that a fitted route leaves at each edge. */
export function mapPadding(viewport: Viewport, hasBackdrop: boolean): MapInsets {
  const margin = Math.max(28, Math.min(viewport.width, viewport.height) * 0.08);
  const credit = hasBackdrop ? BACKDROP_CREDIT_HEIGHT : 0;
  const isWide = isWideMap(viewport);
  const side = isWide ? CONTROLS_HEIGHT * 2 + margin : margin;
  return { top: margin, right: side, bottom: margin + credit + (isWide ? 0 : CONTROLS_HEIGHT), left: side };
}

export function useCameraRig(projected: ProjectedLine, viewport: Viewport, padding: MapInsets): CameraRig {
  const { top, right, bottom, left } = padding;
  const latest = useRef<CameraRig | undefined>(undefined);
  latest.current = useMemo(
    () => new CameraRig(projected, viewport, { top, right, bottom, left }, latest.current),
    [projected, viewport, top, right, bottom, left],
  );
  return latest.current;
}
