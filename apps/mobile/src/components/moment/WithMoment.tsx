import type { Moment, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoments } from '../../hooks/queries/moments';
import { useRace } from '../../hooks/queries/races';
import { LoadingView, QueryView, Screen, StatusView } from '../common';

export interface MomentInRace {
  race: Race;
  moment: Moment;
  moments: Moment[];
}

interface Props {
  raceId: string;
  momentId: string;
  title: string;
  /** Draws the whole screen. */
  children: (found: MomentInRace) => ReactNode;
}

/** Finds the moment that a screen is about, and stands in for that screen while there is none. */
export function WithMoment({ raceId, momentId, title, children }: Props) {
  const { t } = useTranslation('moments', { keyPrefix: 'gone' });
  const navigation = useNavigation();
  const race = useRace(raceId);
  const moments = useMoments(raceId);
  const moment = moments.data?.find(({ id }) => id === momentId);
  if (race.data && moments.data && moment) return children({ race: race.data, moment, moments: moments.data });

  const onPress = () => navigation.navigate('RaceDetail', { raceId, tab: 'moments' }, { pop: true });
  const gone = (
    <StatusView
      icon="trash-outline"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress }}
    />
  );
  return (
    <Screen title={title}>
      <QueryView query={race}>
        {() => <QueryView query={moments}>{() => (moments.isFetchedAfterMount ? gone : <LoadingView />)}</QueryView>}
      </QueryView>
    </Screen>
  );
}
