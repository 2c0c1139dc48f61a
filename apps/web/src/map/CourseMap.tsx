import { linePath, momentPins, projectLine, toScreen, type MapPoint, type RouteLine } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useMemo, useRef } from 'preact/hooks';
import { MapFrame } from './MapFrame';
import { PinButton } from './PinButton';
import { RouteMarks } from './RouteMarks';
import { mapPadding, useCameraRig } from './useCameraRig';
import { useSize } from './useSize';
import { useWatched } from './watch';

export interface CourseMapProps {
  line: RouteLine;
  mapUrl: string | null;
  moments: readonly StoryMoment[];
  onOpenMoment: (moment: StoryMoment) => void;
}

/** The server draws for a phone, and the picture scales to its box until the script has measured it. */
const SERVER_VIEWPORT = { width: 358, height: 380 };
const NUDGE_PX = 80;
const ARROWS: Partial<Record<string, MapPoint>> = {
  ArrowLeft: { x: NUDGE_PX, y: 0 },
  ArrowRight: { x: -NUDGE_PX, y: 0 },
  ArrowUp: { x: 0, y: NUDGE_PX },
  ArrowDown: { x: 0, y: -NUDGE_PX },
};

/** The route with its marks and a pin for each spot that has moments. Draws nothing for an empty line. */
export function CourseMap({ line, mapUrl, moments, onOpenMoment }: CourseMapProps) {
  const box = useRef<HTMLDivElement>(null);
  const size = useSize(box);
  const viewport = size ?? SERVER_VIEWPORT;
  const projected = useMemo(() => projectLine(line), [line]);
  const rig = useCameraRig(projected, viewport, mapPadding(viewport, mapUrl !== null));
  const camera = useWatched(rig, () => rig.drawn);
  const path = useMemo(() => linePath(projected, camera, viewport), [projected, camera, viewport]);
  const pins = useMemo(() => momentPins(line, projected, moments, camera), [line, projected, moments, camera]);
  if (!path) return null;

  function panWithArrows(event: KeyboardEvent) {
    const arrow = ARROWS[event.key];
    if (!arrow || rig.isFitted) return;
    event.preventDefault();
    rig.nudge(arrow.x, arrow.y);
  }

  const drawing = (
    <svg
      class="map-drawing"
      viewBox={`0 0 ${viewport.width} ${viewport.height}`}
      role="img"
      aria-label="Map of the route"
    >
      <path class="map-casing" d={path} />
      <path class="map-line" d={path} />
      <RouteMarks line={line} projected={projected} camera={camera} viewport={viewport} avoid={pins} />
    </svg>
  );
  const isInView = ({ x, y }: MapPoint) => x > 0 && y > 0 && x < viewport.width && y < viewport.height;
  return (
    <div ref={box} class="map course-map" onKeyDown={panWithArrows}>
      {size ? (
        <MapFrame rig={rig} drawn={camera} mapUrl={mapUrl} inPage>
          {drawing}
          {pins.map((pin) => {
            const at = toScreen(camera, viewport, pin.x, pin.y);
            return (
              isInView(at) && <PinButton key={pin.distM} at={at} moments={pin.moments} onOpenMoment={onOpenMoment} />
            );
          })}
        </MapFrame>
      ) : (
        <>
          <div class="map-grid" />
          {drawing}
        </>
      )}
    </div>
  );
}
