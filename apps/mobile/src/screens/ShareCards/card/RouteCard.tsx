import { View } from 'react-native';
import { layout, palette } from '../../../styles/theme';
import { FittedRoute, Skyline } from './drawings';
import { CARD_MARGIN, CARD_SIZES, CARD_WIDTH, type CardProps, px } from './frame';
import { styles } from './styles';
import { CardFigures, CardMark, FinishLabel, FinishTime, RaceHeading } from './words';

const FULL_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
const SCALES = {
  square: { name: { largest: 68, maxHeight: 150 }, time: { largest: 150, maxWidth: 640 }, skyline: 100, stroke: 11 },
  story: {
    name: { largest: 88, maxHeight: 250 },
    time: { largest: 210, maxWidth: FULL_WIDTH },
    skyline: 140,
    stroke: 14,
  },
};
/** With no line to draw, the name takes its room. */
const LONE_NAME = { largest: 140, maxHeight: 400 };

/** The route on navy, over the result on lime. */
export function RouteCard({ race, line, size }: CardProps) {
  const { top, bottom } = CARD_SIZES[size];
  const { name, time, skyline, stroke } = SCALES[size];
  const hasLine = line.distM.length > 0;
  const finish = <FinishTime seconds={race.finishSeconds ?? 0} color={palette.navy} {...time} />;
  return (
    <>
      <View style={[layout.fill, styles.panel, { paddingTop: px(top) }]}>
        <View style={!hasLine && styles.loneHeading}>
          <RaceHeading race={race} {...(hasLine ? name : LONE_NAME)} />
        </View>
        <View style={hasLine && styles.routeRow}>
          {size === 'square' && <CardFigures race={race} on="navy" stacked={hasLine} />}
          {hasLine && <FittedRoute line={line} strokeWidth={stroke} style={layout.fill} />}
        </View>
      </View>
      <Skyline line={line} height={skyline} fill={palette.lime} />
      <View style={[styles.panel, styles.lime, { paddingBottom: px(bottom) }]}>
        <View style={styles.spreadRow}>
          <View>
            <FinishLabel color={palette.navy} />
            {size === 'square' && finish}
          </View>
          <CardMark race={race} />
        </View>
        {size === 'story' && (
          <>
            {finish}
            <CardFigures race={race} on="lime" />
          </>
        )}
      </View>
    </>
  );
}
