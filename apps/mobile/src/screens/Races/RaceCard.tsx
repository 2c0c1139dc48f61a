import { formatRaceDate, raceTypeLabel } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Card, Icon } from '../../components/common';
import { RaceFigures } from '../../components/race/RaceFigures';
import { RaceTags } from '../../components/race/RaceTags';
import { layout, palette } from '../../styles/theme';
import { styles } from './styles';

export function RaceCard({ race, onPress }: { race: Race; onPress: () => void }) {
  const { t } = useTranslation('races');
  const { pending } = race.counts;
  const ink = pending > 0 ? palette.lime : palette.white;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => pressed && layout.pressed}>
      <Card flush>
        <RaceTags race={race} />
        <View style={styles.summary}>
          <View>
            <AppText variant="heading" centred>
              {race.name}
            </AppText>
            <AppText variant="small" centred>
              {formatRaceDate(race.date)} · {race.distanceM === null ? t('noRoute') : raceTypeLabel(race.type)}
            </AppText>
          </View>
          {race.distanceM !== null && (
            <RaceFigures of={race} show={['distanceM', 'finishSeconds', 'avgPaceSecPerKm']} />
          )}
        </View>
        <View style={styles.strip}>
          <AppText variant="smallStrong" color={ink}>
            {pending > 0 ? t('review', { count: pending }) : t('open')}
          </AppText>
          <Icon name="chevron-forward" size={16} color={ink} />
        </View>
      </Card>
    </Pressable>
  );
}
