import { layerTransform } from '@race-story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ownLayer } from './ownLayer';
import type { MapView } from './useMapView';

interface Props {
  view: MapView;
  children: ReactNode;
}

function MovingLayer({ view: { camera, drawn }, children }: Props) {
  const following = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = layerTransform(drawn, camera.value);
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, ownLayer, following]}>
      {children}
    </Animated.View>
  );
}

/** Holds what was drawn for `view.drawn`, and moves it with the live camera. */
export function DrawnLayer(props: Props) {
  const { x, y, zoom } = props.view.drawn;
  // A new layer gets its drawing and its transform in one commit. An updated one would jump for a frame between them.
  return <MovingLayer key={`${x} ${y} ${zoom}`} {...props} />;
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' } });
