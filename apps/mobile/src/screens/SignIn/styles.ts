import { StyleSheet } from 'react-native';
import { fontSize, palette, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  step: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.lg },
  head: { alignItems: 'center', gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
  address: { maxWidth: '100%' },
  foot: { marginTop: 'auto' },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.grey300,
    borderRadius: radius.card,
  },
  nextBox: { borderColor: palette.navy, backgroundColor: palette.limeTint },
  wrongBox: { borderColor: palette.red },
  // iOS sends no touches to a view that is fully transparent.
  codeInput: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent', fontSize: fontSize.md },
});
