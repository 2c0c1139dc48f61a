import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  danger?: boolean;
  action?: { label: string; onPress: () => void; icon?: IconName; needsServer?: boolean };
}

/** The one view for an empty, failed or offline screen. */
export function StatusView({ icon, title, message, danger, action }: Props) {
  return (
    <View style={styles.view}>
      <IconBadge name={icon} size={88} danger={danger} />
      <AppText role="heading" aria-level={2} variant="heading" centred>
        {title}
      </AppText>
      <AppText centred style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View style={styles.view}>
      <ActivityIndicator size="large" color={palette.navy} aria-label={t('loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  message: { maxWidth: 340 },
  action: { marginTop: space.sm, minWidth: 200 },
});
