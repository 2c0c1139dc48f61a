import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconBadge, QueryView, Screen, ScrollBody } from '../../components/common';
import { useAccount, useSignOut } from '../../hooks/queries/account';
import { openPrivacyPage } from '../../services/links';
import { layout } from '../../styles/theme';
import { AlertsSetting } from './AlertsSetting';
import { DeleteAccountButton } from './DeleteAccountButton';
import { PurchaseHistory } from './PurchaseHistory';
import { styles } from './styles';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <Screen title={t('title')} actions={null}>
      <ScrollBody>
        <QueryView query={account}>
          {(user) => (
            <>
              <View style={layout.row}>
                <IconBadge name="person" size={56} />
                <View style={layout.fill}>
                  <AppText variant="label">{t('signedInAs')}</AppText>
                  <AppText variant="strong">{user.email}</AppText>
                </View>
              </View>
              <AlertsSetting user={user} />
              <PurchaseHistory />
            </>
          )}
        </QueryView>
        <View style={styles.leaving}>
          <Button
            variant="outline"
            icon="log-out-outline"
            label={t('signOut')}
            busy={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
          <Button
            compact
            variant="quiet"
            icon="shield-checkmark-outline"
            label={t('privacy')}
            onPress={openPrivacyPage}
          />
          <DeleteAccountButton />
        </View>
      </ScrollBody>
    </Screen>
  );
}
