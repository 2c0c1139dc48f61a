import { StyleSheet } from 'react-native';
import { palette, radius, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  easel: { flexGrow: 1, minHeight: 240, margin: -space.lg, marginBottom: 0, backgroundColor: palette.grey100 },
  room: { ...StyleSheet.absoluteFillObject, margin: space.lg, alignItems: 'center', justifyContent: 'center' },
  preview: { overflow: 'hidden', borderRadius: radius.card, boxShadow: shadow.raised },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
  card: { overflow: 'hidden', backgroundColor: palette.navy },
  choices: { gap: space.sm },
  photos: { gap: space.xs },
  photo: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.card },
  chosenPhoto: { borderColor: palette.navy },
});
