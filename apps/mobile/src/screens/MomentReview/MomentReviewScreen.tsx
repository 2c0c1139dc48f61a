import type { Moment } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmedButton, Screen, ScrollBody, showFailure, showToast } from '../../components/common';
import { type MomentInRace, WithMoment } from '../../components/moment/WithMoment';
import { useChangeMoment, useDeleteMoment } from '../../hooks/queries/moments';
import { useHasSettled } from '../../hooks/useHasSettled';
import { useOffline } from '../../hooks/useOffline';
import type { ScreenProps } from '../../navigation/routes';
import { startDownload } from '../../services/files/startDownload';
import { layout } from '../../styles/theme';
import { MomentCard } from './MomentCard';

type Props = ScreenProps<'MomentReview'>;

export function MomentReviewScreen({ route, navigation }: Props) {
  const { t } = useTranslation('momentReview');
  const { raceId, momentId } = route.params;
  return (
    <WithMoment raceId={raceId} momentId={momentId} title={t('title')}>
      {(found) => <Review {...found} navigation={navigation} />}
    </WithMoment>
  );
}

/** The pending moment after this one, going round to the first. A moment that was already decided leads to none. */
function nextPending(pending: Moment[], current: Moment): Moment | undefined {
  const index = pending.indexOf(current);
  return index >= 0 && pending.length > 1 ? pending[(index + 1) % pending.length] : undefined;
}

function Review({ race, moment, moments, navigation }: MomentInRace & Pick<Props, 'navigation'>) {
  const { t } = useTranslation('momentReview');
  const change = useChangeMoment();
  const deletion = useDeleteMoment();
  const isOffline = useOffline();
  const hasSettled = useHasSettled(moment.id);
  const pending = moments.filter(({ state }) => state === 'pending');
  const fullUrl = moment.media?.fullUrl;

  function moveOn(outcome: 'approved' | 'hidden' | 'deleted') {
    showToast(t(`done.${outcome}`));
    // The owner may have left while the server was answering.
    if (!navigation.isFocused()) return;
    const next = nextPending(pending, moment);
    if (next) navigation.setParams({ momentId: next.id });
    else navigation.popTo('RaceDetail', { raceId: race.id, tab: 'moments' });
  }

  const decision = (state: 'approved' | 'hidden') => ({
    needsServer: true,
    busy: change.isPending && change.variables.state === state,
    disabled: !hasSettled || (change.isPending && change.variables.state !== state),
    onPress: () => void change.mutateAsync({ moment, state }).then(() => moveOn(state), showFailure),
    style: layout.sharedButton,
  });

  const footer = (
    <View style={layout.buttons}>
      {moment.state !== 'hidden' && (
        <Button variant="outline" icon="eye-off-outline" label={t('hide')} {...decision('hidden')} />
      )}
      {moment.state !== 'approved' && <Button icon="checkmark" label={t('approve')} {...decision('approved')} />}
    </View>
  );

  return (
    <Screen title={t('title')} actions={null} footer={footer}>
      <ScrollBody key={moment.id}>
        {/* The key loads a picture again once the connection is back. */}
        <MomentCard key={String(isOffline)} race={race} moment={moment} pendingCount={pending.length} />
        <View style={layout.buttons}>
          {fullUrl ? (
            <Button
              compact
              needsServer
              variant="quiet"
              icon="download-outline"
              label={t(moment.media?.fullSize ? 'download' : 'downloadSmall')}
              onPress={() => void startDownload(`${fullUrl}&download=1`).catch(showFailure)}
              style={layout.sharedButton}
            />
          ) : null}
          <ConfirmedButton
            icon="trash-outline"
            label={t('remove.action')}
            title={t('remove.title')}
            message={t('remove.message')}
            action={() => deletion.mutateAsync(moment).then(() => moveOn('deleted'))}
            style={layout.sharedButton}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
