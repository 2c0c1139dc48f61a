import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  inset: { padding: space.lg, gap: space.md },
  nextStep: { padding: space.lg, gap: space.sm, borderRadius: radius.card, backgroundColor: palette.limeTint },
  routeSpace: { minHeight: 280 },
  address: { padding: space.md, borderRadius: radius.button, backgroundColor: palette.grey100 },
  qr: { alignSelf: 'center', paddingBottom: space.md },
  download: { gap: space.sm },
});
