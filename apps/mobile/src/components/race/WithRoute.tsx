import type { OwnerRoute, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerRoute } from '../../hooks/queries/route';
import { missingForStory } from '../../utils/raceStatus';
import { LoadingView, QueryView, Screen, StatusView } from '../common';

interface Props {
  race: Race;
  title: string;
  needsTime?: boolean;
  /** Draws the whole screen. */
  children: (route: OwnerRoute) => ReactNode;
}

/** Loads the route that a screen needs, and stands in for that screen while there is none. */
export function WithRoute({ race, title, needsTime, children }: Props) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'next' });
  const navigation = useNavigation();
  const route = useOwnerRoute(race);
  const missing = missingForStory(race);

  if (missing === 'route' || (missing && needsTime)) {
    const onPress = () => navigation.navigate('RaceForm', { raceId: race.id });
    const action = { label: t(`${missing}.action`), onPress, needsServer: true };
    return (
      <Screen title={title}>
        <StatusView icon="map-outline" title={t('first')} message={t(`${missing}.message`)} action={action} />
      </Screen>
    );
  }
  // While the trim is being switched the route in hand is the old one, which may show the hidden ends.
  if (route.data && !route.isPlaceholderData) return children(route.data);
  return (
    <Screen title={title}>
      <QueryView query={route}>{() => <LoadingView />}</QueryView>
    </Screen>
  );
}
