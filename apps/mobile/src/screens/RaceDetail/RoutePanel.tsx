import { TRIM_METRES } from '@race-story/core';
import type { OwnerRoute, Race } from '@race-story/core/api';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, QueryView, showFailure, ToggleRow } from '../../components/common';
import { CourseMap, HeightProfile } from '../../components/map';
import { useLiveMoments } from '../../hooks/queries/moments';
import { useChangeRace } from '../../hooks/queries/races';
import { useOwnerRoute, useRouteLines } from '../../hooks/queries/route';
import { useOffline } from '../../hooks/useOffline';
import { styles } from './styles';

export function RoutePanel({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail');
  const route = useOwnerRoute(race);
  const change = useChangeRace(race.id);
  const isOffline = useOffline();
  const trimEnds = change.isPending ? !race.trimEnds : race.trimEnds;

  return (
    <Card>
      <View style={styles.routeSpace}>
        <QueryView query={route}>{(loaded) => loaded && <RoutePicture race={race} route={loaded} />}</QueryView>
      </View>
      <ToggleRow
        label={t('trim.label', { metres: TRIM_METRES })}
        description={t(trimEnds ? 'trim.on' : 'trim.off')}
        value={trimEnds}
        disabled={isOffline || change.isPending}
        onChange={(value) => change.mutate({ trimEnds: value }, { onError: showFailure })}
      />
      {trimEnds && route.data?.shared.polyline === '' && <Notice message={t('trim.nothingLeft')} />}
    </Card>
  );
}

function RoutePicture({ race, route }: { race: Race; route: OwnerRoute }) {
  const moments = useLiveMoments(race).data;
  const approved = useMemo(() => moments?.filter(({ state }) => state === 'approved'), [moments]);
  const { whole, shared } = useRouteLines(route);
  return (
    <>
      <CourseMap line={shared} hiddenEnds={whole} moments={approved} />
      <HeightProfile line={whole} moments={approved} />
    </>
  );
}
