import type { ScreenProps } from '../../navigation/routes';
import { Checkout } from './Checkout';
import { RaceChooser } from './RaceChooser';

export function ProScreen({ route, navigation }: ScreenProps<'Pro'>) {
  const raceId = route.params?.raceId;
  if (raceId) return <Checkout key={raceId} raceId={raceId} />;
  return <RaceChooser onChoose={(chosen) => navigation.setParams({ raceId: chosen })} />;
}
