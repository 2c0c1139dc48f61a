import {
  contributorNames,
  formatDuration,
  formatKm,
  formatPace,
  paceSecPerKm,
  type ReplayPlan,
} from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Button } from '../../components/common';
import { styles } from './styles';

interface Props {
  raceName: string;
  plan: ReplayPlan;
  moments: readonly StoryMoment[];
  onPlayAgain: () => void;
}

/** The closing titles: the result, and everyone who sent something. */
export function EndCard({ raceName, plan: { finishSeconds, distanceM }, moments, onPlayAgain }: Props) {
  const { t } = useTranslation('replay');
  const names = contributorNames(moments);
  const pace = formatPace(paceSecPerKm(finishSeconds, distanceM));
  return (
    <View testID="replay-end" style={styles.endScrim}>
      <View style={styles.endCard}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.endTitles}>
          <AppText role="heading" aria-level={2} variant="strong" centred>
            {raceName}
          </AppText>
          <AppText variant="hero">{formatDuration(finishSeconds)}</AppText>
          <AppText variant="small">{t('end.result', { distance: formatKm(distanceM), pace })}</AppText>
          {names.length > 0 && (
            <View style={styles.thanks}>
              <AppText variant="label">{t('end.thanks')}</AppText>
              <AppText variant="smallStrong" centred>
                {names.join(' · ')}
              </AppText>
            </View>
          )}
        </ScrollView>
        <Button label={t('playAgain')} icon="refresh" variant="accent" onPress={onPlayAgain} />
      </View>
    </View>
  );
}
