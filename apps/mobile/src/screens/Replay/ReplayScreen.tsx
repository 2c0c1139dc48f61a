import { arrangeStoryMoments, decodeRouteView, planReplay } from '@race-story/core';
import type { Moment, Race, RouteView } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingView, QueryView, Screen, StatusView } from '../../components/common';
import { useMoments } from '../../hooks/queries/moments';
import { useRace } from '../../hooks/queries/races';
import { useOwnerRoute } from '../../hooks/queries/route';
import { useOffline } from '../../hooks/useOffline';
import type { ScreenProps } from '../../navigation/routes';
import { Player } from './Player';

const NO_MOMENTS: Moment[] = [];

function Waiting({ children }: { children: ReactNode }) {
  const { t } = useTranslation('replay');
  return <Screen title={t('title')}>{children}</Screen>;
}

interface FilmProps {
  race: Race;
  finishSeconds: number;
  route: RouteView;
  moments: Moment[];
}

/** Exactly what guests get: the shared line and the approved moments. */
function SharedReplay({ race, finishSeconds, route, moments }: FilmProps) {
  const film = useMemo(() => {
    const approved = arrangeStoryMoments(
      moments.filter(({ state }) => state === 'approved'),
      route,
    );
    const line = decodeRouteView(route);
    return {
      moments: approved,
      plan: planReplay({ line, distanceM: route.distanceM, finishSeconds, moments: approved }),
    };
  }, [route, finishSeconds, moments]);
  return <Player race={race} {...film} />;
}

function RaceReplay({ race }: { race: Race }) {
  const { t } = useTranslation('replay');
  const navigation = useNavigation();
  const isOffline = useOffline();
  const route = useOwnerRoute(race);
  const moments = useMoments(race.id);

  if (race.finishSeconds === null || route.data === null) {
    const onPress = () => navigation.navigate('RaceForm', { raceId: race.id });
    return (
      <Waiting>
        <StatusView
          icon="play-circle-outline"
          title={t('notReady.title')}
          message={t('notReady.message')}
          action={{ label: t('notReady.action'), onPress, needsServer: true }}
        />
      </Waiting>
    );
  }
  // While the trim is being switched the route in hand is the old one, which may show the hidden ends.
  if (!route.data || route.isPlaceholderData) {
    return (
      <Waiting>
        <QueryView query={route}>{() => <LoadingView />}</QueryView>
      </Waiting>
    );
  }
  // Offline, a race whose moments were never saved still has its route to play.
  if (!moments.data && !isOffline) {
    return (
      <Waiting>
        <QueryView query={moments}>{() => null}</QueryView>
      </Waiting>
    );
  }
  return (
    <SharedReplay
      race={race}
      finishSeconds={race.finishSeconds}
      route={route.data.shared}
      moments={moments.data ?? NO_MOMENTS}
    />
  );
}

export function ReplayScreen({ route }: ScreenProps<'Replay'>) {
  const race = useRace(route.params.raceId);
  if (race.data) return <RaceReplay race={race.data} />;
  return (
    <Waiting>
      <QueryView query={race}>{() => null}</QueryView>
    </Waiting>
  );
}
