import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, radius, SCRIM, space } from '../../styles/theme';
import { AppText } from './AppText';
import { IconBadge, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  danger?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The app's one dialog, which rises from the bottom. */
export function Sheet({ visible, title, message, icon, danger, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View entering={SlideInDown.duration(200)} style={[layout.column, styles.sheet]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            <View style={styles.head}>
              {icon && <IconBadge name={icon} size={64} danger={danger} />}
              <AppText role="heading" variant="heading" centred style={styles.title}>
                {title}
              </AppText>
              {message ? <AppText centred>{message}</AppText> : null}
            </View>
            {children}
          </ScrollView>
          <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.close} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.white,
    borderTopLeftRadius: radius.popup,
    borderTopRightRadius: radius.popup,
  },
  content: { padding: space.xl, gap: space.md },
  head: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  title: { paddingHorizontal: space.xxxl, maxWidth: '100%' },
  close: { position: 'absolute', top: space.sm, right: space.sm },
});
