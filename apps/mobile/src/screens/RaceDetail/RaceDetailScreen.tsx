import { useTranslation } from 'react-i18next';
import { IconButton, ProfileButton, QueryView, Screen, SegmentedTabs } from '../../components/common';
import { useRace } from '../../hooks/queries/races';
import { useOffline } from '../../hooks/useOffline';
import { RACE_TABS, type RaceTab, type ScreenProps } from '../../navigation/routes';
import { MomentsTab } from '../Moments/MomentsTab';
import { OverviewTab } from './OverviewTab';
import { ShareTab } from './ShareTab';

export function RaceDetailScreen({ route, navigation }: ScreenProps<'RaceDetail'>) {
  const { t } = useTranslation('raceDetail');
  const { raceId } = route.params;
  const query = useRace(raceId);
  const isOffline = useOffline();
  // The tab can come from an address, so it may be anything.
  const tab = RACE_TABS.find((known) => known === route.params.tab) ?? 'overview';

  function openTab(next: RaceTab) {
    navigation.setParams({ tab: next });
    // Each tab shows the race's counts, which guests change at any time.
    void query.refetch();
  }

  const edit = (
    <IconButton
      icon="create-outline"
      label={t('edit')}
      disabled={isOffline || !query.isSuccess}
      onPress={() => navigation.navigate('RaceForm', { raceId })}
    />
  );

  return (
    <Screen
      title={query.data?.name ?? t('title')}
      actions={
        <>
          {edit}
          <ProfileButton />
        </>
      }
    >
      <QueryView query={query}>
        {(race) => (
          <>
            <SegmentedTabs
              tabs={RACE_TABS.map((key) => ({
                key,
                label: t(`tabs.${key}`),
                count: key === 'moments' ? race.counts.pending : 0,
              }))}
              active={tab}
              onChange={openTab}
            />
            {tab === 'overview' && <OverviewTab key={race.id} race={race} onOpenTab={openTab} />}
            {tab === 'moments' && <MomentsTab key={race.id} race={race} onInvite={() => openTab('share')} />}
            {tab === 'share' && <ShareTab key={race.id} race={race} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
