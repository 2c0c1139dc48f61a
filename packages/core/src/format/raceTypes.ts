import type { RaceType } from '../api/races';

export const RACE_TYPES = ['marathon', 'half', '10K', 'trail', 'parkrun', 'other'] as const satisfies RaceType[];

const LABELS: Record<RaceType, string> = {
  marathon: 'Marathon',
  half: 'Half marathon',
  '10K': '10K',
  trail: 'Trail race',
  parkrun: 'parkrun',
  other: 'Other',
};

export function raceTypeLabel(type: RaceType): string {
  return LABELS[type];
}
