import { formatKm, formatTimeOfDay } from '@race-story/core';
import type { Moment, Race } from '@race-story/core/api';
import { t } from 'i18next';

export type RacePlace = Pick<Race, 'distanceM' | 'timeZone'>;

export function senderOf({ contributorId, nickname }: Moment): string {
  return contributorId === null ? t('moments:you') : nickname;
}

/** "Photo from Gran" */
export function titleOf({ contributorId, kind, nickname }: Moment): string {
  return contributorId === null ? t(`moments:yours.${kind}`) : t(`moments:from.${kind}`, { name: nickname });
}

/** "12.4 km · 10:32" */
export function placeOf({ placedBy, placedDistM, placedAt }: Moment, race: RacePlace): string {
  if (race.distanceM === null) return t('moments:place.none');
  if (placedBy === 'finish') return t('moments:place.finish');
  return [formatKm(placedDistM), placedAt && formatTimeOfDay(placedAt, race.timeZone)].filter(Boolean).join(' · ');
}

/** Which rule placed the moment, as a key under `rule` and `reason`. */
export function ruleOf({ placedBy, placedAt, kind }: Moment, race: RacePlace) {
  if (race.distanceM === null) return 'noRoute';
  if (placedBy === 'finish' && placedAt === null) return 'untimed';
  return placedBy === 'capture' && kind === 'cheer' ? 'written' : placedBy;
}

/** What is amiss with a photo or clip, as a key under `flaw`. */
export function flawOf({ media }: Moment): 'processing' | 'failed' | 'small' | null {
  if (!media) return null;
  if (media.status !== 'ready') return media.status;
  return media.fullSize ? null : 'small';
}
