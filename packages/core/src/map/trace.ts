import { toScreen, worldPixels, type MapCamera, type Viewport } from './camera';
import type { ProjectedLine } from './mercator';

export interface LineTrace {
  /** SVG path data in pixels. */
  path: string;
  /** The path's length in pixels. */
  length: number;
  /** The length drawn up to each vertex. `valueAtPosition(lengthAt, frame.position)` is the part behind the dot. */
  lengthAt: number[];
}

/** Vertices nearer than this to the last one drawn are left out, so a path's size follows its length on screen. */
const MIN_STEP_PX = 2;
const TENTHS = 10;

/** The line as the camera sees it. */
export function traceLine(
  projected: ProjectedLine,
  camera: MapCamera,
  viewport: Viewport,
  minStepPx = MIN_STEP_PX,
): LineTrace {
  const origin = toScreen(camera, viewport, 0, 0);
  const pixels = worldPixels(camera.zoom);
  const last = projected.x.length - 1;
  const trace: LineTrace = { path: '', length: 0, lengthAt: [] };
  // The pen is held in whole tenths of a pixel, so the short relative steps never add up to a drift.
  let penX = 0;
  let penY = 0;
  projected.x.forEach((x, index) => {
    const dx = Math.round((origin.x + x * pixels) * TENTHS) - penX;
    const dy = Math.round((origin.y + (projected.y[index] ?? 0) * pixels) * TENTHS) - penY;
    const step = index === 0 ? 0 : Math.sqrt(dx * dx + dy * dy) / TENTHS;
    if (index > 0 && index < last && step < minStepPx) return;
    // The vertices that were left out share this step evenly.
    const count = index + 1 - trace.lengthAt.length;
    for (let left = count - 1; left >= 0; left--) trace.lengthAt.push(trace.length + step * (1 - left / count));
    trace.path += `${index === 0 ? 'M' : 'l'}${dx / TENTHS} ${dy / TENTHS}`;
    trace.length += step;
    penX += dx;
    penY += dy;
  });
  return trace;
}

/** SVG path data in pixels. Empty for an empty line. */
export function linePath(projected: ProjectedLine, camera: MapCamera, viewport: Viewport): string {
  return traceLine(projected, camera, viewport).path;
}
