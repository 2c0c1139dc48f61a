import { BACKDROP_CREDIT_HEIGHT, popupSpotsPath, space, withPopupShelf, type Viewport } from '@race-story/core';
import type { ComponentChildren } from 'preact';
import { useRef } from 'preact/hooks';
import { MapFrame } from '../map/MapFrame';
import { RouteMarks } from '../map/RouteMarks';
import { CONTROLS_HEIGHT, isWideMap, mapPadding, useCameraRig } from '../map/useCameraRig';
import { useSize } from '../map/useSize';
import { useWatched } from '../map/watch';
import { Dot } from './Dot';
import type { Playback } from './Playback';
import { Popups, type PopupContents } from './Popups';
import type { TileActions } from './PopupTile';
import { Trail } from './Trail';

interface StageProps extends PopupContents, TileActions {
  playback: Playback;
  mapUrl: string | null;
  /** Lies over the map and its popups. */
  children: ComponentChildren;
}

function Scene({ viewport, mapUrl, children, ...popupProps }: StageProps & { viewport: Viewport }) {
  const { playback } = popupProps;
  const { track, hasLine } = playback.plan;
  const padding = withPopupShelf(playback.plan, viewport, mapPadding(viewport, mapUrl !== null));
  const rig = useCameraRig(track, viewport, padding);
  const camera = useWatched(rig, () => rig.drawn);
  const insets = {
    top: space.sm,
    right: space.sm,
    bottom: space.sm + (mapUrl ? BACKDROP_CREDIT_HEIGHT : 0),
    left: space.sm,
  };
  insets[isWideMap(viewport) ? 'right' : 'bottom'] += CONTROLS_HEIGHT + space.xs;
  const overlay = (
    <>
      <Popups rig={rig} insets={insets} {...popupProps} />
      {hasLine && <Dot playback={playback} rig={rig} />}
      {children}
    </>
  );

  if (!hasLine) {
    return (
      <>
        <div class="map-grid" />
        <p class="replay-unseen">This route is kept private, so the replay has no map.</p>
        {overlay}
      </>
    );
  }
  const spots = popupSpotsPath(playback.plan, camera, viewport);
  return (
    <MapFrame rig={rig} drawn={camera} mapUrl={mapUrl} overlay={overlay}>
      <svg class="map-drawing" role="img" aria-label="Map of the route">
        <Trail playback={playback} camera={camera} viewport={viewport} />
      </svg>
      <svg class="map-drawing" aria-hidden="true">
        <path class="map-casing replay-spots" d={spots} />
        <path class="map-line replay-spots" d={spots} />
        <RouteMarks line={track} projected={track} camera={camera} viewport={viewport} />
      </svg>
    </MapFrame>
  );
}

/** The map with the dot and the popups. It follows its own size, so it survives rotation and full screen. */
export function Stage(props: StageProps) {
  const box = useRef<HTMLDivElement>(null);
  const viewport = useSize(box);
  return (
    <div ref={box} class="map replay-stage" data-testid="replay-stage">
      {viewport && <Scene viewport={viewport} {...props} />}
    </div>
  );
}
