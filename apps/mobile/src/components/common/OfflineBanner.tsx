import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { palette, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={palette.lime} />
      <AppText variant="smallStrong" color={palette.lime}>
        {t('offline.banner')}
      </AppText>
      <AppText variant="caption" color={palette.white} style={styles.detail}>
        {t('offline.readOnly')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.navy,
  },
  detail: { flexShrink: 1 },
});
