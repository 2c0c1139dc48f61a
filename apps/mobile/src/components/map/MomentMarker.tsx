import { toScreen, worldAtDistance, type MapPoint, type ProjectedLine, type RouteLine } from '@race-story/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { palette, radius, shadow } from '../../styles/theme';
import { Icon } from '../common';
import { distanceControl } from './distanceControl';
import type { MapView } from './useMapView';

const TARGET = 56;

interface Props {
  view: MapView;
  line: RouteLine;
  projected: ProjectedLine;
  distM: number;
  /** Without these the marker only shows a place. `onDrag` gets pixels from the map's top left, and must be stable. */
  onDrag?: (point: MapPoint) => void;
  onStep?: (distM: number) => void;
}

/** A moment's place on the route. It keeps to the line while the finger that drags it wanders. */
export function MomentMarker({ view: { camera, viewport }, line, projected, distM, onDrag, onStep }: Props) {
  const { t } = useTranslation('map');
  const { x, y } = worldAtDistance(line, projected, distM);
  const onScreen = useDerivedValue(() => toScreen(camera.value, viewport, x, y));
  const grabbedAt = useSharedValue({ x: 0, y: 0 });
  const isHeld = useSharedValue(false);

  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: onScreen.value.x }, { translateY: onScreen.value.y }, { scale: isHeld.value ? 1.25 : 1 }],
  }));

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(onDrag !== undefined)
        .minDistance(0)
        // The marker moves under the finger, so only coordinates in the window hold still.
        .onBegin(({ absoluteX, absoluteY }) => {
          grabbedAt.value = { x: onScreen.value.x - absoluteX, y: onScreen.value.y - absoluteY };
          isHeld.value = true;
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          if (onDrag) scheduleOnRN(onDrag, { x: grabbedAt.value.x + absoluteX, y: grabbedAt.value.y + absoluteY });
        })
        .onFinalize(() => {
          isHeld.value = false;
        }),
    [onDrag, onScreen, grabbedAt, isHeld],
  );

  const slider = onStep && distanceControl(t('marker'), distM, line.distM.at(-1) ?? 0, onStep);

  return (
    <GestureDetector gesture={drag}>
      <Animated.View {...slider} style={[styles.target, !onDrag && styles.fixed, placed]}>
        {onDrag && <View style={styles.halo} />}
        <View style={styles.marker}>
          <Icon name={onDrag ? 'move' : 'heart'} size={16} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -TARGET / 2,
    top: -TARGET / 2,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fixed: { pointerEvents: 'none' },
  halo: { ...StyleSheet.absoluteFillObject, borderRadius: radius.pill, backgroundColor: palette.lime, opacity: 0.35 },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.lime,
    boxShadow: shadow.raised,
  },
});
