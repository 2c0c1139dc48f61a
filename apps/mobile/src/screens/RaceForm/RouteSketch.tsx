import { elevationSeries, profilePath, type RouteLine } from '@race-story/core';
import { memo } from 'react';
import { View } from 'react-native';
import { RouteShape } from '../../components/map';
import { PROFILE_SAMPLES, ProfileChart } from '../../components/map/ProfileChart';
import { useSize } from '../../components/map/useSize';
import { layout } from '../../styles/theme';
import { styles } from './styles';

const SHAPE_SIZE = 112;
const PROFILE_HEIGHT = 96;

/** The route's shape beside its elevation, so that the owner knows at a glance that this is the right run. */
export const RouteSketch = memo(function RouteSketch({ line }: { line: RouteLine }) {
  const [room, onLayout] = useSize();
  const series = elevationSeries(line, PROFILE_SAMPLES);
  return (
    <View style={layout.row}>
      <View style={styles.shape}>
        <RouteShape line={line} width={SHAPE_SIZE} height={SHAPE_SIZE} strokeWidth={2} />
      </View>
      {series && (
        <View onLayout={onLayout} style={styles.profile}>
          {room && <ProfileChart series={series} shape={profilePath(series, { ...room, height: PROFILE_HEIGHT })} />}
        </View>
      )}
    </View>
  );
});
