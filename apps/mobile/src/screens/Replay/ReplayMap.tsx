import { BACKDROP_CREDIT_HEIGHT, toScreen, type ReplayFrame, type ReplayPlan, type Viewport } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/common';
import { DrawnLayer } from '../../components/map/DrawnLayer';
import { LineMarks } from '../../components/map/LineMarks';
import { MapButtons } from '../../components/map/MapButtons';
import { MapFrame } from '../../components/map/MapFrame';
import { ownLayer } from '../../components/map/ownLayer';
import { useMapView, type MapView } from '../../components/map/useMapView';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { Popups } from './popups/Popups';
import { styles } from './styles';
import { Trail } from './Trail';

const FIT_PADDING = { top: TOUCH_TARGET + space.xxl, right: 36, bottom: BACKDROP_CREDIT_HEIGHT + space.xl, left: 36 };
const POPUP_INSETS = {
  top: TOUCH_TARGET + space.lg,
  right: space.md,
  bottom: BACKDROP_CREDIT_HEIGHT + space.xs,
  left: space.md,
};

interface Props {
  viewport: Viewport;
  plan: ReplayPlan;
  moments: readonly StoryMoment[];
  frame: DerivedValue<ReplayFrame>;
  isPlaying: boolean;
  isScrubbing: boolean;
  onOpenMoment: (moment: StoryMoment) => void;
}

type DrawingProps = Pick<Props, 'plan' | 'frame'> & { view: MapView };

const Course = memo(function Course({ view, plan: { track }, frame, hasTiles }: DrawingProps & { hasTiles: boolean }) {
  // Worklets copy what they capture, so they are given these two columns and not the whole track.
  const projected = useMemo(() => ({ x: track.x, y: track.y }), [track]);
  return (
    <DrawnLayer view={view}>
      <Trail view={view} hasTiles={hasTiles} projected={projected} frame={frame} />
      <LineMarks view={view} line={track} projected={projected} />
    </DrawnLayer>
  );
});

const RunnerDot = memo(function RunnerDot({ view: { camera, viewport }, frame }: Omit<DrawingProps, 'plan'>) {
  const placed = useAnimatedStyle(() => {
    const { x, y } = toScreen(camera.value, viewport, frame.value.x, frame.value.y);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="replay-dot" style={[styles.dotHalo, ownLayer, placed]}>
      <View style={styles.dot} />
    </Animated.View>
  );
});

/** The map with the dot and the popups. With no visible line there is no map, and the popups play on their own. */
export const ReplayMap = memo(function ReplayMap({ viewport, ...props }: Props) {
  const { t } = useTranslation('replay');
  const { plan, frame } = props;
  const view = useMapView(plan.track, viewport, FIT_PADDING);
  const popups = <Popups view={view} insets={POPUP_INSETS} {...props} />;

  if (!plan.hasLine) {
    return (
      <View style={styles.noLine}>
        <AppText variant="small" centred>
          {t('noLine')}
        </AppText>
        {popups}
      </View>
    );
  }
  return (
    <MapFrame view={view}>
      {(hasTiles) => (
        <>
          <Course view={view} plan={plan} frame={frame} hasTiles={hasTiles} />
          {popups}
          <RunnerDot view={view} frame={frame} />
          <MapButtons view={view} inRow />
        </>
      )}
    </MapFrame>
  );
});
