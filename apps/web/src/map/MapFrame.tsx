import {
  BACKDROP_CREDIT_HEIGHT,
  groundGrid,
  layerTransform,
  TERRACE_STROKES,
  terracePath,
  type MapCamera,
} from '@race-story/core';
import type { ComponentChildren } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Backdrop } from './Backdrop';
import type { CameraRig } from './CameraRig';
import { attachGestures } from './gestures';
import { MapControls } from './MapControls';
import { moveTo } from './motion';

/** The size of a square in `.map-grid`. */
const GRID_PX = 32;

interface MapFrameProps {
  rig: CameraRig;
  /** The camera that `children` are drawn for. */
  drawn: MapCamera;
  mapUrl: string | null;
  /** Part of a page that scrolls, rather than the whole screen. */
  inPage?: boolean;
  /** The drawing, which is moved and scaled as one while the camera moves. */
  children: ComponentChildren;
  /** Drawn above it, following the camera by itself. */
  overlay?: ComponentChildren;
}

function Terraces({ rig, camera }: { rig: CameraRig; camera: MapCamera }) {
  const path = terracePath(rig.projected, camera, rig.viewport);
  return (
    <svg class="map-drawing map-terraces" aria-hidden="true">
      {TERRACE_STROKES.map(({ width, color }) => (
        <path key={width} d={path} stroke={color} stroke-width={width} />
      ))}
    </svg>
  );
}

/** The ground or tiles, the gestures and the buttons around a drawing. It fills a `.map` element. */
export function MapFrame({ rig, drawn, mapUrl, inPage = false, children, overlay }: MapFrameProps) {
  const surface = useRef<HTMLDivElement>(null);
  const layer = useRef<HTMLDivElement>(null);
  const grid = useRef<HTMLDivElement>(null);
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => (surface.current ? attachGestures(surface.current, rig, inPage) : undefined), [rig, inPage]);

  useLayoutEffect(
    () =>
      rig.watch(() => {
        const { translateX, translateY, scale } = layerTransform(drawn, rig.camera);
        const { x, y, spacing } = groundGrid(rig.camera, rig.viewport);
        moveTo(layer.current, translateX, translateY, scale);
        moveTo(grid.current, x, y, spacing / GRID_PX);
      }),
    [rig, drawn],
  );

  return (
    <>
      <div ref={grid} class="map-grid" />
      {mapUrl && <Backdrop mapUrl={mapUrl} rig={rig} shown={hasTiles} onShownChange={setHasTiles} />}
      {/* Everything of ours stops short of Google's logo and terms. */}
      <div class="map-front" style={{ bottom: hasTiles ? BACKDROP_CREDIT_HEIGHT : 0 }}>
        <div ref={surface} class={inPage ? 'map-surface map-in-page' : 'map-surface'}>
          <div ref={layer} class="map-layer" style={{ ...rig.viewport }}>
            {!hasTiles && <Terraces rig={rig} camera={drawn} />}
            {children}
          </div>
        </div>
        <MapControls rig={rig} />
        {overlay}
      </div>
    </>
  );
}
