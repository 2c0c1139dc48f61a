import { formatDuration, formatKm, formatMetres, formatPace } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { t } from 'i18next';
import { StatColumns } from '../common';

const FORMATS = {
  distanceM: (metres: number) => formatKm(metres, 2),
  finishSeconds: formatDuration,
  avgPaceSecPerKm: (seconds: number) => `${formatPace(seconds)} /km`,
  elevationGainM: formatMetres,
};
type Figure = keyof typeof FORMATS;

/** Labels and values, in the order given. A figure that is not known is a dash. */
export function describeFigures<Shown extends Figure>(race: Pick<Race, Shown>, figures: Shown[]) {
  return figures.map((figure) => {
    const value: number | null = race[figure];
    return { label: t(`figures.${figure as Figure}`), value: value === null ? '–' : FORMATS[figure](value) };
  });
}

export function RaceFigures<Shown extends Figure>({ of, show }: { of: Pick<Race, Shown>; show: Shown[] }) {
  return <StatColumns stats={describeFigures(of, show)} />;
}
