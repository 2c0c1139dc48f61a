import { arrangeStoryMoments, decodeRouteView, planReplay } from '@race-story/core';
import type { Moment, Race, RouteView } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, StatusView } from '../../components/common';
import { WithRoute } from '../../components/race/WithRoute';
import { useMoments } from '../../hooks/queries/moments';
import { useRace } from '../../hooks/queries/races';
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
  const moments = useMoments(race.id);
  const { finishSeconds } = race;

  if (finishSeconds === null || race.routeVersion === 0) {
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
  // Offline, a race whose moments were never saved still has its route to play.
  const canPlay = moments.data !== undefined || isOffline;
  return (
    <WithRoute race={race} title={t('title')}>
      {({ shared }) =>
        canPlay ? (
          <SharedReplay race={race} finishSeconds={finishSeconds} route={shared} moments={moments.data ?? NO_MOMENTS} />
        ) : (
          <Waiting>
            <QueryView query={moments}>{() => null}</QueryView>
          </Waiting>
        )
      }
    </WithRoute>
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
