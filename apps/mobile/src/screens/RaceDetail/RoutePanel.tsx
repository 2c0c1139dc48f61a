import { TRIM_METRES } from '@race-story/core';
import type { OwnerRoute, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, QueryView, showFailure, ToggleRow } from '../../components/common';
import { CourseMap, HeightProfile } from '../../components/map';
import { useChangeRace } from '../../hooks/queries/races';
import { useOwnerRoute, useRouteLines } from '../../hooks/queries/route';
import { useOffline } from '../../hooks/useOffline';
import { styles } from './styles';

export function RoutePanel({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail');
  const navigation = useNavigation();
  const route = useOwnerRoute(race);
  const change = useChangeRace(race.id);
  const isOffline = useOffline();
  const trimEnds = change.isPending ? !race.trimEnds : race.trimEnds;

  return (
    <Card flush>
      <View style={styles.routeSpace}>
        <QueryView query={route}>{(loaded) => loaded && <RoutePicture route={loaded} />}</QueryView>
      </View>
      <View style={styles.inset}>
        <Button
          variant="accent"
          icon="play"
          label={t('playReplay')}
          onPress={() => navigation.navigate('Replay', { raceId: race.id })}
        />
        <ToggleRow
          label={t('trim.label', { metres: TRIM_METRES })}
          description={t(trimEnds ? 'trim.on' : 'trim.off')}
          value={trimEnds}
          disabled={isOffline || change.isPending}
          onChange={(value) => change.mutate({ trimEnds: value }, { onError: showFailure })}
        />
        {trimEnds && route.data?.shared.polyline === '' && <Notice message={t('trim.nothingLeft')} />}
      </View>
    </Card>
  );
}

function RoutePicture({ route }: { route: OwnerRoute }) {
  const { whole, shared } = useRouteLines(route);
  return (
    <>
      <CourseMap line={shared} hiddenEnds={whole} />
      <HeightProfile line={whole} />
    </>
  );
}
