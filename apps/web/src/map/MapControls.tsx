import { scaleBar } from '@race-story/core';
import { IconButton } from '../shared/Button';
import type { CameraRig } from './CameraRig';
import { isWideMap } from './useCameraRig';

const ICON_FIT = 'M12 3v3m0 12v3M3 12h3m12 0h3m-3 0a6 6 0 1 1-12 0 6 6 0 0 1 12 0m-6 0h.01';
const ICON_MINUS = 'M6 12h12';
const ICON_PLUS = 'M6 12h12m-6-6v12';

export function MapControls({ rig }: { rig: CameraRig }) {
  const { label, width } = scaleBar(rig.drawn);
  return (
    <div class="map-controls">
      <span class="map-scale" style={{ width }} aria-hidden="true">
        {label}
      </span>
      <div class={isWideMap(rig.viewport) ? 'map-buttons map-upright' : 'map-buttons'}>
        <IconButton icon={ICON_MINUS} label="Zoom out" onClick={() => rig.zoomBy(0.5)} />
        <IconButton icon={ICON_PLUS} label="Zoom in" onClick={() => rig.zoomBy(2)} />
        <IconButton icon={ICON_FIT} label="Fit the route" onClick={() => rig.fit()} />
      </div>
    </div>
  );
}
