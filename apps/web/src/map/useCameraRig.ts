import { BACKDROP_CREDIT_HEIGHT, type ProjectedLine, type Viewport } from '@race-story/core';
import { useMemo, useRef } from 'preact/hooks';
import { CameraRig } from './CameraRig';

/** The row of map buttons and the scale bar, which the fitted route stays clear of. */
export const CONTROLS_HEIGHT = 44;

/** On a wide map the buttons stand in a column beside the route, which needs all the height that there is. */
export const isWideMap = ({ width, height }: Viewport) => width > height * 2;

export function useCameraRig(projected: ProjectedLine, viewport: Viewport, hasBackdrop: boolean): CameraRig {
  const latest = useRef<CameraRig | undefined>(undefined);
  latest.current = useMemo(() => {
    const margin = Math.max(28, Math.min(viewport.width, viewport.height) * 0.08);
    const credit = hasBackdrop ? BACKDROP_CREDIT_HEIGHT : 0;
    const isWide = isWideMap(viewport);
    const side = isWide ? CONTROLS_HEIGHT * 2 + margin : margin;
    const bottom = margin + credit + (isWide ? 0 : CONTROLS_HEIGHT);
    return new CameraRig(projected, viewport, { top: margin, right: side, bottom, left: side }, latest.current);
  }, [projected, viewport, hasBackdrop]);
  return latest.current;
}
