import { elevationSeries, formatMetres, profilePath, type RouteLine } from '@race-story/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout, space, TOUCH_TARGET } from '../../styles/theme';
import { AppText, Icon } from '../common';
import type { PlacedMoment } from './LineMarks';
import { PROFILE_SAMPLES, ProfileChart } from './ProfileChart';
import { useSize } from './useSize';

interface Props {
  line: Pick<RouteLine, 'distM' | 'eleM'>;
  moments?: readonly PlacedMoment[];
  /** Of the chart, without its title and kilometres. */
  height?: number;
}

/** The elevation profile under a title that folds it away. Nothing is drawn for a route with no heights. */
export function HeightProfile({ line, moments, height = 96 }: Props) {
  const { t } = useTranslation('map');
  const [isOpen, setOpen] = useState(true);
  const [size, onLayout] = useSize();
  const width = size?.width;
  const series = useMemo(() => elevationSeries(line, PROFILE_SAMPLES), [line]);
  const shape = useMemo(() => series && width && profilePath(series, { width, height }), [series, width, height]);
  if (!series) return null;

  const range = { lowest: formatMetres(series.lowestM), highest: formatMetres(series.highestM) };
  return (
    <View testID="height-profile" onLayout={onLayout}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={({ pressed }) => [styles.title, pressed && layout.pressed]}
      >
        <AppText variant="label" style={layout.fill}>
          {t('profile.title')}
        </AppText>
        <AppText variant="caption">{t('profile.range', range)}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isOpen && (
        <View accessible role="img" aria-label={t('profile.label', range)} style={{ minHeight: height }}>
          {shape ? <ProfileChart series={series} shape={shape} moments={moments} /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
