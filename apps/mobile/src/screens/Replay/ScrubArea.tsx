import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Scrub } from './hooks/usePlayback';

interface Props extends ViewProps {
  scrub: Scrub;
  /** A stable worklet: the replay's time under a finger that is `x` from the left edge. */
  timeAt: (x: number) => number;
}

/** A strip that sets the clock from the moment a finger lands on it, on the UI thread. */
export function ScrubArea({ scrub: { moveTo, release }, timeAt, ...props }: Props) {
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(({ x }) => moveTo(timeAt(x)))
        .onStart(({ x }) => moveTo(timeAt(x)))
        .onUpdate(({ x }) => moveTo(timeAt(x)))
        .onFinalize(release),
    [moveTo, release, timeAt],
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
