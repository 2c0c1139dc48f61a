import { profilePins, profileTicks, type ElevationSeries, type ProfileShape } from '@race-story/core';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { fonts, palette } from '../../styles/theme';
import type { PlacedMoment } from './LineMarks';
import { ROUND_LINE } from './LineSheet';

export const PROFILE_SAMPLES = 160;
const PIN_GAP = 12;
const LABEL_WIDTH = 56;
const INKS = {
  white: { area: palette.routeAhead, line: palette.routeBlue, text: palette.grey600 },
  navy: { area: palette.routeBlue, line: palette.routeAhead, text: palette.grey300 },
};

interface Props {
  series: ElevationSeries;
  shape: ProfileShape;
  moments?: readonly PlacedMoment[];
  ground?: keyof typeof INKS;
}

/** The filled skyline, with kilometres along its foot and a dot wherever there are moments. */
export const ProfileChart = memo(function ProfileChart({
  series,
  shape: { area, line, scale },
  moments = [],
  ground = 'white',
}: Props) {
  const ink = INKS[ground];
  const ticks = profileTicks(scale);
  return (
    <View aria-hidden>
      <Svg width={scale.width} height={scale.height}>
        <Path d={area} fill={ink.area} />
        {ticks.map(({ km, x }) => (
          <Line key={km} x1={x} x2={x} y1={0} y2={scale.height} stroke={palette.navy} strokeOpacity={0.1} />
        ))}
        <Path d={line} stroke={ink.line} strokeWidth={2} {...ROUND_LINE} />
        {profilePins(series, scale, moments, PIN_GAP).map(({ distM, x, y }) => (
          <Circle
            key={distM}
            cx={Math.min(Math.max(x, 5), scale.width - 5)}
            cy={y}
            r={4}
            fill={palette.lime}
            stroke={palette.navy}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <View style={styles.axis}>
        {ticks.map(({ km, x }) => (
          <Text key={km} allowFontScaling={false} style={[styles.tick, { left: x - LABEL_WIDTH / 2, color: ink.text }]}>
            {km} km
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { height: 18 },
  tick: {
    position: 'absolute',
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 18,
  },
});
