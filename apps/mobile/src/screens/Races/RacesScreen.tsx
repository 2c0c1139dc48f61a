import { Screen } from '../../components/common';

export function RacesScreen() {
  return <Screen isHome>{null}</Screen>;
}
