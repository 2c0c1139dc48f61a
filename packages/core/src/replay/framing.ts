import type { MapInsets, Viewport } from '../map/camera';
import { extentOf } from '../map/columns';
import type { ReplayPlan } from './types';

/** With the map's own margin, a shelf this high holds a photo's card. A much lower one holds nothing. */
const SHELF = { lowest: 120, highest: 220 };
/** How far the route may shrink to make room for it. */
const SMALLEST_SCALE = 0.85;

/** On an upright screen a route seldom needs the whole height. It then sits high, so that popups fit beneath it. */
export function withPopupShelf({ track, popups }: ReplayPlan, viewport: Viewport, padding: MapInsets): MapInsets {
  const [across, down] = [extentOf(track.x), extentOf(track.y)];
  const routeHeight =
    ((viewport.width - padding.left - padding.right) * (down.max - down.min)) / (across.max - across.min);
  const spare = viewport.height - padding.top - padding.bottom - routeHeight * SMALLEST_SCALE;
  const shelf = popups.length > 0 && spare >= SHELF.lowest ? Math.min(spare, SHELF.highest) : 0;
  return { ...padding, bottom: padding.bottom + shelf };
}
