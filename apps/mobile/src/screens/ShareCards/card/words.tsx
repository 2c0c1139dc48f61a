import { formatDuration, formatRaceDate, PRODUCT_NAME, raceTypeLabel } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps, View } from 'react-native';
import { ProductMark } from '../../../components/common';
import { describeFigures } from '../../../components/race/RaceFigures';
import { fonts, palette } from '../../../styles/theme';
import { px } from './frame';
import { styles } from './styles';

interface WordsProps extends TextProps {
  size: number;
  color: string;
  leading?: number;
}

function Words({ size, color, leading = 1.2, style, ...props }: WordsProps) {
  const type = { fontFamily: fonts.bold, fontSize: px(size), lineHeight: px(Math.round(size * leading)), color };
  return <Text allowFontScaling={false} style={[type, style]} {...props} />;
}

function SmallCapitals({ children, ...props }: WordsProps & { children: string }) {
  return (
    <Words style={styles.capitals} {...props}>
      {children.toUpperCase()}
    </Words>
  );
}

const SMALLEST_NAME = 20;

/** The date over the race's name, which is set as large as fits in `maxHeight`. */
export function RaceHeading({ race, largest, maxHeight }: { race: Race; largest: number; maxHeight: number }) {
  const [size, setSize] = useState(largest);
  const when = [race.type !== 'other' && raceTypeLabel(race.type), formatRaceDate(race.date)].filter(Boolean);
  return (
    <View style={styles.heading}>
      <SmallCapitals size={28} color={palette.lime}>
        {when.join(' · ')}
      </SmallCapitals>
      <Words
        size={size}
        color={palette.white}
        // Any tighter, and iOS cuts the accent off a capital.
        leading={1.3}
        style={styles.name}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height <= px(maxHeight)) return;
          const shrink = Math.min(Math.sqrt(px(maxHeight) / layout.height), 0.94);
          setSize(Math.max(Math.floor(size * shrink), SMALLEST_NAME));
        }}
      >
        {race.name}
      </Words>
    </View>
  );
}

/** The widest digit of Poppins Bold, and its colon, as shares of the font's size. */
const DIGIT_WIDTH = 0.68;
const COLON_WIDTH = 0.3;

interface TimeProps {
  seconds: number;
  largest: number;
  maxWidth: number;
  color: string;
}

export function FinishTime({ seconds, largest, maxWidth, color }: TimeProps) {
  const time = formatDuration(seconds);
  const width = [...time].reduce((sum, sign) => sum + (sign === ':' ? COLON_WIDTH : DIGIT_WIDTH), 0);
  return (
    <Words size={Math.min(largest, Math.floor(maxWidth / width))} color={color}>
      {time}
    </Words>
  );
}

export function FinishLabel({ color }: { color: string }) {
  const { t } = useTranslation('shareCards');
  return (
    <SmallCapitals size={26} color={color}>
      {t('finishTime')}
    </SmallCapitals>
  );
}

const INKS = {
  navy: { label: palette.routeAhead, value: palette.white },
  lime: { label: palette.navy, value: palette.navy },
};

export function CardFigures({ race, on, stacked }: { race: Race; on: keyof typeof INKS; stacked?: boolean }) {
  const known = (['distanceM', 'avgPaceSecPerKm', 'elevationGainM'] as const).filter((name) => race[name]);
  return (
    <View style={stacked ? styles.stackedFigures : styles.figures}>
      {describeFigures(race, known).map(({ label, value }) => (
        <View key={label} style={[styles.figure, !stacked && styles.spread]}>
          <SmallCapitals size={26} color={INKS[on].label}>
            {label}
          </SmallCapitals>
          <Words size={54} color={INKS[on].value}>
            {value}
          </Words>
        </View>
      ))}
    </View>
  );
}

/** The app's mark, which only a free race carries. */
export function CardMark({ race }: { race: Race }) {
  if (race.isPro) return null;
  return (
    <View testID="card-mark" style={styles.mark}>
      <ProductMark size={px(52)} />
      <Words size={28} color={palette.white}>
        {PRODUCT_NAME}
      </Words>
    </View>
  );
}
