import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  head: { padding: space.lg, gap: space.xs, backgroundColor: palette.navy },
  benefits: { padding: space.lg, gap: space.md },
  choice: { padding: space.md, borderWidth: 1.5, borderColor: palette.grey300, borderRadius: radius.card },
});
