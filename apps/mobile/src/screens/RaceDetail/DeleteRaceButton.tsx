import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmedButton, showToast } from '../../components/common';
import { useDeleteRace } from '../../hooks/queries/races';
import { dropUploadsFor } from '../../store/ownUploads';

export function DeleteRaceButton({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'remove' });
  const navigation = useNavigation();
  const deletion = useDeleteRace(race.id);

  async function remove() {
    await deletion.mutateAsync();
    dropUploadsFor(race.id);
    showToast(t('done'));
    navigation.navigate('Races', undefined, { pop: true });
  }

  return (
    <ConfirmedButton
      icon="trash-outline"
      label={t('action')}
      title={t('title')}
      message={t(race.isPro ? 'proMessage' : 'message')}
      action={remove}
    />
  );
}
