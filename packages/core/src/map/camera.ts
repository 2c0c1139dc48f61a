import { clamp, extentOf } from './columns';
import type { MapPoint, ProjectedLine } from './mercator';

/** The centre of the view in world units, and Google's zoom: the world is 256 pixels wide at 0. */
export interface MapCamera {
  x: number;
  y: number;
  zoom: number;
}

/** In pixels. */
export interface Viewport {
  width: number;
  height: number;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** How far a camera may roam from one route. */
export interface CameraLimits {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
  minZoom: number;
  maxZoom: number;
}

const WORLD_PIXELS = 256;
const MAX_ZOOM = 19;
/** A very short line is shown with its surroundings. */
const MAX_FITTED_ZOOM = 17.5;
const ZOOM_OUT_FROM_FIT = 3;

/** How many pixels wide the world is at this zoom. */
export function worldPixels(zoom: number): number {
  'worklet';
  return WORLD_PIXELS * 2 ** zoom;
}

/** The camera that shows the whole line inside the padding. */
export function fitCamera(projected: ProjectedLine, viewport: Viewport, padding: number | MapInsets): MapCamera {
  if (projected.x.length === 0) return { x: 0.5, y: 0.5, zoom: MAX_FITTED_ZOOM };
  const { top, right, bottom, left } =
    typeof padding === 'number' ? { top: padding, right: padding, bottom: padding, left: padding } : padding;
  const across = extentOf(projected.x);
  const down = extentOf(projected.y);
  const fitting = Math.min(
    Math.max(viewport.width - left - right, 1) / (across.max - across.min),
    Math.max(viewport.height - top - bottom, 1) / (down.max - down.min),
  );
  const zoom = Math.min(Math.log2(fitting / WORLD_PIXELS), MAX_FITTED_ZOOM);
  return {
    x: (across.min + across.max + (right - left) / worldPixels(zoom)) / 2,
    y: (down.min + down.max + (bottom - top) / worldPixels(zoom)) / 2,
    zoom,
  };
}

/** World units to pixels from the viewport's top left. */
export function toScreen(camera: MapCamera, viewport: Viewport, x: number, y: number): MapPoint {
  'worklet';
  const pixels = worldPixels(camera.zoom);
  return { x: (x - camera.x) * pixels + viewport.width / 2, y: (y - camera.y) * pixels + viewport.height / 2 };
}

/** Pixels from the viewport's top left to world units. */
export function fromScreen(camera: MapCamera, viewport: Viewport, x: number, y: number): MapPoint {
  'worklet';
  const pixels = worldPixels(camera.zoom);
  return { x: camera.x + (x - viewport.width / 2) / pixels, y: camera.y + (y - viewport.height / 2) / pixels };
}

/** Limits that keep the middle of the view over the route's bounding box, so the route cannot be lost. */
export function cameraLimits(projected: ProjectedLine, fitted: MapCamera): CameraLimits {
  const across = extentOf(projected.x);
  const down = extentOf(projected.y);
  // Slack, so that a straight north-south route can still be nudged sideways.
  const slack = 100 / worldPixels(fitted.zoom);
  return {
    minX: Math.min(across.min, fitted.x) - slack,
    maxX: Math.max(across.max, fitted.x) + slack,
    minY: Math.min(down.min, fitted.y) - slack,
    maxY: Math.max(down.max, fitted.y) + slack,
    minZoom: Math.min(fitted.zoom, Math.max(fitted.zoom - ZOOM_OUT_FROM_FIT, 2)),
    maxZoom: MAX_ZOOM,
  };
}

export function limitCamera(camera: MapCamera, limits: CameraLimits): MapCamera {
  'worklet';
  return {
    x: clamp(camera.x, limits.minX, limits.maxX),
    y: clamp(camera.y, limits.minY, limits.maxY),
    zoom: clamp(camera.zoom, limits.minZoom, limits.maxZoom),
  };
}

/** Follows a finger that moved by (`dx`, `dy`) pixels. */
export function panCamera(camera: MapCamera, dx: number, dy: number, limits?: CameraLimits): MapCamera {
  'worklet';
  const pixels = worldPixels(camera.zoom);
  const moved = { x: camera.x - dx / pixels, y: camera.y - dy / pixels, zoom: camera.zoom };
  return limits ? limitCamera(moved, limits) : moved;
}

/** Magnifies by `factor` (2 is one zoom level in), keeping the place under `focus` (pixels) where it is. */
export function zoomCameraAt(
  camera: MapCamera,
  viewport: Viewport,
  focus: MapPoint,
  factor: number,
  limits?: CameraLimits,
): MapCamera {
  'worklet';
  const wanted = camera.zoom + Math.log2(factor);
  const zoom = limits ? clamp(wanted, limits.minZoom, limits.maxZoom) : wanted;
  const held = fromScreen(camera, viewport, focus.x, focus.y);
  const centred = { x: held.x, y: held.y, zoom };
  return panCamera(centred, focus.x - viewport.width / 2, focus.y - viewport.height / 2, limits);
}

/** The camera a fraction of the way through a glide. */
export function cameraBetween(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
  };
}

/**
 * Moves a viewport-sized layer that was drawn for one camera so that it matches another: translate, then scale about
 * the layer's centre. A gesture changes only this transform, and the layer is drawn again when the gesture ends.
 */
export function layerTransform(
  drawn: MapCamera,
  current: MapCamera,
): { translateX: number; translateY: number; scale: number } {
  'worklet';
  const pixels = worldPixels(current.zoom);
  return {
    translateX: (drawn.x - current.x) * pixels,
    translateY: (drawn.y - current.y) * pixels,
    scale: 2 ** (current.zoom - drawn.zoom),
  };
}
