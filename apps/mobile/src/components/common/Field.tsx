import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { fonts, fontSize, palette, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProblemText } from './Notice';

export interface Labelling {
  label: string;
  icon: IconName;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

interface FrameProps extends Labelling {
  /** The label sits on the border once the field has focus or a value. */
  floats: boolean;
  focused?: boolean;
  children: ReactNode;
}

/** The outline, icon, label and error around any kind of input. The input names itself to screen readers. */
export function FieldFrame({ label, icon, error, hint, floats, focused, children }: FrameProps) {
  const ink = error ? palette.red : palette.navy;
  return (
    <View style={styles.field}>
      <View style={[styles.outline, (focused || error !== undefined) && { borderColor: ink }]}>
        <Icon name={icon} color={focused || error ? ink : palette.grey500} />
        {children}
        <View aria-hidden style={floats ? styles.floating : styles.resting}>
          {floats ? (
            <AppText variant="caption" color={ink} maxFontSizeMultiplier={1.3} style={styles.floatingText}>
              {label}
            </AppText>
          ) : (
            <AppText color={palette.grey500} numberOfLines={1}>
              {label}
            </AppText>
          )}
        </View>
      </View>
      {error ? <ProblemText>{error}</ProblemText> : hint ? <AppText variant="small">{hint}</AppText> : null}
    </View>
  );
}

type FieldProps = Labelling & Omit<TextInputProps, 'style'> & { value: string; ref?: Ref<TextInput> };

export function Field({ label, icon, error, hint, placeholder, onFocus, onBlur, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      icon={icon}
      error={error}
      hint={hint}
      focused={focused}
      floats={focused || input.value !== ''}
    >
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholder={focused ? placeholder : undefined}
        placeholderTextColor={palette.grey500}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={fieldInputStyle}
        {...input}
      />
    </FieldFrame>
  );
}

export const fieldInputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 53,
  padding: 0,
  fontFamily: fonts.regular,
  fontSize: fontSize.md,
  color: palette.grey900,
  // The frame shows focus, so a browser's own ring is not needed.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

const LABEL_INSET = space.lg + 20 + space.md;

const styles = StyleSheet.create({
  field: { gap: space.xs, paddingTop: space.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderColor: palette.grey300,
    borderRadius: radius.card,
  },
  resting: { position: 'absolute', left: LABEL_INSET, right: space.lg, pointerEvents: 'none' },
  floating: { position: 'absolute', left: LABEL_INSET - space.xs, top: -10, pointerEvents: 'none' },
  floatingText: { paddingHorizontal: space.xs, fontFamily: fonts.semibold, backgroundColor: palette.white },
});
