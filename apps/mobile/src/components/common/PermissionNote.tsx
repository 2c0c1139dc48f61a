import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says what a denied permission means, and links to the settings. A page cannot open a browser's settings. */
export function PermissionNote({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Notice icon="settings-outline" message={message}>
      {Platform.OS === 'web' ? (
        <AppText variant="small">{t('browserSettings')}</AppText>
      ) : (
        <Button compact variant="outline" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
      )}
    </Notice>
  );
}
