import { raceCaps } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Button, ConfirmedButton, Section, Sheet, showToast } from '../../components/common';
import { useChangeLink } from '../../hooks/queries/races';
import { layout, palette } from '../../styles/theme';
import { LinkBox } from './LinkBox';
import { styles } from './styles';

export function InviteLinkSection({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'invite' });
  const link = useChangeLink(race.id);
  const [showsCode, setShowsCode] = useState(false);
  const caps = raceCaps(race.isPro);

  async function replace() {
    await link.mutateAsync('invite');
    showToast(t('replacedToast'));
  }

  return (
    <Section icon="people-outline" title={t('title')} about={t('about')}>
      <LinkBox url={race.inviteUrl} name={t('name')} words={t('words', { name: race.name })} />
      <View style={layout.buttons}>
        <Button
          compact
          variant="quiet"
          icon="qr-code-outline"
          label={t('qr')}
          onPress={() => setShowsCode(true)}
          style={layout.sharedButton}
        />
        <ConfirmedButton
          icon="refresh-outline"
          label={t('replace')}
          title={t('replaceTitle')}
          message={t('replaceMessage')}
          action={replace}
          style={layout.sharedButton}
        />
      </View>
      <AppText variant="caption" centred>
        {t('used', { ...race.counts, contributorCap: caps.contributors, mediaCap: caps.media })}
      </AppText>
      <Sheet visible={showsCode} title={t('qrTitle')} message={race.name} onClose={() => setShowsCode(false)}>
        <View accessible role="img" aria-label={t('qrLabel')} style={styles.qr}>
          <QRCode value={race.inviteUrl} size={248} color={palette.navy} />
        </View>
      </Sheet>
    </Section>
  );
}
