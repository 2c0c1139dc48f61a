import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, FootBar, ScrollBody } from '../../components/common';
import type { RaceTab } from '../../navigation/routes';
import { missingForStory } from '../../utils/raceStatus';
import { DeleteRaceButton } from './DeleteRaceButton';
import { NextStepPanel } from './NextStepPanel';
import { ResultPanel } from './ResultPanel';
import { RoutePanel } from './RoutePanel';

export function OverviewTab({ race, onOpenTab }: { race: Race; onOpenTab: (tab: RaceTab) => void }) {
  const { t } = useTranslation('raceDetail');
  const navigation = useNavigation();
  return (
    <>
      <ScrollBody>
        <ResultPanel race={race} />
        <NextStepPanel race={race} onOpenTab={onOpenTab} />
        {race.distanceM !== null && <RoutePanel race={race} />}
        {!race.isPro && (
          <Button
            variant="outline"
            icon="star-outline"
            label={t('getPro')}
            onPress={() => navigation.navigate('Pro', { raceId: race.id })}
          />
        )}
        <DeleteRaceButton race={race} />
      </ScrollBody>
      {missingForStory(race) === null && (
        <FootBar>
          <Button
            variant="accent"
            icon="play"
            label={t('playReplay')}
            onPress={() => navigation.navigate('Replay', { raceId: race.id })}
          />
        </FootBar>
      )}
    </>
  );
}
