import { StyleSheet } from 'react-native';
import { fonts, palette } from '../../../styles/theme';
import { CARD_MARGIN, px } from './frame';

export const styles = StyleSheet.create({
  panel: { paddingHorizontal: px(CARD_MARGIN), backgroundColor: palette.navy },
  lime: { paddingTop: px(16), backgroundColor: palette.lime },
  // It tucks under its panel, so that no seam shows between them.
  skyline: { marginBottom: px(-2) },
  heading: { gap: px(6) },
  name: { textAlign: 'left' },
  capitals: { fontFamily: fonts.semibold, letterSpacing: px(2.5) },
  routeRow: { flex: 1, flexDirection: 'row', gap: px(48), paddingTop: px(40), paddingBottom: px(16) },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figures: { flexDirection: 'row', gap: px(24) },
  stackedFigures: { justifyContent: 'center', gap: px(36) },
  loneHeading: { flex: 1, justifyContent: 'center' },
  figure: { gap: px(4) },
  spread: { flexGrow: 1 },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: px(6),
    paddingVertical: px(6),
    paddingLeft: px(12),
    paddingRight: px(22),
    borderRadius: px(16),
    backgroundColor: palette.navy,
  },
  markCorner: { position: 'absolute', right: px(CARD_MARGIN) },
  photoPanel: { flex: 1, justifyContent: 'flex-end' },
  crop: { ...StyleSheet.absoluteFillObject, bottom: px(4), overflow: 'hidden' },
  result: { paddingTop: px(12), gap: px(12) },
  resultRow: { flexDirection: 'row', gap: px(32) },
});
