import {
  formatDuration,
  formatKm,
  formatMetres,
  formatPace,
  replayFrameAt,
  type ReplayFrame,
  type ReplayPlan,
} from '@race-story/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { LiveText } from './LiveText';
import { styles } from './styles';

/** Figures that changed on every frame could not be read, and each change costs a layout. */
const TICK_MS = 100;

interface Props {
  plan: ReplayPlan;
  frame: DerivedValue<ReplayFrame>;
}

/** The race clock, distance, pace and elevation, counting along with the dot. */
export const Figures = memo(function Figures({ plan, frame }: Props) {
  const { t } = useTranslation('replay');
  const tickMs = useDerivedValue(() => Math.floor(frame.value.ms / TICK_MS) * TICK_MS);
  const ticked = useDerivedValue(() => replayFrameAt(plan, tickMs.value));
  const texts = {
    clock: useDerivedValue(() => formatDuration(ticked.value.clockSec)),
    distance: useDerivedValue(() => formatKm(ticked.value.distM)),
    pace: useDerivedValue(() => formatPace(ticked.value.paceSecPerKm)),
    elevation: useDerivedValue(() => formatMetres(ticked.value.eleM ?? 0)),
  };
  const names = ['clock', 'distance', 'pace', ...(plan.track.eleM ? (['elevation'] as const) : [])] as const;
  return (
    <View style={styles.figures}>
      {names.map((name, index) => (
        <View key={name} accessible style={[styles.figure, index > 0 && styles.parted]}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.figureLabel}>
            {t(`figures.${name}`)}
          </Text>
          <LiveText
            testID={`replay-${name}`}
            text={texts[name]}
            style={[styles.figureValue, index === 0 && styles.clock]}
          />
        </View>
      ))}
    </View>
  );
});
