import { StyleSheet, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { fonts, palette, radius, shadow, space, TOUCH_TARGET } from '../../styles/theme';

export const THUMB = 18;
export const PROFILE_HEIGHT = 56;

export function clearOf({ top, right, bottom, left }: EdgeInsets): ViewStyle {
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

/** A round mark whose centre is at its parent's top left, until it is moved. */
function disc(size: number): ViewStyle {
  return {
    position: 'absolute',
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    pointerEvents: 'none',
  };
}

const centred: ViewStyle = { alignItems: 'center', justifyContent: 'center' };

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
  wideHead: { flexDirection: 'row', alignItems: 'center' },
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  figures: { flexDirection: 'row', paddingVertical: space.sm },
  figure: { flex: 1 },
  parted: { borderLeftWidth: 1, borderLeftColor: palette.navySoft },
  figureLabel: {
    fontFamily: fonts.semibold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.6,
    textAlign: 'center',
    textTransform: 'uppercase',
    color: palette.grey300,
  },
  figureValue: {
    height: 28,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 18,
    textAlign: 'center',
    color: palette.white,
  },
  clock: { color: palette.lime },

  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.mapGround },
  noLine: { flex: 1, justifyContent: 'flex-end', padding: space.md },
  dotHalo: { ...disc(36), ...centred, backgroundColor: 'rgba(213, 218, 40, 0.45)' },
  dot: {
    ...centred,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.navy,
  },
  dotCore: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.lime },

  profile: { height: PROFILE_HEIGHT + 18, marginTop: space.sm, marginHorizontal: space.xl },
  profileWindow: {
    ...StyleSheet.absoluteFillObject,
    height: PROFILE_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  profileAhead: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.navy, opacity: 0.6 },
  profileDot: { ...disc(14), borderWidth: 2, borderColor: palette.white, backgroundColor: palette.lime },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  playButton: { backgroundColor: palette.lime },
  scrubber: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  marks: { position: 'absolute', top: 6, pointerEvents: 'none' },
  rail: {
    height: 4,
    marginHorizontal: THUMB / 2,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: palette.navySoft,
    pointerEvents: 'none',
  },
  played: { position: 'absolute', height: 4, backgroundColor: palette.lime },
  thumb: { ...disc(THUMB), left: 0, top: (TOUCH_TARGET - THUMB) / 2, backgroundColor: palette.white },

  endScrim: {
    ...StyleSheet.absoluteFillObject,
    ...centred,
    padding: space.lg,
    backgroundColor: `${palette.mapGround}8c`,
  },
  endCard: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.popup,
    backgroundColor: palette.navy,
    boxShadow: shadow.raised,
  },
  wideEndCard: { maxWidth: 640 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  endTitles: { flexShrink: 1, alignItems: 'center' },
  thanks: { alignItems: 'center', gap: space.sm, borderColor: palette.navySoft },
  thanksBelow: { marginTop: space.md, paddingTop: space.md, borderTopWidth: 1 },
  thanksBeside: { width: '60%', marginLeft: space.xl, paddingLeft: space.xl, borderLeftWidth: 1 },
  names: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  name: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: radius.card, backgroundColor: palette.navySoft },

  viewer: { flex: 1, backgroundColor: palette.navyDeep },
  viewerBar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  viewerCaption: { padding: space.lg },
  largeCheer: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },

  tracks: { gap: space.sm },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1.5,
    borderColor: palette.grey200,
    borderRadius: radius.card,
  },
  chosenTrack: { borderColor: palette.navy, backgroundColor: palette.limeTint },
  trackChoice: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
});
