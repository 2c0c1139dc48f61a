import {
  cameraBetween,
  cameraLimits,
  fitCamera,
  limitCamera,
  panCamera,
  zoomCameraAt,
  type CameraLimits,
  type MapCamera,
  type MapInsets,
  type MapPoint,
  type ProjectedLine,
  type Viewport,
} from '@race-story/core';
import { prefersReducedMotion } from './motion';
import { Watchable } from './watch';

const GLIDE_MS = 250;
/** A drawing stretched further than this looks soft, so it is drawn again even in the middle of a pinch. */
const REDRAW_ZOOM = 0.6;

/** The camera over one route in a viewport of one size. */
export class CameraRig extends Watchable {
  /** Where the map is now. */
  camera: MapCamera;
  /** Where it was when the route was last drawn. A transform makes up the difference while it moves. */
  drawn: MapCamera;
  private readonly fitted: MapCamera;
  private readonly limits: CameraLimits;
  private glideFrame = 0;

  /** After a resize, a view that the person chose on the `previous` rig is kept, and a fitted one is fitted again. */
  constructor(
    readonly projected: ProjectedLine,
    readonly viewport: Viewport,
    padding: MapInsets,
    previous?: CameraRig,
  ) {
    super();
    this.fitted = fitCamera(projected, viewport, padding);
    this.limits = cameraLimits(projected, this.fitted);
    this.camera = !previous || previous.isFitted ? this.fitted : limitCamera(previous.camera, this.limits);
    this.drawn = this.camera;
  }

  get isFitted(): boolean {
    return this.camera === this.fitted;
  }

  /** Follows a gesture whose focus went from one pixel to another while it spread by `factor`. */
  drag(from: MapPoint, to: MapPoint, factor: number): void {
    cancelAnimationFrame(this.glideFrame);
    const zoomed = zoomCameraAt(this.camera, this.viewport, from, factor, this.limits);
    this.show(panCamera(zoomed, to.x - from.x, to.y - from.y, this.limits));
  }

  /** Ends a gesture. */
  settle(): void {
    this.drawn = this.camera;
    this.changed();
  }

  zoomBy(factor: number, focus: MapPoint = { x: this.viewport.width / 2, y: this.viewport.height / 2 }): void {
    this.glideTo(zoomCameraAt(this.camera, this.viewport, focus, factor, this.limits));
  }

  nudge(dx: number, dy: number): void {
    this.glideTo(panCamera(this.camera, dx, dy, this.limits));
  }

  fit(): void {
    this.glideTo(this.fitted);
  }

  private show(camera: MapCamera, redraw = Math.abs(camera.zoom - this.drawn.zoom) > REDRAW_ZOOM): void {
    this.camera = camera;
    if (redraw) this.drawn = camera;
    this.changed();
  }

  private glideTo(target: MapCamera): void {
    cancelAnimationFrame(this.glideFrame);
    const from = this.camera;
    const endMs = performance.now() + (prefersReducedMotion() ? 0 : GLIDE_MS);
    const step = () => {
      const left = (endMs - performance.now()) / GLIDE_MS;
      if (left <= 0) return this.show(target, true);
      this.show(cameraBetween(from, target, 1 - left ** 3));
      this.glideFrame = requestAnimationFrame(step);
    };
    step();
  }
}
