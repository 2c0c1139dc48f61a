import { importLibrary, setOptions } from '@googlemaps/js-api-loader';
import type { BackdropStatus, BackdropView } from '@race-story/core';

declare global {
  interface Window {
    /** Google's script calls this when it refuses the key. */
    gm_authFailure?: () => void;
  }
}

const TILES_TIMEOUT_MS = 15_000;

/** The map is only scenery: the host handles every gesture, and shop and station markers would crowd the route. */
const SCENERY: google.maps.MapOptions = {
  disableDefaultUI: true,
  gestureHandling: 'none',
  keyboardShortcuts: false,
  clickableIcons: false,
  // A fitted camera is seldom at a whole zoom, and the tiles must match it exactly.
  isFractionalZoomEnabled: true,
  tilt: 0,
  // Where a tile is missing, the host's plain ground shows through.
  backgroundColor: 'transparent',
  styles: [
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { elementType: 'geometry', stylers: [{ saturation: -35 }] },
  ],
};

const toCameraOptions = ({ lat, lng, zoom }: BackdropView) => ({ center: { lat, lng }, zoom });

/** Loads Google's map into `container` at a first view, and returns the function that moves it. */
export function showTiles(
  container: HTMLElement,
  apiKey: string,
  firstView: BackdropView,
  report: (status: BackdropStatus) => void,
): (view: BackdropView) => void {
  let view = firstView;
  let map: google.maps.Map | null = null;
  let refused = false;

  // Tiles that arrive after the timeout still report ready. A refused key is final.
  const timeout = setTimeout(() => report('failed'), TILES_TIMEOUT_MS);
  function settle(status: BackdropStatus) {
    clearTimeout(timeout);
    report(refused ? 'failed' : status);
  }
  window.gm_authFailure = () => {
    refused = true;
    settle('failed');
  };

  setOptions({ key: apiKey, v: 'quarterly', authReferrerPolicy: 'origin' });
  importLibrary('maps')
    .then((library) => {
      map = new library.Map(container, { ...SCENERY, ...toCameraOptions(view) });
      map.addListener('tilesloaded', () => settle('ready'));
    })
    .catch(() => settle('failed'));

  return (nextView) => {
    view = nextView;
    map?.moveCamera(toCameraOptions(view));
  };
}
