import type { MapCamera, Viewport } from './camera';
import type { ProjectedLine } from './mercator';
import { traceLine } from './trace';

/** Wide strokes are slow to paint and hide every small bend, so they follow the route loosely. */
const STEP_PX = 16;

/** Outermost first. Each band is a stroke of the route on a slightly wider one, which leaves a fine contour line. */
export const TERRACE_STROKES = [
  { width: 190, color: '#e9f0e6' },
  { width: 116, color: '#e3edde' },
  { width: 56, color: '#dbe9d3' },
].flatMap((band) => [{ width: band.width + 2, color: '#d3e0cf' }, band]);

/** With no tiles, the ground rises in pale steps towards the route. Stroke this with each of `TERRACE_STROKES`. */
export function terracePath(projected: ProjectedLine, camera: MapCamera, viewport: Viewport): string {
  return traceLine(projected, camera, viewport, STEP_PX).path;
}
