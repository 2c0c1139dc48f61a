import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, shadow, space } from '../../styles/theme';
import { AppText } from './AppText';

/** A white card. `flush` drops the padding, for corner tags, a map or an action strip that reach its edges. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
}

const TAG_LOOKS = {
  lime: { fill: palette.lime, ink: palette.navy },
  navy: { fill: palette.navy, ink: palette.lime },
  green: { fill: palette.green, ink: palette.white },
  grey: { fill: palette.grey200, ink: palette.grey700 },
};

export interface CornerTag {
  label: string;
  tone: keyof typeof TAG_LOOKS;
}

/** Slanted tags for the top corners of a flush card. */
export function CornerTags({ left, right }: { left?: CornerTag; right?: CornerTag }) {
  return (
    <View style={styles.tags}>
      {left ? <SlantedTag {...left} side="left" /> : <View />}
      {right && <SlantedTag {...right} side="right" />}
    </View>
  );
}

function SlantedTag({ label, tone, side }: CornerTag & { side: 'left' | 'right' }) {
  const { fill, ink } = TAG_LOOKS[tone];
  const slant =
    side === 'left' ? [styles.slantLeft, { borderTopColor: fill }] : [styles.slantRight, { borderTopColor: fill }];
  return (
    <View style={side === 'left' ? styles.tagLeft : styles.tagRight}>
      <View style={[styles.tagBody, { backgroundColor: fill }]}>
        <AppText variant="label" color={ink} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
      <View style={slant} />
    </View>
  );
}

const TAG_HEIGHT = 28;
const SLANT = 14;

const styles = StyleSheet.create({
  card: { backgroundColor: palette.white, borderRadius: radius.card, boxShadow: shadow.card },
  flush: { overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  tags: { flexDirection: 'row', justifyContent: 'space-between' },
  tagLeft: { flexDirection: 'row' },
  tagRight: { flexDirection: 'row-reverse' },
  tagBody: { height: TAG_HEIGHT, justifyContent: 'center', paddingHorizontal: space.lg },
  // A box with no size and two borders draws a triangle on every platform; Android cannot skew a view.
  slantLeft: { marginLeft: -0.5, borderTopWidth: TAG_HEIGHT, borderRightWidth: SLANT, borderRightColor: 'transparent' },
  slantRight: { marginRight: -0.5, borderTopWidth: TAG_HEIGHT, borderLeftWidth: SLANT, borderLeftColor: 'transparent' },
});
