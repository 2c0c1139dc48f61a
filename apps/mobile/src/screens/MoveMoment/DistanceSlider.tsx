import { clamp, formatKm } from '@race-story/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/common';
import { distanceControl } from '../../components/map/distanceControl';
import { useSize } from '../../components/map/useSize';
import { layout } from '../../styles/theme';
import { KNOB, styles } from './styles';

interface Props {
  distM: number;
  totalM: number;
  /** Must be stable. */
  onChange: (distM: number) => void;
}

/** The race pulled straight, which tells apart the laps that lie on top of each other on the map. */
export function DistanceSlider({ distM, totalM, onChange }: Props) {
  const { t } = useTranslation('moveMoment');
  const [size, onLayout] = useSize();
  const railWidth = Math.max((size?.width ?? 0) - KNOB, 1);

  const drag = useMemo(() => {
    const follow = ({ x }: { x: number }) => onChange(clamp((x - KNOB / 2) / railWidth, 0, 1) * totalM);
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onStart(follow).onUpdate(follow),
      Gesture.Tap().runOnJS(true).onStart(follow),
    );
  }, [onChange, railWidth, totalM]);

  return (
    <View>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {t('distance')}
        </AppText>
        <AppText variant="heading">{formatKm(distM, 2)}</AppText>
      </View>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={onLayout}
          style={styles.slider}
          {...distanceControl(t('distance'), distM, totalM, onChange)}
        >
          <View style={styles.rail}>
            <View style={[styles.covered, { width: `${(100 * distM) / totalM}%` }]}>
              <View style={styles.knob} />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
