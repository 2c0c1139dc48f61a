import {
  clamp,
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
import { StyleSheet, View } from 'react-native';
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
/** The bright stretch behind the dot. It also shows progress on a lap whose line is filled in already. */
const GLOW = 32;
/** The dot hides a gap this long between itself and the line. */
const STEP = 3;
const AHEAD = '#9dc0fa';
const CASING = { stroke: palette.routeCasing, strokeWidth: routeStroke.casing, ...ROUND_LINE };
const HEAD_REACH = STRIDE + GLOW + routeStroke.casing;
const HEAD_VERTICES = 48;
const HEAD_SIZE = 2 * HEAD_REACH;
const FILL = { stroke: palette.routeBlue, strokeWidth: routeStroke.line, ...ROUND_LINE };

/** The line between two fractional vertices, in pixels from the one at `origin`. */
function headPath({ x, y }: ProjectedLine, origin: number, from: number, to: number, pixels: number): string {
  'worklet';
  const originX = valueAtPosition(x, origin);
  const originY = valueAtPosition(y, origin);
  let path = '';
  // Where vertices are dense some are left out, so a frame costs the same on any route.
  const skip = Math.max(Math.ceil((to - from) / HEAD_VERTICES), 1);
  for (let next = Math.floor(from); next < to + skip; next += skip) {
    const position = clamp(next, from, to);
    const across = Math.round((valueAtPosition(x, position) - originX) * pixels * 10) / 10;
    const down = Math.round((valueAtPosition(y, position) - originY) * pixels * 10) / 10;
    path += `${path ? 'L' : 'M'}${across} ${down}`;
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
 * map-sized one changes only once a stride and a small one draws the rest of the way to the dot.
 */
export function Trail({ view, hasTiles, projected, frame }: Props) {
  const { drawn, viewport } = view;
  const { path, length, lengthAt } = useMemo(() => traceLine(projected, drawn, viewport), [projected, drawn, viewport]);
  const pixels = worldPixels(drawn.zoom);

  const reached = useDerivedValue(() => Math.floor(valueAtPosition(lengthAt, frame.value.position) / STEP) * STEP);
  const filled = useDerivedValue(() => Math.floor(Math.max(reached.value - GLOW, 0) / STRIDE) * STRIDE);
  const headFrom = useDerivedValue(() => positionOf(lengthAt, filled.value));
  const paths = useDerivedValue(() => {
    const to = positionOf(lengthAt, reached.value);
    return {
      head: headPath(projected, headFrom.value, headFrom.value, to, pixels),
      glow: headPath(projected, headFrom.value, positionOf(lengthAt, reached.value - GLOW), to, pixels),
    };
  });
  const body = useAnimatedProps(() => ({ strokeDashoffset: length - filled.value }));
  const bodyCasing = useAnimatedProps(() => ({ strokeDashoffset: length - filled.value }));
  const head = useAnimatedProps(() => ({ d: paths.value.head }));
  const headCasing = useAnimatedProps(() => ({ d: paths.value.head }));
  const glow = useAnimatedProps(() => ({ d: paths.value.glow }));
  const headPlace = useAnimatedStyle(() => ({
    transform: [
      { translateX: (valueAtPosition(projected.x, headFrom.value) - drawn.x) * pixels },
      { translateY: (valueAtPosition(projected.y, headFrom.value) - drawn.y) * pixels },
    ],
  }));

  return (
    <>
      <LineSheet view={view} hasTiles={hasTiles}>
        <CasedLine path={path} color={AHEAD} casingColor={palette.white} />
      </LineSheet>
      <View style={[StyleSheet.absoluteFill, ownLayer]}>
        {/* The ground is on the sheet below, which is painted only once. */}
        <LineSheet view={view} hasTiles>
          <AnimatedPath d={path} strokeDasharray={[length, length + STRIDE]} animatedProps={bodyCasing} {...CASING} />
          <AnimatedPath d={path} strokeDasharray={[length, length + STRIDE]} animatedProps={body} {...FILL} />
        </LineSheet>
      </View>
      <Animated.View style={[styles.head, ownLayer, headPlace]}>
        <Svg width={HEAD_SIZE} height={HEAD_SIZE} viewBox={`${-HEAD_REACH} ${-HEAD_REACH} ${HEAD_SIZE} ${HEAD_SIZE}`}>
          <AnimatedPath animatedProps={headCasing} {...CASING} strokeLinecap="butt" />
          <AnimatedPath animatedProps={head} {...FILL} />
          <AnimatedPath animatedProps={glow} {...FILL} stroke={palette.lime} />
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', left: '50%', top: '50%', marginLeft: -HEAD_REACH, marginTop: -HEAD_REACH },
});
