import { StyleSheet } from 'react-native';
import { palette, radius, shadow, space, TOUCH_TARGET } from '../../styles/theme';

export const THUMBNAIL_SIZE = 72;

export const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  filters: { flexDirection: 'row', padding: 3, borderRadius: radius.card, backgroundColor: palette.grey100 },
  filter: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.card - 3,
  },
  chosenFilter: { backgroundColor: palette.white, boxShadow: shadow.card },
  list: { paddingVertical: space.sm },
  slot: { paddingHorizontal: space.lg, paddingVertical: space.xs + 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: shadow.card,
  },
  rowBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm + 2 },
  tick: { marginRight: space.sm + 2, backgroundColor: palette.lime },
  flaw: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.grey200,
  },
  progress: { height: 4, marginTop: space.xs, overflow: 'hidden', borderRadius: 2, backgroundColor: palette.grey200 },
  progressDone: { height: '100%', backgroundColor: palette.navy },
  retry: { alignSelf: 'flex-start', marginTop: space.xs },
});
