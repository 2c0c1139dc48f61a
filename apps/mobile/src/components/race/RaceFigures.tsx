import { formatDuration, formatKm, formatMetres, formatPace } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { StatColumns } from '../common';

const FORMATS = {
  distanceM: (metres: number) => formatKm(metres, 2),
  finishSeconds: formatDuration,
  avgPaceSecPerKm: (seconds: number) => `${formatPace(seconds)} /km`,
  elevationGainM: formatMetres,
};
type Figure = keyof typeof FORMATS;

/** The given figures in columns, in the order given. One that is not known shows a dash. */
export function RaceFigures<Shown extends Figure>({ of, show }: { of: Pick<Race, Shown>; show: Shown[] }) {
  const { t } = useTranslation();
  const stats = show.map((figure) => {
    const value: number | null = of[figure];
    return { label: t(`figures.${figure as Figure}`), value: value === null ? '–' : FORMATS[figure](value) };
  });
  return <StatColumns stats={stats} />;
}
