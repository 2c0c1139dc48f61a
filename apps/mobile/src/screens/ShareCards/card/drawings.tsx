import { elevationSeries, profilePath, type RouteLine } from '@race-story/core';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RouteShape } from '../../../components/map';
import { ROUND_LINE } from '../../../components/map/LineSheet';
import { useSize } from '../../../components/map/useSize';
import { palette } from '../../../styles/theme';
import { CARD_WIDTH, px } from './frame';
import { styles } from './styles';

const SKYLINE_SAMPLES = 140;

interface SkylineProps {
  line: RouteLine;
  height: number;
  fill: string;
}

/** The race's elevation profile as the top edge of the panel below it. With no heights, the edge is a plain slant. */
export function Skyline({ line, height, fill }: SkylineProps) {
  const series = elevationSeries(line, SKYLINE_SAMPLES);
  const edge = series
    ? profilePath(series, { width: CARD_WIDTH, height }).line
    : `M0 ${height * 0.8}L${CARD_WIDTH} ${height * 0.3}`;
  return (
    <View style={styles.skyline}>
      <Svg width={px(CARD_WIDTH)} height={px(height)} viewBox={`0 0 ${CARD_WIDTH} ${height}`}>
        <Path d={`${edge}V${height}H0Z`} fill={fill} />
        <Path d={edge} stroke={palette.lime} strokeWidth={6} {...ROUND_LINE} />
      </Svg>
    </View>
  );
}

interface RouteProps {
  line: RouteLine;
  strokeWidth: number;
  style: StyleProp<ViewStyle>;
}

/** The route, as large as the room that the words leave. */
export function FittedRoute({ line, strokeWidth, style }: RouteProps) {
  const [room, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={style}>
      {room && (
        <View style={StyleSheet.absoluteFill}>
          <RouteShape line={line} {...room} color={palette.lime} strokeWidth={px(strokeWidth)} />
        </View>
      )}
    </View>
  );
}
