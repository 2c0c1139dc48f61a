import type { OwnerRoute } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Button, Notice, PickerField, Screen, ScrollBody, showToast } from '../../components/common';
import { CourseMap } from '../../components/map';
import { Thumbnail } from '../../components/moment/Thumbnail';
import { type MomentInRace, WithMoment } from '../../components/moment/WithMoment';
import { WithRoute } from '../../components/race/WithRoute';
import { useChangeMoment } from '../../hooks/queries/moments';
import { useRouteLines } from '../../hooks/queries/route';
import type { ScreenProps } from '../../navigation/routes';
import { failureMessage } from '../../services/api/failure';
import { layout } from '../../styles/theme';
import { titleOf } from '../../utils/momentWords';
import { DistanceSlider } from './DistanceSlider';
import { usePosition } from './usePosition';

export function MoveMomentScreen({ route: { params } }: ScreenProps<'MoveMoment'>) {
  const { t } = useTranslation('moveMoment');
  return (
    <WithMoment raceId={params.raceId} momentId={params.momentId} title={t('title')}>
      {(found) => (
        <WithRoute race={found.race} title={t('title')}>
          {(route) => <PositionEditor {...found} route={route} />}
        </WithRoute>
      )}
    </WithMoment>
  );
}

function PositionEditor({ race, moment, route }: MomentInRace & { route: OwnerRoute }) {
  const { t } = useTranslation('moveMoment');
  const navigation = useNavigation();
  const mapHeight = Math.round(useWindowDimensions().height * 0.42);
  const { whole, shared } = useRouteLines(route);
  const { distM, moveTo, clock, changes } = usePosition(moment, route.whole, whole, race.timeZone);
  const change = useChangeMoment();
  const isInHiddenEnd = distM < (shared.distM[0] ?? 0) || distM > (shared.distM.at(-1) ?? Infinity);

  function onSuccess() {
    showToast(t('saved'));
    navigation.goBack();
  }

  const footer = (
    <>
      {change.error && <Notice tone="error" message={failureMessage(change.error)} />}
      <Button
        needsServer
        label={t('save')}
        busy={change.isPending}
        disabled={!changes}
        onPress={() => change.mutate({ moment, ...changes }, { onSuccess })}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={null} footer={footer}>
      <ScrollBody>
        <View style={layout.row}>
          <Thumbnail kind={moment.kind} uri={moment.media?.thumbUrl} size={48} />
          <View style={layout.fill}>
            <AppText variant="strong" numberOfLines={1}>
              {titleOf(moment)}
            </AppText>
            <AppText variant="small">{t('help')}</AppText>
          </View>
        </View>
        <CourseMap line={shared} hiddenEnds={whole} marker={distM} onMarkerMove={moveTo} height={mapHeight} />
        <DistanceSlider distM={distM} totalM={route.whole.distanceM} onChange={moveTo} />
        {clock && (
          <PickerField
            mode="time"
            icon="time-outline"
            label={t('time')}
            value={clock.time}
            hint={t('timeHint', clock.span)}
            error={clock.isOutside ? t('timeOutside', clock.span) : undefined}
            onChange={clock.pick}
          />
        )}
        {changes && isInHiddenEnd && <Notice icon="eye-off-outline" message={t('hiddenEnd')} />}
      </ScrollBody>
    </Screen>
  );
}
