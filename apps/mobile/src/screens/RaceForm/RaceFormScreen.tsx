import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useRace } from '../../hooks/queries/races';
import type { ScreenProps } from '../../navigation/routes';
import { RaceEditor } from './RaceEditor';

export function RaceFormScreen({ route }: ScreenProps<'RaceForm'>) {
  const raceId = route.params?.raceId;
  return raceId ? <ExistingRace key={raceId} raceId={raceId} /> : <RaceEditor />;
}

function ExistingRace({ raceId }: { raceId: string }) {
  const { t } = useTranslation('raceForm');
  const race = useRace(raceId);
  // Once the form is up it stays, whatever a later refresh says, so nothing typed is lost.
  if (race.data) return <RaceEditor race={race.data} />;
  return (
    <Screen title={t('editTitle')} actions={null}>
      <QueryView query={race}>{() => null}</QueryView>
    </Screen>
  );
}
