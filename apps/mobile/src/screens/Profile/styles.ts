import { StyleSheet } from 'react-native';
import { palette, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  purchase: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.grey200 },
  leaving: { marginTop: 'auto', gap: space.sm },
});
