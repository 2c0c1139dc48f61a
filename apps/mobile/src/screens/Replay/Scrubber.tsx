import {
  formatDuration,
  REPLAY_STEP_MS,
  scrubberFraction,
  scrubberMarks,
  scrubberTime,
  type ReplayFrame,
  type ReplayPlan,
} from '@race-story/core';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Svg, { Path } from 'react-native-svg';
import { ownLayer } from '../../components/map/ownLayer';
import { sliderProps } from '../../components/map/sliderProps';
import { useSize } from '../../components/map/useSize';
import { palette } from '../../styles/theme';
import type { PlaybackActions } from './hooks/usePlayback';
import { ScrubArea } from './ScrubArea';
import { styles, THUMB } from './styles';

interface Props {
  plan: ReplayPlan;
  frame: DerivedValue<ReplayFrame>;
  actions: PlaybackActions;
}

const Rail = memo(function Rail({ plan, frame, width }: Omit<Props, 'actions'> & { width: number }) {
  const { runMs, totalMs } = plan;
  const along = useDerivedValue(() => Math.round(scrubberFraction({ runMs, totalMs }, frame.value.ms) * width * 3) / 3);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: along.value }] }));
  const marks = useMemo(
    () => scrubberMarks(plan, width).map((fraction) => `M${fraction * width + THUMB / 2} 4h0.01`),
    [plan, width],
  );
  return (
    <>
      <Svg testID="replay-marks" width={width + THUMB} height={8} style={styles.marks}>
        <Path d={marks.join('')} stroke={palette.lime} strokeWidth={5} strokeLinecap="round" />
      </Svg>
      <View style={styles.rail}>
        <Animated.View style={[styles.played, { left: -width, width }, ownLayer, moved]} />
      </View>
      <Animated.View style={[styles.thumb, ownLayer, moved]} />
    </>
  );
});

/** The replay's whole length, marked where popups appear. */
export const Scrubber = memo(function Scrubber({ plan, frame, actions }: Props) {
  const { t } = useTranslation('replay');
  const { runMs, totalMs } = plan;
  const [size, onLayout] = useSize();
  const width = size ? size.width - THUMB : 1;
  const timeAt = useCallback(
    (x: number) => {
      'worklet';
      return scrubberTime({ runMs, totalMs }, (x - THUMB / 2) / width);
    },
    [runMs, totalMs, width],
  );

  // Only a screen reader needs this, and only to the nearest step.
  const [spokenMs, setSpokenMs] = useState(0);
  useAnimatedReaction(
    () => Math.min(Math.round(frame.value.ms / REPLAY_STEP_MS) * REPLAY_STEP_MS, totalMs),
    (now, before) => {
      if (now !== before) scheduleOnRN(setSpokenMs, now);
    },
  );

  return (
    <ScrubArea
      scrub={actions.scrub}
      timeAt={timeAt}
      onLayout={onLayout}
      style={styles.scrubber}
      {...sliderProps((steps) => actions.seekBy(steps * REPLAY_STEP_MS))}
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(totalMs / 1000)}
      aria-valuenow={Math.round(spokenMs / 1000)}
      aria-valuetext={t('spokenPosition', {
        now: formatDuration(spokenMs / 1000),
        total: formatDuration(totalMs / 1000),
      })}
    >
      {size && <Rail plan={plan} frame={frame} width={width} />}
    </ScrubArea>
  );
});
