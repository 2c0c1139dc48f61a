import {
  palette,
  positionOf,
  routeStroke,
  traceLine,
  valueAtPosition,
  worldPixels,
  type ProjectedLine,
  type ReplayFrame,
} from '@race-story/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { CasedLine, LineSheet, ROUND_LINE } from '../../components/map/LineSheet';
import { ownLayer } from '../../components/map/ownLayer';
import type { MapView } from '../../components/map/useMapView';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The large drawing is filled in this many pixels at a time. */
const STRIDE = 56;
const HEAD_REACH = STRIDE + routeStroke.casing;
const HEAD_SIZE = 2 * HEAD_REACH;
const FILL = { stroke: palette.routeBlue, strokeWidth: routeStroke.line, ...ROUND_LINE };

/** The line between two fractional vertices, in pixels from the first. */
function headPath({ x, y }: ProjectedLine, from: number, to: number, pixels: number): string {
  'worklet';
  const originX = valueAtPosition(x, from);
  const originY = valueAtPosition(y, from);
  let path = 'M0 0';
  for (let next = Math.floor(from) + 1; next < to + 1; next++) {
    const position = Math.min(next, to);
    const across = Math.round((valueAtPosition(x, position) - originX) * pixels * 10) / 10;
    const down = Math.round((valueAtPosition(y, position) - originY) * pixels * 10) / 10;
    path += `L${across} ${down}`;
  }
  return path;
}

interface Props {
  view: MapView;
  hasTiles: boolean;
  projected: ProjectedLine;
  frame: DerivedValue<ReplayFrame>;
}

/**
 * The route, filled in behind the dot. Any change to an SVG paints all of it again, on Android in software, so the
 * map-sized one changes only once a stride and a small one draws the rest of the way to the dot on every frame.
 */
export function Trail({ view, hasTiles, projected, frame }: Props) {
  const { drawn, viewport } = view;
  const { path, length, lengthAt } = useMemo(() => traceLine(projected, drawn, viewport), [projected, drawn, viewport]);
  const pixels = worldPixels(drawn.zoom);

  const filled = useDerivedValue(() => Math.floor(valueAtPosition(lengthAt, frame.value.position) / STRIDE) * STRIDE);
  const headFrom = useDerivedValue(() => positionOf(lengthAt, filled.value));
  const body = useAnimatedProps(() => ({ strokeDashoffset: length - filled.value }));
  const head = useAnimatedProps(() => ({ d: headPath(projected, headFrom.value, frame.value.position, pixels) }));
  const headPlace = useAnimatedStyle(() => ({
    transform: [
      { translateX: (valueAtPosition(projected.x, headFrom.value) - drawn.x) * pixels },
      { translateY: (valueAtPosition(projected.y, headFrom.value) - drawn.y) * pixels },
    ],
  }));

  return (
    <>
      <LineSheet view={view} hasTiles={hasTiles}>
        <CasedLine path={path} color={palette.routeAhead} />
        <AnimatedPath d={path} strokeDasharray={[length, length + STRIDE]} animatedProps={body} {...FILL} />
      </LineSheet>
      <Animated.View style={[styles.head, ownLayer, headPlace]}>
        <Svg width={HEAD_SIZE} height={HEAD_SIZE} viewBox={`${-HEAD_REACH} ${-HEAD_REACH} ${HEAD_SIZE} ${HEAD_SIZE}`}>
          <AnimatedPath animatedProps={head} {...FILL} />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', left: '50%', top: '50%', marginLeft: -HEAD_REACH, marginTop: -HEAD_REACH },
});
