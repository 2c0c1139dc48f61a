import { panCamera, zoomCameraAt, type MapPoint } from '@race-story/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapView } from './useMapView';

const DRAG_SLOP = 10;

interface Props {
  view: MapView;
  /** In a screen that scrolls, a vertical swipe with one finger is left to the screen. */
  insideScroll: boolean;
  /** Gets pixels from the map's top left. */
  onTap?: (point: MapPoint) => void;
}

/** The surface that takes a map's drags, pinches and taps. */
export function MapGestures({ view: { viewport, limits, move, settle }, insideScroll, onTap }: Props) {
  const { t } = useTranslation('map');
  const focus = useSharedValue<MapPoint | null>(null);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => move((camera) => panCamera(camera, changeX, changeY, limits)))
      .onEnd(settle);
    // A browser makes this choice itself, from `touchAction`, and lets a mouse drag any way.
    if (insideScroll && Platform.OS !== 'web') {
      drag.activeOffsetX([-DRAG_SLOP, DRAG_SLOP]).failOffsetY([-DRAG_SLOP, DRAG_SLOP]);
    }

    // A pinch's own focal point is relative to the view on a phone and to the window in a browser. Touches agree.
    const pinch = Gesture.Pinch()
      .onTouchesDown(() => {
        focus.value = null;
      })
      .onTouchesMove(({ allTouches: [first, second] }) => {
        const before = focus.value;
        const now = first && second ? { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 } : null;
        focus.value = now;
        if (before && now) move((camera) => panCamera(camera, now.x - before.x, now.y - before.y, limits));
      })
      .onChange(({ scaleChange }) => {
        const between = focus.value;
        if (between && scaleChange > 0) move((camera) => zoomCameraAt(camera, viewport, between, scaleChange, limits));
      })
      .onFinalize(settle);

    const tap = Gesture.Tap()
      .maxDistance(DRAG_SLOP)
      .onEnd(({ x, y }, succeeded) => {
        if (succeeded && onTap) scheduleOnRN(onTap, { x, y });
      });
    return Gesture.Simultaneous(drag, pinch, tap);
  }, [viewport, limits, move, settle, focus, insideScroll, onTap]);

  return (
    <GestureDetector gesture={gesture} touchAction={insideScroll ? 'pan-y' : 'none'}>
      <View accessible role="img" aria-label={t('label')} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
