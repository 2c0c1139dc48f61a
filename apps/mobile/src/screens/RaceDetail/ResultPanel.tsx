import { formatDuration, formatRaceDate, raceTypeLabel } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card } from '../../components/common';
import { RaceFigures } from '../../components/race/RaceFigures';
import { RaceTags } from '../../components/race/RaceTags';
import { styles } from './styles';

export function ResultPanel({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail');
  return (
    <Card flush>
      <RaceTags race={race} />
      <View style={styles.inset}>
        <View>
          {race.finishSeconds !== null && (
            <>
              <AppText variant="label" centred>
                {t('finishTime')}
              </AppText>
              <AppText variant="hero" centred>
                {formatDuration(race.finishSeconds)}
              </AppText>
            </>
          )}
          <AppText variant={race.finishSeconds === null ? 'heading' : 'small'} centred>
            {raceTypeLabel(race.type)} · {formatRaceDate(race.date)}
          </AppText>
        </View>
        {race.distanceM !== null && <RaceFigures of={race} show={['distanceM', 'avgPaceSecPerKm', 'elevationGainM']} />}
      </View>
    </Card>
  );
}
