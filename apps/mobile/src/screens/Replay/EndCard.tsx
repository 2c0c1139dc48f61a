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
import { palette } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  raceName: string;
  plan: ReplayPlan;
  moments: readonly StoryMoment[];
  /** On its side, a phone has the names beside the result. */
  isWide: boolean;
  onPlayAgain: () => void;
}

/** The closing titles: the result, and everyone who sent something. */
export function EndCard({ raceName, plan: { finishSeconds, distanceM }, moments, isWide, onPlayAgain }: Props) {
  const { t } = useTranslation('replay');
  const names = contributorNames(moments);
  const pace = formatPace(paceSecPerKm(finishSeconds, distanceM));
  return (
    <View testID="replay-end" style={styles.endScrim}>
      <View style={[styles.endCard, isWide && names.length > 0 && styles.wideEndCard]}>
        <ScrollView tabIndex={0} contentContainerStyle={isWide && styles.sideBySide}>
          <View style={styles.endTitles}>
            <AppText role="heading" aria-level={2} variant="strong" color={palette.white} centred>
              {raceName}
            </AppText>
            <AppText variant="hero" color={palette.lime}>
              {formatDuration(finishSeconds)}
            </AppText>
            <AppText variant="small" color={palette.white}>
              {t('end.result', { distance: formatKm(distanceM), pace })}
            </AppText>
          </View>
          {names.length > 0 && (
            <View style={[styles.thanks, isWide ? styles.thanksBeside : styles.thanksBelow]}>
              <AppText variant="label" color={palette.grey300}>
                {t('end.thanks')}
              </AppText>
              <View style={styles.names}>
                {names.map((name) => (
                  <AppText key={name} variant="small" color={palette.white} style={styles.name}>
                    {name}
                  </AppText>
                ))}
              </View>
            </View>
          )}
        </ScrollView>
        <Button label={t('playAgain')} icon="refresh" variant="accent" onPress={onPlayAgain} />
      </View>
    </View>
  );
}
