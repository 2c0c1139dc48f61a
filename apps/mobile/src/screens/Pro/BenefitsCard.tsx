import { raceCaps } from '@race-story/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, IconBadge } from '../../components/common';
import { layout, palette } from '../../styles/theme';
import { styles } from './styles';

const BENEFITS = [
  ['link', 'lock-closed-outline'],
  ['music', 'musical-notes-outline'],
  ['caps', 'people-outline'],
  ['cards', 'images-outline'],
  ['zip', 'download-outline'],
  ['poster', 'print-outline'],
] as const;

export function BenefitsCard({ raceName, price }: { raceName?: string; price?: string }) {
  const { t } = useTranslation('pro');
  const free = raceCaps(false);
  const caps = { ...raceCaps(true), freeContributors: free.contributors, freeMedia: free.media };
  return (
    <Card flush>
      <View style={styles.head}>
        <AppText variant="heading" color={palette.white} centred>
          {raceName ?? t('headline')}
        </AppText>
        {price ? (
          <AppText variant="hero" color={palette.lime} centred>
            {price}
          </AppText>
        ) : null}
        <AppText variant="small" color={palette.grey200} centred>
          {t('promise')}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(([benefit, icon]) => (
          <View key={benefit} style={layout.row}>
            <IconBadge name={icon} size={32} />
            <AppText variant="small" color={palette.navy} style={layout.fill}>
              {t(`benefits.${benefit}`, caps)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
