import {
  kilometreMarks,
  lineEnds,
  momentPins,
  toScreen,
  type MapPoint,
  type ProjectedLine,
  type RouteLine,
} from '@race-story/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, palette, radius } from '../../styles/theme';
import { Icon } from '../common';
import type { MapView } from './useMapView';

export interface PlacedMoment {
  placedDistM: number;
}

const SLOT = 48;
/** Ends nearer than this, as on a loop, are drawn a little apart so that both can be seen. */
const ENDS_APART = 16;

function Mark({ at, style, children }: { at: MapPoint; style: StyleProp<ViewStyle>; children?: ReactNode }) {
  return (
    <View style={[styles.slot, { left: at.x - SLOT / 2, top: at.y - SLOT / 2 }]}>
      <View style={[styles.disc, style]}>{children}</View>
    </View>
  );
}

function Figure({ children }: { children: number }) {
  return (
    <Text allowFontScaling={false} style={styles.figure}>
      {children}
    </Text>
  );
}

function Ends({ start, finish }: { start: MapPoint; finish: MapPoint }) {
  const nudge = Math.hypot(finish.x - start.x, finish.y - start.y) < ENDS_APART ? ENDS_APART / 2 : 0;
  const side = start.x <= finish.x ? 1 : -1;
  return (
    <>
      <Mark at={{ x: start.x - nudge * side, y: start.y }} style={styles.start} />
      <Mark at={{ x: finish.x + nudge * side, y: finish.y }} style={styles.finish}>
        <Icon name="flag" size={11} color={palette.white} />
      </Mark>
    </>
  );
}

interface Props {
  view: MapView;
  line: Pick<RouteLine, 'distM'>;
  projected: ProjectedLine;
  moments?: readonly PlacedMoment[];
}

/** Kilometre marks, the start and the finish, and a pin wherever there are moments. */
export function LineMarks({ view: { drawn, viewport }, line, projected, moments = [] }: Props) {
  const ends = lineEnds(projected);
  if (!ends) return null;
  const onScreen = ({ x, y }: MapPoint) => toScreen(drawn, viewport, x, y);
  const pins = momentPins(line, projected, moments, drawn);
  const endPoints = [onScreen(ends.start), onScreen(ends.finish)];
  // Most moments fall at the finish, so a pin there stands above the flag.
  const clearOfEnds = (at: MapPoint) =>
    endPoints.some((end) => Math.hypot(end.x - at.x, end.y - at.y) < ENDS_APART) ? { x: at.x, y: at.y - 22 } : at;
  return (
    <>
      {kilometreMarks(line, projected, drawn, viewport, pins).map((mark) => (
        <Mark key={mark.km} at={onScreen(mark)} style={styles.kilometre}>
          <Figure>{mark.km}</Figure>
        </Mark>
      ))}
      <Ends start={onScreen(ends.start)} finish={onScreen(ends.finish)} />
      {pins.map((pin) => (
        <Mark key={pin.distM} at={clearOfEnds(onScreen(pin))} style={styles.pin}>
          {pin.moments.length > 1 ? <Figure>{pin.moments.length}</Figure> : <Icon name="heart" size={13} />}
        </Mark>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', width: SLOT, height: SLOT, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.white,
  },
  kilometre: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: palette.navy,
    backgroundColor: palette.white,
  },
  start: { width: 20, height: 20, borderWidth: 3, backgroundColor: palette.green },
  finish: { width: 24, height: 24, backgroundColor: palette.navy },
  pin: { minWidth: 26, height: 26, paddingHorizontal: 3, backgroundColor: palette.lime },
  figure: { fontFamily: fonts.semibold, fontSize: 10, lineHeight: 15, color: palette.navy },
});
