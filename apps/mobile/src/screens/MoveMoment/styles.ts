import { StyleSheet } from 'react-native';
import { palette, radius, shadow, TOUCH_TARGET } from '../../styles/theme';

export const KNOB = 28;

export const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: KNOB / 2 },
  rail: { height: 6, borderRadius: radius.pill, backgroundColor: palette.grey200, pointerEvents: 'none' },
  covered: { height: '100%', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: palette.navy },
  knob: {
    position: 'absolute',
    right: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.navy,
    backgroundColor: palette.lime,
    boxShadow: shadow.card,
  },
});
