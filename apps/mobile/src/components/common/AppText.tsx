import { StyleSheet, Text, type TextProps } from 'react-native';
import { fonts, fontSize, palette } from '../../styles/theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** A colour from the palette, in place of the variant's own. */
  color?: string;
  centred?: boolean;
}

/** Large figures and titles grow less with the system's text size, or they would not fit a phone. */
const MAX_SCALE: Partial<Record<keyof typeof variants, number>> = { hero: 1.15, title: 1.4, heading: 1.6 };

export function AppText({ variant = 'body', color, centred, style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      style={[variants[variant], color !== undefined && { color }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontFamily: fonts.bold, fontSize: fontSize.hero, lineHeight: 56, color: palette.navy },
  title: { fontFamily: fonts.bold, fontSize: fontSize.xxl, lineHeight: 32, color: palette.navy },
  heading: { fontFamily: fonts.bold, fontSize: fontSize.lg, lineHeight: 26, color: palette.navy },
  strong: { fontFamily: fonts.semibold, fontSize: fontSize.md, lineHeight: 24, color: palette.navy },
  body: { fontFamily: fonts.regular, fontSize: fontSize.md, lineHeight: 24, color: palette.grey700 },
  small: { fontFamily: fonts.regular, fontSize: fontSize.sm, lineHeight: 21, color: palette.grey600 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: fontSize.sm, lineHeight: 21, color: palette.navy },
  caption: { fontFamily: fonts.regular, fontSize: fontSize.xs, lineHeight: 18, color: palette.grey600 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: fontSize.xs, lineHeight: 18, color: palette.navy },
  label: {
    fontFamily: fonts.semibold,
    fontSize: fontSize.xs,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: palette.grey500,
  },
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
