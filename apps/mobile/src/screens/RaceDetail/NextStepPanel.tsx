import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '../../components/common';
import type { RaceTab } from '../../navigation/routes';
import { palette } from '../../styles/theme';
import { toCalendarDay } from '../../utils/calendar';
import { type NextStep, nextStep } from '../../utils/raceStatus';
import { styles } from './styles';

/** Where each step is done. The rest are done in the form. */
const STEP_TABS: Partial<Record<NextStep, RaceTab>> = { invite: 'share', review: 'moments', publish: 'share' };

export function NextStepPanel({ race, onOpenTab }: { race: Race; onOpenTab: (tab: RaceTab) => void }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'next' });
  const navigation = useNavigation();
  const step = nextStep(race, toCalendarDay(new Date()));
  if (!step) return null;

  function stepButton(to: NextStep, variant: 'primary' | 'outline') {
    const tab = STEP_TABS[to];
    const open = () => (tab ? onOpenTab(tab) : navigation.navigate('RaceForm', { raceId: race.id }));
    return <Button compact variant={variant} label={t(`${to}.action`)} needsServer={!tab} onPress={open} />;
  }

  return (
    <View style={styles.nextStep}>
      <View>
        <AppText variant="label" color={palette.navy}>
          {t('label')}
        </AppText>
        <AppText variant="small" color={palette.navy}>
          {t(`${step}.message`)}
        </AppText>
      </View>
      {stepButton(step, 'primary')}
      {/* With no route there is little else on the screen, so the other way forward is offered too. */}
      {race.distanceM === null && stepButton(step === 'route' ? 'invite' : 'route', 'outline')}
    </View>
  );
}
