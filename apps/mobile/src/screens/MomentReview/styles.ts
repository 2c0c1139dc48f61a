import { StyleSheet } from 'react-native';
import { palette, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  stage: { width: '100%', backgroundColor: palette.navy },
  tags: { backgroundColor: palette.navy },
  cheer: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
    backgroundColor: palette.navy,
  },
  cheerText: { maxWidth: '100%' },
  details: { padding: space.lg, gap: space.md },
});
