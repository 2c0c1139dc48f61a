import type { Moment, MomentState, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  FootBar,
  PermissionNote,
  QueryView,
  showFailure,
  showToast,
  StatusView,
} from '../../components/common';
import { useApproveMoments, useLiveMoments } from '../../hooks/queries/moments';
import { useHasSettled } from '../../hooks/useHasSettled';
import { useOffline } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { pickMedia } from '../../services/files/pickMedia';
import { addUploads, useOwnUploads } from '../../store/ownUploads';
import { layout } from '../../styles/theme';
import { LongList } from './LongList';
import { MomentRow } from './MomentRow';
import { RaceFullNote } from './RaceFullNote';
import { StateFilter } from './StateFilter';
import { styles } from './styles';
import { UploadRows } from './UploadRows';

const EMPTY_ICONS = {
  none: 'people-outline',
  pending: 'checkmark-done',
  approved: 'images-outline',
  hidden: 'eye-off-outline',
} as const;

interface Props {
  race: Race;
  onInvite: () => void;
}

export function MomentsTab(props: Props) {
  const query = useLiveMoments(props.race);
  return (
    <QueryView query={query}>
      {(moments) => <MomentList {...props} moments={moments} refetch={query.refetch} />}
    </QueryView>
  );
}

/** Pending ones stay in order of arrival, so that a new one never shifts the row under a finger. */
function groupByState(moments: Moment[]): Record<MomentState, Moment[]> {
  const groups: Record<MomentState, Moment[]> = { pending: [], approved: [], hidden: [] };
  for (const moment of moments) groups[moment.state].push(moment);
  groups.approved.sort((a, b) => a.placedDistM - b.placedDistM);
  return groups;
}

function MomentList({
  race,
  moments,
  refetch,
  onInvite,
}: Props & { moments: Moment[]; refetch: () => Promise<unknown> }) {
  const { t } = useTranslation('moments');
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Moment>>(null);
  const [shown, setShown] = useState<MomentState>('pending');
  const groups = useMemo(() => groupByState(moments), [moments]);
  const isUploading = useOwnUploads(({ uploads }) => uploads.some(({ raceId }) => raceId === race.id));

  const { mutate: approveIds, isPending: isApproving, data: lastApproved } = useApproveMoments(race.id);
  const hasSettled = useHasSettled(lastApproved);
  const canApprove = !useOffline() && !isApproving && hasSettled;
  const approve = useCallback(
    (chosen: Moment[]) =>
      approveIds(
        chosen.map(({ id }) => id),
        { onSuccess: ({ length }) => showToast(t('approved', { count: length })), onError: showFailure },
      ),
    [approveIds, t],
  );
  const open = useCallback(
    ({ id, raceId }: Moment) => navigation.navigate('MomentReview', { raceId, momentId: id }),
    [navigation],
  );

  const picking = useMutation({
    mutationFn: pickMedia,
    onError: showFailure,
    onSuccess: (chosen) => {
      if (chosen === 'denied' || chosen.length === 0) return;
      addUploads(race.id, chosen);
      // The owner's own moments need no approval.
      setShown('approved');
      list.current?.scrollToTop();
    },
  });

  const empty = moments.length === 0 ? 'none' : shown;
  const emptyActions = {
    none: { label: t('empty.none.action'), onPress: onInvite },
    pending: groups.approved[0] && { label: t('empty.pending.action'), onPress: () => setShown('approved') },
  };
  const { distanceM, timeZone } = race;

  return (
    <>
      {moments.length > 0 && <StateFilter groups={groups} shown={shown} onChange={setShown} />}
      <LongList
        ref={list}
        key={shown}
        data={groups[shown]}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <MomentRow moment={item} {...{ distanceM, timeZone, canApprove }} onOpen={open} onApprove={approve} />
        )}
        ListHeaderComponent={
          <>
            <RaceFullNote race={race} />
            <UploadRows raceId={race.id} />
          </>
        }
        ListEmptyComponent={
          isUploading ? null : (
            <StatusView
              icon={EMPTY_ICONS[empty]}
              title={t(`empty.${empty}.title`)}
              message={t(`empty.${empty}.message`)}
              action={empty === 'none' || empty === 'pending' ? emptyActions[empty] : undefined}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        {...usePullToRefresh(refetch)}
      />
      <FootBar>
        {picking.data === 'denied' && <PermissionNote message={t('own.denied')} />}
        <View style={layout.buttons}>
          <Button
            compact
            needsServer
            variant="outline"
            icon="images-outline"
            label={t('own.add')}
            spokenLabel={t('own.addSpoken')}
            onPress={picking.mutate}
            style={layout.sharedButton}
          />
          {shown === 'pending' && groups.pending.length > 0 && (
            <Button
              compact
              needsServer
              icon="checkmark-done"
              label={t('approveAll')}
              busy={isApproving}
              onPress={() => approve(groups.pending)}
              style={layout.sharedButton}
            />
          )}
        </View>
      </FootBar>
    </>
  );
}
