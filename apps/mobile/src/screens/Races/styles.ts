import { StyleSheet } from 'react-native';
import { palette, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, gap: space.lg },
  summary: { padding: space.lg, paddingTop: space.md, gap: space.md },
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: palette.navy,
  },
});
