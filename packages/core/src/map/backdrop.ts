/**
 * What a map and its backdrop page say to each other. Every message is a JSON string, so one page serves both hosts:
 * an iframe (`contentWindow.postMessage` in, the window's `message` event out) and a React Native WebView
 * (`postMessage` on its ref in, `onMessage` out).
 *
 * The page says `listening`. The host answers with its camera, and sends it again whenever it moves. The page then
 * says `ready` once tiles are on screen, or `failed`, which may also follow `ready`. The host keeps the page
 * invisible unless its last word was `ready`.
 */
import type { MapCamera } from './camera';
import { toLatLon } from './mercator';

export type BackdropStatus = 'listening' | 'ready' | 'failed';

/** All that the backdrop page ever learns. */
export interface BackdropView {
  lat: number;
  lng: number;
  zoom: number;
}

/** Google's logo and terms lie in a strip this high along the bottom. Nothing may cover it or take its taps. */
export const BACKDROP_CREDIT_HEIGHT = 30;

export function backdropMessage(camera: MapCamera): string {
  'worklet';
  const { lat, lon } = toLatLon(camera.x, camera.y);
  return JSON.stringify({ type: 'camera', lat, lng: lon, zoom: camera.zoom });
}

export function backdropStatusMessage(status: BackdropStatus): string {
  return JSON.stringify({ type: 'backdrop', status });
}

/** Windows also get messages from extensions and other scripts, so anything may arrive. */
function readFields(data: unknown): Partial<Record<string, unknown>> {
  try {
    return { ...(JSON.parse(String(data)) as object) };
  } catch {
    return {};
  }
}

/** Null for anything but a `backdropMessage`. */
export function readBackdropView(data: unknown): BackdropView | null {
  const { type, lat, lng, zoom } = readFields(data);
  const isView = type === 'camera' && typeof lat === 'number' && typeof lng === 'number' && typeof zoom === 'number';
  return isView ? { lat, lng, zoom } : null;
}

/** Null for anything but a `backdropStatusMessage`. */
export function readBackdropStatus(data: unknown): BackdropStatus | null {
  const { type, status } = readFields(data);
  return type === 'backdrop' && (status === 'listening' || status === 'ready' || status === 'failed') ? status : null;
}
