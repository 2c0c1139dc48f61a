import { StyleSheet } from 'react-native';
import { fonts, palette, radius, shadow, space } from '../../../styles/theme';

export const TILE_GAP = 4;
const ON_PICTURE = 'rgba(8, 29, 44, 0.75)';

export const styles = StyleSheet.create({
  popup: { position: 'absolute' },
  waiting: { pointerEvents: 'none' },
  pointer: { position: 'absolute', height: 2, marginTop: -1, backgroundColor: palette.navy, pointerEvents: 'none' },
  anchor: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    marginTop: -6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.navy,
    backgroundColor: palette.white,
    pointerEvents: 'none',
  },
  card: { flex: 1, borderRadius: radius.popup, backgroundColor: palette.white, boxShadow: shadow.raised },
  tile: { position: 'absolute', overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.grey100 },
  caption: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  captionName: { flex: 1, fontFamily: fonts.semibold, color: palette.navy },
  captionPlace: { fontFamily: fonts.regular, color: palette.grey600 },
  cheer: { flex: 1, justifyContent: 'center', paddingHorizontal: 10, backgroundColor: palette.limeTint },
  cheerText: { fontFamily: fonts.semibold, color: palette.navy },
  alone: { textAlign: 'center' },
  cheerName: { fontFamily: fonts.regular, color: palette.grey700 },
  clip: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent', pointerEvents: 'none' },
  clipBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: ON_PICTURE,
  },
  pictureName: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopRightRadius: radius.button,
    backgroundColor: ON_PICTURE,
    fontFamily: fonts.semibold,
    color: palette.white,
  },
});
