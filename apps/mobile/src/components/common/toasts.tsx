import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { failureMessage } from '../../services/api/failure';
import { palette, shadow, space, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const LOOKS = {
  success: { icon: 'checkmark-circle', fill: palette.navy, iconInk: palette.lime, visibleMs: 2_500 },
  alert: { icon: 'notifications', fill: palette.navy, iconInk: palette.lime, visibleMs: 8_000 },
  error: { icon: 'alert-circle', fill: palette.redDeep, iconInk: palette.white, visibleMs: 6_000 },
} as const;
type ToastKind = keyof typeof LOOKS;

interface ToastOptions {
  kind?: ToastKind;
  detail?: string;
  onPress?: () => void;
}

export function showToast(message: string, { kind = 'success', detail, onPress }: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility([message, detail].filter(Boolean).join('. '));
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: LOOKS[kind].visibleMs,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

/** Fits a mutation's `onError`. */
export function showFailure(error: unknown): void {
  showToast(failureMessage(error), { kind: 'error' });
}

function Pill({ kind, text1, text2, isVisible, onPress }: ToastConfigParams<unknown> & { kind: ToastKind }) {
  if (!isVisible) return null;
  const { icon, fill, iconInk } = LOOKS[kind];
  return (
    <Pressable role="alert" onPress={onPress} style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={22} color={iconInk} />
      <View style={styles.words}>
        <AppText variant="smallStrong" color={palette.white}>
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="small" color={palette.white}>
            {text2}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const pills: ToastConfig = {
  success: (params) => <Pill {...params} kind="success" />,
  alert: (params) => <Pill {...params} kind="alert" />,
  error: (params) => <Pill {...params} kind="error" />,
};

export function ToastHost() {
  return <Toast config={pills} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  pill: {
    // Leaves Back and Profile within reach.
    maxWidth: '72%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: 24,
    boxShadow: shadow.raised,
  },
  words: { flexShrink: 1 },
});
