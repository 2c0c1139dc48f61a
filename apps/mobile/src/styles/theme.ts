import { fontSize, palette, radius, space } from '@race-story/core';
import { StyleSheet } from 'react-native';

export { fontSize, palette, radius, space };

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = { regular: 'Poppins-Regular', semibold: 'Poppins-SemiBold', bold: 'Poppins-Bold' } as const;

export const TOUCH_TARGET = 44;
export const BAR_HEIGHT = 60;
export const CONTENT_MAX_WIDTH = 640;

export const shadow = {
  card: '0 2px 10px rgba(15, 42, 63, 0.12)',
  raised: '0 6px 24px rgba(15, 42, 63, 0.22)',
} as const;

export const SCRIM = 'rgba(8, 29, 44, 0.55)';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.md },
  /** Keeps lines readable on a tablet or in a wide browser window. */
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  /** Buttons side by side, each with `sharedButton`. They stack where their labels don't fit. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  sharedButton: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  /** Keeps a name in a right-to-left script beside its picture. */
  leftToRight: { textAlign: 'left' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
