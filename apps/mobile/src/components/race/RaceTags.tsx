import type { Race } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { linkStatus } from '../../utils/raceStatus';
import { CornerTags } from '../common';

/** A race card's status and Pro badge. */
export function RaceTags({ race }: { race: Race }) {
  const { t } = useTranslation();
  const status = linkStatus(race);
  const label = t(`status.${status}`);
  return (
    <CornerTags
      left={{
        label: race.isSample ? t('status.sample', { label }) : label,
        tone: status === 'published' ? 'green' : 'grey',
      }}
      right={race.isPro ? { label: t('pro'), tone: 'lime' } : undefined}
    />
  );
}
