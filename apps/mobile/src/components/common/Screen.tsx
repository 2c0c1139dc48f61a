import { PRODUCT_NAME } from '@race-story/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BAR_HEIGHT, layout, palette, space } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { ProductMark } from './ProductMark';

interface Props {
  /** Shown in the lime band. With none there is no band. */
  title?: string;
  /** The first screen shows the mark in place of Back. */
  isHome?: boolean;
  /** Buttons at the right of the bar, in place of Profile. Null for none. */
  actions?: ReactNode;
  /** Stays at the foot of the screen, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Fills the rest of the screen. Wrap it in `ScrollBody` unless it is a list or a map. */
  children: ReactNode;
}

/** The frame of every screen: bar, title band, offline banner and safe areas. */
export function Screen({ title, isHome, actions, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Races'));
  return (
    <SafeAreaView style={styles.screen}>
      <View role="banner">
        <View style={[layout.column, styles.bar]}>
          {isHome ? (
            <View style={[layout.row, styles.mark]}>
              <ProductMark size={36} />
              <AppText variant="heading">{PRODUCT_NAME}</AppText>
            </View>
          ) : (
            <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />
          )}
          <View style={styles.actions}>{actions === undefined ? <ProfileButton /> : actions}</View>
        </View>
        {title !== undefined && (
          <View style={styles.band}>
            <AppText role="heading" variant="heading" centred numberOfLines={2}>
              {title}
            </AppText>
          </View>
        )}
        <OfflineBanner />
      </View>
      <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
        <View style={layout.fill}>{children}</View>
        {footer ? <FootBar>{footer}</FootBar> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Holds the main actions under whatever scrolls. */
export function FootBar({ children }: { children: ReactNode }) {
  return (
    <View style={styles.footerEdge}>
      <View style={[layout.column, styles.footer]}>{children}</View>
    </View>
  );
}

export function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="person" label={t('profile')} onPress={() => navigation.navigate('Profile')} />;
}

/** A padded column that scrolls, with even gaps between its children. */
export function ScrollBody({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.column, styles.body]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.white },
  bar: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
  },
  mark: { paddingLeft: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  band: { paddingVertical: space.sm + 2, paddingHorizontal: space.lg, backgroundColor: palette.lime },
  body: { flexGrow: 1, padding: space.lg, paddingBottom: space.xxl, gap: space.lg },
  footerEdge: { borderTopWidth: 1, borderTopColor: palette.grey200 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
