import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, palette, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  tone?: 'info' | 'error';
  icon?: IconName;
  title?: string;
  message?: string | null;
  /** A button, under the text. */
  children?: ReactNode;
}

/** A tinted note inside a screen. */
export function Notice({ tone = 'info', icon, title, message, children }: Props) {
  const isError = tone === 'error';
  const ink = isError ? palette.redDeep : palette.navy;
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, isError && styles.error]}>
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')} color={ink} />
      <View style={[layout.fill, styles.text]}>
        {title ? (
          <AppText variant="smallStrong" color={ink}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color={ink}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

/** The red line under a wrong input. */
export function ProblemText({ children }: { children: string }) {
  return (
    <AppText role="alert" variant="small" color={palette.red}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.limeTint,
  },
  error: { backgroundColor: palette.redTint },
  text: { gap: space.xs },
});
