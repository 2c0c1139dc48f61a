import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { layout, palette, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const LOOKS = {
  primary: { fill: palette.navy, edge: palette.navy, ink: palette.white },
  accent: { fill: palette.lime, edge: palette.lime, ink: palette.navy },
  outline: { fill: palette.white, edge: palette.navy, ink: palette.navy },
  danger: { fill: palette.red, edge: palette.red, ink: palette.white },
  quiet: { fill: 'transparent', edge: 'transparent', ink: palette.navy },
  quietDanger: { fill: 'transparent', edge: 'transparent', ink: palette.red },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** The action changes something on the server, so it is disabled while offline. */
  needsServer?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, spokenLabel, compact, busy, ...props }: Props) {
  const isOffline = useOffline();
  const unavailable = props.disabled || (props.needsServer && isOffline);
  const { fill, edge, ink } = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={Boolean(unavailable || busy)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: edge },
        pressed && layout.pressed,
        unavailable && layout.disabled,
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <AppText variant={compact ? 'smallStrong' : 'strong'} color={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
