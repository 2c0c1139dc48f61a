import {
  cameraBetween,
  cameraLimits,
  fitCamera,
  layerTransform,
  zoomCameraAt,
  type CameraLimits,
  type MapCamera,
  type MapInsets,
  type ProjectedLine,
  type Viewport,
} from '@race-story/core';
import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The drawing reaches this far past each edge of the map, so that a drag uncovers no blank. */
export const OVERDRAW = 96;
/** A drawing stretched by more zoom levels than this looks wrong. */
const REDRAW_ZOOM = 0.6;
const GLIDE_MS = 250;

export interface MapView {
  /** The line that it is fitted to. */
  projected: ProjectedLine;
  viewport: Viewport;
  limits: CameraLimits;
  /** Follows the fingers, on the UI thread. */
  camera: DerivedValue<MapCamera>;
  /** The camera that React last drew for. It catches up when a gesture ends or has gone far. */
  drawn: MapCamera;
  isFitted: boolean;
  /** Worklets, for gestures. */
  move: (change: (camera: MapCamera) => MapCamera) => void;
  settle: () => void;
  zoomBy: (factor: number) => void;
  fit: () => void;
}

function hasOutgrown(drawn: MapCamera, current: MapCamera): boolean {
  'worklet';
  const { translateX, translateY } = layerTransform(drawn, current);
  return (
    Math.max(Math.abs(translateX), Math.abs(translateY)) > OVERDRAW || Math.abs(current.zoom - drawn.zoom) > REDRAW_ZOOM
  );
}

/** A map's camera. It fits the line, whatever the map's size, until someone moves it. `padding` must be stable. */
export function useMapView(projected: ProjectedLine, viewport: Viewport, padding: MapInsets): MapView {
  const fitted = useMemo(() => fitCamera(projected, viewport, padding), [projected, viewport, padding]);
  const limits = useMemo(() => cameraLimits(projected, fitted), [projected, fitted]);
  const [settled, setSettled] = useState<MapCamera | null>(null);
  const drawn = settled ?? fitted;

  const moved = useSharedValue<MapCamera | null>(null);
  const glideFrom = useSharedValue(fitted);
  const glide = useSharedValue(1);
  const camera = useDerivedValue(() => {
    const target = moved.value ?? fitted;
    return glide.value === 1 ? target : cameraBetween(glideFrom.value, target, glide.value);
  });

  const isRedrawDue = useDerivedValue(() => glide.value === 1 && hasOutgrown(drawn, camera.value));
  useAnimatedReaction(
    () => isRedrawDue.value,
    (isDue) => {
      if (isDue) scheduleOnRN(setSettled, moved.value);
    },
    [drawn],
  );

  return useMemo(() => {
    const settle = () => {
      'worklet';
      scheduleOnRN(setSettled, moved.value);
    };
    const move: MapView['move'] = (change) => {
      'worklet';
      moved.value = change(glide.value === 1 ? (moved.value ?? fitted) : camera.value);
      glide.value = 1;
    };
    const glideTo = (target: MapCamera | null) => {
      glideFrom.value = camera.value;
      glide.value = 0;
      moved.value = target;
      glide.value = withTiming(1, { duration: GLIDE_MS }, (finished) => {
        if (finished) settle();
      });
    };
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    return {
      projected,
      viewport,
      limits,
      camera,
      drawn,
      isFitted: drawn === fitted,
      move,
      settle,
      zoomBy: (factor) => glideTo(zoomCameraAt(moved.value ?? fitted, viewport, centre, factor, limits)),
      fit: () => glideTo(null),
    };
  }, [projected, viewport, limits, camera, drawn, fitted, moved, glide, glideFrom]);
}
