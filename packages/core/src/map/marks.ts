import type { RouteLine } from '../route/types';
import { toScreen, worldPixels, type MapCamera, type Viewport } from './camera';
import { roundStepUp } from './columns';
import { metresPerWorldUnit, worldAtDistance, type MapPoint, type ProjectedLine } from './mercator';

/** In world units, like every mark. `toScreen` gives its pixels. */
export interface KilometreMark extends MapPoint {
  km: number;
}

/** One or more moments too close together to tell apart at this zoom. */
export interface MomentPin<T> extends MapPoint {
  distM: number;
  moments: T[];
}

/** Between the centres of two marks. A mark is at most 24 across. */
export const MARK_GAP_PX = 28;
/** A pin is a 44-point target, and two never overlap. */
export const PIN_GAP_PX = 44;
const MARK_SPACING_PX = 60;
/** Marks nearer than this lie on different passes of one place. More than a few of them read as a jumble. */
const CROWDED = { px: 40, share: 0.2 };
/** A later pass that puts its mark right on an earlier one adds nothing to the jumble. */
const SAME_SPOT_PX = 14;

function isWithin(a: MapPoint, b: MapPoint, reach: number): boolean {
  return Math.abs(a.x - b.x) < reach && Math.abs(a.y - b.y) < reach;
}

/** The two ends of the line, or null for an empty one. */
export function lineEnds(projected: ProjectedLine): { start: MapPoint; finish: MapPoint } | null {
  const vertex = (index: number) => ({ x: projected.x[index] ?? 0, y: projected.y[index] ?? 0 });
  return projected.x.length === 0 ? null : { start: vertex(0), finish: vertex(projected.x.length - 1) };
}

/**
 * Marks at every 1, 2, 5, 10… km, as the zoom allows, in and around the view. One that would touch an earlier mark,
 * an end of the line or a point in `avoid` is left out, which thins laps and out-and-backs.
 */
export function kilometreMarks(
  line: Pick<RouteLine, 'distM'>,
  projected: ProjectedLine,
  camera: MapCamera,
  viewport: Viewport,
  avoid: readonly MapPoint[] = [],
): KilometreMark[] {
  const ends = lineEnds(projected);
  if (!ends) return [];
  const pixels = worldPixels(camera.zoom);
  const lastKm = (line.distM[line.distM.length - 1] ?? 0) / 1000;

  function marksEvery(leastKm: number): KilometreMark[] {
    const stepKm = roundStepUp(leastKm);
    const marks: KilometreMark[] = [];
    let crowded = 0;
    for (let km = (Math.floor((line.distM[0] ?? 0) / 1000 / stepKm) + 1) * stepKm; km <= lastKm; km += stepKm) {
      const place = worldAtDistance(line, projected, km * 1000);
      if (!isWithin(place, camera, Math.max(viewport.width, viewport.height) / pixels)) continue;
      if (marks.some((other) => isWithin(place, other, SAME_SPOT_PX / pixels))) continue;
      if (marks.some((other) => isWithin(place, other, CROWDED.px / pixels))) crowded++;
      marks.push({ km, ...place });
    }
    return crowded > Math.max(marks.length * CROWDED.share, 1) ? marksEvery(stepKm + 1) : marks;
  }

  const taken = [ends.start, ends.finish, ...avoid];
  return marksEvery((MARK_SPACING_PX / pixels) * (metresPerWorldUnit(ends.start.y) / 1000)).filter((mark) => {
    const isClear = !taken.some((other) => isWithin(mark, other, MARK_GAP_PX / pixels));
    if (isClear) taken.push(mark);
    return isClear;
  });
}

/** Gathers moments into pins that never overlap at this zoom. Each pin sits at the first of its moments. */
export function momentPins<T extends { placedDistM: number }>(
  line: Pick<RouteLine, 'distM'>,
  projected: ProjectedLine,
  moments: readonly T[],
  camera: MapCamera,
): MomentPin<T>[] {
  if (projected.x.length === 0) return [];
  const reach = PIN_GAP_PX / worldPixels(camera.zoom);
  const pins: MomentPin<T>[] = [];
  for (const moment of moments) {
    const place = worldAtDistance(line, projected, moment.placedDistM);
    const pin = pins.find((other) => isWithin(place, other, reach));
    if (pin) pin.moments.push(moment);
    else pins.push({ ...place, distM: moment.placedDistM, moments: [moment] });
  }
  return pins;
}

/** The squares of the plain ground, in pixels. They move with the map, and halve as it is magnified. */
export function groundGrid(camera: MapCamera, viewport: Viewport): { spacing: number; x: number; y: number } {
  'worklet';
  const spacing = 32 * 2 ** (camera.zoom - Math.floor(camera.zoom));
  const origin = toScreen(camera, viewport, 0, 0);
  // The first lines lie at or just before the top left corner.
  return {
    spacing,
    x: origin.x - Math.ceil(origin.x / spacing) * spacing,
    y: origin.y - Math.ceil(origin.y / spacing) * spacing,
  };
}

/** A round length of ground that spans 36 to 90 pixels. */
export function scaleBar(camera: MapCamera): { label: string; width: number } {
  const metresPerPixel = metresPerWorldUnit(camera.y) / worldPixels(camera.zoom);
  const metres = roundStepUp(36 * metresPerPixel);
  return { label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`, width: metres / metresPerPixel };
}
