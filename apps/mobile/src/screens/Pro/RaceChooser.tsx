import { formatRaceDate, FREE_RACES } from '@race-story/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Icon, Notice, QueryView, Screen, ScrollBody } from '../../components/common';
import { useRaces } from '../../hooks/queries/races';
import { layout } from '../../styles/theme';
import { isAtFreeLimit } from '../../utils/raceStatus';
import { BenefitsCard } from './BenefitsCard';
import { styles } from './styles';

/** Explains Pro to an owner who has run out of free races, and lets them pick one to upgrade. */
export function RaceChooser({ onChoose }: { onChoose: (raceId: string) => void }) {
  const { t } = useTranslation('pro');
  return (
    <Screen title={t('title')}>
      <QueryView query={useRaces()}>
        {(races) => {
          const freeRaces = races.filter((race) => !race.isPro);
          return (
            <ScrollBody>
              {isAtFreeLimit(races) && (
                <Notice title={t('limit.title', { count: FREE_RACES })} message={t('limit.message')} />
              )}
              {freeRaces.length > 0 && (
                <View style={layout.stack}>
                  <AppText role="heading" aria-level={2} variant="label">
                    {t('choose')}
                  </AppText>
                  {freeRaces.map(({ id, name, date }) => (
                    <Pressable
                      key={id}
                      role="button"
                      aria-label={t('upgrade', { name })}
                      onPress={() => onChoose(id)}
                      style={({ pressed }) => [layout.row, styles.choice, pressed && layout.pressed]}
                    >
                      <View style={layout.fill}>
                        <AppText variant="strong">{name}</AppText>
                        <AppText variant="small">{formatRaceDate(date)}</AppText>
                      </View>
                      <Icon name="chevron-forward" />
                    </Pressable>
                  ))}
                </View>
              )}
              <BenefitsCard />
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}
