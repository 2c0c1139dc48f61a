import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  group: { gap: space.sm },
  dropBox: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.navy,
    borderRadius: radius.card,
    backgroundColor: palette.grey50,
  },
  wrongBox: { borderColor: palette.red },
  shape: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: palette.mapGround,
  },
  profile: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', overflow: 'hidden' },
});
