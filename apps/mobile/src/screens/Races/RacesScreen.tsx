import type { Race } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, QueryView, Screen, StatusView } from '../../components/common';
import { useRaces } from '../../hooks/queries/races';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../styles/theme';
import { isAtFreeLimit } from '../../utils/raceStatus';
import { RaceCard } from './RaceCard';
import { styles } from './styles';

export function RacesScreen({ navigation }: ScreenProps<'Races'>) {
  const { t } = useTranslation('races');
  const races = useRaces();
  const pull = usePullToRefresh(races.refetch);

  const open = ({ id, counts }: Race) =>
    navigation.navigate('RaceDetail', counts.pending > 0 ? { raceId: id, tab: 'moments' } : { raceId: id });

  const newRace = races.data && (
    <Button
      needsServer
      icon="add"
      label={t('newRace')}
      onPress={() => navigation.navigate(isAtFreeLimit(races.data) ? 'Pro' : 'RaceForm')}
    />
  );

  return (
    <Screen isHome title={t('title')} footer={newRace}>
      <QueryView query={races}>
        {(list) => (
          <FlatList
            data={list}
            keyExtractor={(race) => race.id}
            renderItem={({ item }) => <RaceCard race={item} onPress={() => open(item)} />}
            ListEmptyComponent={<StatusView icon="flag-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
            {...pull}
            contentContainerStyle={[layout.column, styles.list]}
          />
        )}
      </QueryView>
    </Screen>
  );
}
