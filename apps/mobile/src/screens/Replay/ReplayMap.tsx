import {
  BACKDROP_CREDIT_HEIGHT,
  popupSpotsPath,
  toScreen,
  withPopupShelf,
  type ReplayFrame,
  type ReplayPlan,
  type Viewport,
} from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/common';
import { DrawnLayer } from '../../components/map/DrawnLayer';
import { LineMarks } from '../../components/map/LineMarks';
import { CasedLine, LineSheet } from '../../components/map/LineSheet';
import { MapButtons } from '../../components/map/MapButtons';
import { MapFrame } from '../../components/map/MapFrame';
import { ownLayer } from '../../components/map/ownLayer';
import { useMapView, type MapView } from '../../components/map/useMapView';
import { palette, space, TOUCH_TARGET } from '../../styles/theme';
import { Popups } from './popups/Popups';
import { styles } from './styles';
import { Trail } from './Trail';

const BUTTONS = TOUCH_TARGET + space.md;
const EDGES = { top: space.sm, right: space.sm, bottom: BACKDROP_CREDIT_HEIGHT + space.xs, left: space.sm };
/** The map's buttons lie along its top, or down its side where it is wide and needs all the height that there is. */
const UPRIGHT = {
  fit: { top: BUTTONS + space.md, right: 32, bottom: 50, left: 32 },
  popups: { ...EDGES, top: BUTTONS },
};
const WIDE = { fit: { top: space.xl, right: 96, bottom: 44, left: 96 }, popups: { ...EDGES, right: BUTTONS } };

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

const Course = memo(function Course({ view, plan, frame, hasTiles }: DrawingProps & { hasTiles: boolean }) {
  const { track } = plan;
  const spots = popupSpotsPath(plan, view.drawn, view.viewport);
  // Worklets copy what they capture, so they are given these two columns and not the whole track.
  const projected = useMemo(() => ({ x: track.x, y: track.y }), [track]);
  return (
    <DrawnLayer view={view}>
      <Trail view={view} hasTiles={hasTiles} projected={projected} frame={frame} />
      <View style={[StyleSheet.absoluteFill, ownLayer]}>
        {spots !== '' && (
          <LineSheet view={view} hasTiles>
            <CasedLine path={spots} color={palette.lime} strokeWidth={6} />
          </LineSheet>
        )}
        <LineMarks view={view} line={track} projected={projected} />
      </View>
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
      <View style={styles.dot}>
        <View style={styles.dotCore} />
      </View>
    </Animated.View>
  );
});

/** The map with the dot and the popups. With no visible line there is no map, and the popups play on their own. */
export const ReplayMap = memo(function ReplayMap({ viewport, ...props }: Props) {
  const { t } = useTranslation('replay');
  const { plan, frame } = props;
  const room = viewport.width > viewport.height * 2 ? WIDE : UPRIGHT;
  const padding = useMemo(() => withPopupShelf(plan, viewport, room.fit), [plan, viewport, room]);
  const view = useMapView(plan.track, viewport, padding);
  const popups = <Popups view={view} insets={room.popups} {...props} />;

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
          <MapButtons view={view} inRow={room === UPRIGHT} />
        </>
      )}
    </MapFrame>
  );
});
