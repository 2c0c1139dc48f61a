import { zodResolver } from '@hookform/resolvers/zod';
import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, ConfirmSheet, Notice, Screen, ScrollBody, showToast } from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import { toFailure } from '../../services/api/failure';
import { DetailFields } from './DetailFields';
import { raceFormSchema, suggestedText, toFormText } from './formValues';
import { RouteFileField } from './RouteFileField';
import { useDiscardGuard } from './useDiscardGuard';
import { type RouteFile, useRouteFile } from './useRouteFile';
import { useSaveRace } from './useSaveRace';

/** The form for a new race, or for `race`. */
export function RaceEditor({ race }: { race?: Race }) {
  const { t } = useTranslation('raceForm');
  const navigation = useNavigation<ScreenProps<'RaceForm'>['navigation']>();
  const body = useRef<ScrollView>(null);
  const form = useForm({ resolver: zodResolver(raceFormSchema), defaultValues: toFormText(race ?? {}) });
  const lastSuggested = useRef(toFormText({}));

  /** A file fills the fields that are empty or that an earlier file filled, and never what the owner typed. */
  function fillFrom({ recording, route }: RouteFile) {
    const suggested = suggestedText(recording.name, route);
    for (const name of raceFormSchema.keyof().options) {
      if (![lastSuggested.current[name], ''].includes(form.getValues(name))) continue;
      form.setValue(name, suggested[name], { shouldDirty: true });
      if (suggested[name]) form.clearErrors(name);
    }
    lastSuggested.current = suggested;
  }

  const routeFile = useRouteFile(fillFrom);
  const save = useSaveRace(race?.id);
  const { isDirty } = form.formState;
  const guard = useDiscardGuard((isDirty || routeFile.file !== null) && !save.isSuccess);

  // Leaves only after the render that lifts the guard.
  const savedId = save.data;
  useEffect(() => {
    if (!savedId) return;
    showToast(t('saved'));
    if (race && navigation.canGoBack()) navigation.goBack();
    else navigation.replace('RaceDetail', { raceId: savedId });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A refreshed race must not leave a second time.
  }, [savedId]);

  const submit = form.handleSubmit(
    (values) => save.mutate({ values, points: routeFile.file?.recording.points }),
    // A wrong text field takes focus and so scrolls into view. The other two do not.
    ({ name, finishSeconds }) => !name && !finishSeconds && body.current?.scrollToEnd(),
  );

  const failure = save.error && toFailure(save.error);
  const footer = (
    <>
      {failure && (
        <Notice tone="error" title={save.onlyRouteFailed ? t('routeNotSaved') : undefined} message={failure.message}>
          {failure.code === 'race_limit' && (
            <Button compact variant="outline" label={t('seePro')} onPress={() => navigation.navigate('Pro')} />
          )}
        </Notice>
      )}
      <Button
        needsServer
        label={save.routePercent === null ? t('save') : t('sending', { percent: save.routePercent })}
        busy={save.isPending}
        disabled={routeFile.isReading}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Screen title={t(race ? 'editTitle' : 'newTitle')} actions={null} footer={footer}>
      <ScrollBody ref={body}>
        <RouteFileField routeFile={routeFile} hasRoute={Boolean(race?.distanceM)} />
        <DetailFields control={form.control} distanceM={routeFile.file?.route.distanceM ?? race?.distanceM ?? null} />
      </ScrollBody>
      <ConfirmSheet
        danger
        visible={guard.isAsking}
        icon="create-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={guard.leave}
        onClose={guard.stay}
      />
    </Screen>
  );
}
