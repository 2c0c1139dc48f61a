import { raceCaps } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../../components/common';
import { layout } from '../../styles/theme';
import { styles } from './styles';

/** Supporters are turned away from a full race, which its owner would otherwise never hear of. */
export function RaceFullNote({ race }: { race: Race }) {
  const { t } = useTranslation('moments', { keyPrefix: 'full' });
  const navigation = useNavigation();
  const caps = raceCaps(race.isPro);
  const reached = (['media', 'contributors'] as const).find((cap) => race.counts[cap] >= caps[cap]);
  if (!reached) return null;
  const getPro = () => navigation.navigate('Pro', { raceId: race.id });
  return (
    <View style={[layout.column, styles.slot]}>
      <Notice message={t(reached, caps)}>
        {!race.isPro && <Button compact variant="outline" label={t('action')} onPress={getPro} />}
      </Notice>
    </View>
  );
}
