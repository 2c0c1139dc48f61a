import { StyleSheet } from 'react-native';
import { palette, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  stage: { width: '100%', backgroundColor: palette.navyDeep },
  tags: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  cheer: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
    paddingTop: space.xxxl + space.md,
    backgroundColor: palette.navy,
  },
  cheerText: { maxWidth: '100%' },
  details: { padding: space.lg, gap: space.md },
});
