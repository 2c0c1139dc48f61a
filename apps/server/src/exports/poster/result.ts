import {
  elevationSeries,
  formatDuration,
  formatKm,
  formatMetres,
  formatPace,
  formatRaceDate,
  palette,
  raceTypeLabel,
  type RouteLine,
  type Viewport,
} from '@race-story/core';
import type { Story } from '@race-story/core/api';
import { drawLanes, drawProfile, drawRoute } from './course';
import { capitals, drawAt, drawCentred, drawRule, type Sheet, type Strip } from './sheet';

const INSET = 48;
const PROFILE_HEIGHT = 104;
const FIGURES_HEIGHT = 112;
/** The finish time's column is this many times as wide as the others. */
const TIME_SHARE = 1.9;

/** The navy panel: date, name, route and profile. */
export function drawPanel(sheet: Sheet, race: Story['race'], line: RouteLine, { width, height }: Viewport): void {
  const { doc, type } = sheet;
  doc.rect(0, 0, width, height).fill(palette.navy);

  const kind = race.type === 'other' ? 'Race day' : raceTypeLabel(race.type);
  const heading = [race.isSample && 'Sample', kind, formatRaceDate(race.date)].filter(Boolean).join(' · ');
  capitals(sheet, heading, palette.lime, 14).draw(width / 2, INSET);
  const nameTop = INSET + 26;
  const name = type.set(
    type.canSet(race.name) ? race.name : kind,
    { size: 64, weight: 700, leading: 1.18, colour: palette.white },
    { width: width - 2 * INSET, height: 132 },
  );
  name.draw(width / 2, nameTop);

  const series = elevationSeries(line, width / 2);
  const top = nameTop + name.height;
  const bottom = height - (series ? PROFILE_HEIGHT : INSET / 2);
  const view = { width, height: bottom - top - 8 };
  drawAt(sheet, 0, top, () =>
    line.lat.length > 0 ? drawRoute(sheet, line, view) : drawLanes(sheet, formatKm(race.distanceM), view),
  );
  if (series) drawAt(sheet, 0, bottom, () => drawProfile(sheet, series, { width, height: PROFILE_HEIGHT }));
}

/** The lime band: one large time, then columns parted by hairlines. */
export function figuresStrip(sheet: Sheet, race: Story['race'], width: number): Strip {
  const figures = [
    ['Finish time', formatDuration(race.finishSeconds)],
    ['Distance', formatKm(race.distanceM)],
    ['Pace', `${formatPace(race.avgPaceSecPerKm)} /km`],
    ...(race.elevationGainM === null ? [] : [['Elevation gain', formatMetres(race.elevationGainM)]]),
  ];
  const column = width / (figures.length - 1 + TIME_SHARE);
  return {
    height: FIGURES_HEIGHT,
    draw() {
      sheet.doc.rect(0, 0, width, FIGURES_HEIGHT).fill(palette.lime);
      let left = 0;
      for (const [label = '', value = ''] of figures) {
        const [span, size] = left === 0 ? [column * TIME_SHARE, 58] : [column, 27];
        const x = left + span / 2;
        if (left > 0) drawRule(sheet, left, 24, FIGURES_HEIGHT - 24, palette.navy);
        capitals(sheet, label, palette.navy, 10).draw(x, left === 0 ? 20 : 30);
        const box = { width: span - 28, height: size };
        drawCentred(sheet, value, { size, weight: 700, leading: 1, colour: palette.navy }, { x, y: 67 }, box);
        left += span;
      }
    },
  };
}
