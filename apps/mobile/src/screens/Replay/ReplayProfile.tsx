import {
  elevationSeries,
  profileDistanceAt,
  profilePath,
  profilePoint,
  replayTimeAtDistance,
  type ElevationSeries,
  type ReplayFrame,
  type ReplayPlan,
} from '@race-story/core';
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { ownLayer } from '../../components/map/ownLayer';
import { PROFILE_SAMPLES, ProfileChart } from '../../components/map/ProfileChart';
import { useSize } from '../../components/map/useSize';
import type { Scrub } from './hooks/usePlayback';
import { ScrubArea } from './ScrubArea';
import { PROFILE_HEIGHT, styles } from './styles';

interface Props {
  plan: ReplayPlan;
  frame: DerivedValue<ReplayFrame>;
  scrub: Scrub;
}

function SizedProfile({
  plan: { track },
  frame,
  scrub,
  series,
  width,
}: Props & { series: ElevationSeries; width: number }) {
  const shape = useMemo(() => profilePath(series, { width, height: PROFILE_HEIGHT }), [series, width]);
  const { scale } = shape;
  const timeAt = useCallback(
    (x: number) => {
      'worklet';
      return replayTimeAtDistance({ track }, profileDistanceAt(scale, x));
    },
    [track, scale],
  );
  const point = useDerivedValue(() => profilePoint(series, scale, frame.value.distM));
  const ahead = useAnimatedStyle(() => ({ transform: [{ translateX: point.value.x }] }));
  const dot = useAnimatedStyle(() => ({ transform: [{ translateX: point.value.x }, { translateY: point.value.y }] }));
  return (
    <ScrubArea testID="replay-profile" scrub={scrub} timeAt={timeAt}>
      <ProfileChart series={series} shape={shape} ground="navy" />
      <View style={styles.profileWindow}>
        <Animated.View style={[styles.profileAhead, ownLayer, ahead]} />
      </View>
      <Animated.View style={[styles.profileDot, ownLayer, dot]} />
    </ScrubArea>
  );
}

/** The elevation profile with the runner's dot on it. Dragging along it moves the replay to that distance. */
export const ReplayProfile = memo(function ReplayProfile(props: Props) {
  const [size, onLayout] = useSize();
  const series = useMemo(() => elevationSeries(props.plan.track, PROFILE_SAMPLES), [props.plan.track]);
  return (
    <View onLayout={onLayout} style={styles.profile}>
      {size && series && <SizedProfile series={series} width={size.width} {...props} />}
    </View>
  );
});
