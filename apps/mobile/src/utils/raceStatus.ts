import { FREE_RACES } from '@race-story/core';
import type { Race } from '@race-story/core/api';

export function isAtFreeLimit(races: Race[]): boolean {
  return races.filter((race) => !race.isPro).length >= FREE_RACES;
}

/** What a race still needs before it can be published. */
export function missingForStory(race: Race): 'route' | 'time' | null {
  if (race.distanceM === null) return 'route';
  return race.finishSeconds === null ? 'time' : null;
}

export function linkStatus(race: Race): 'published' | 'revoked' | 'draft' {
  if (race.shareUrl) return 'published';
  return race.shareRevokedAt ? 'revoked' : 'draft';
}

export type NextStep = 'invite' | 'route' | 'time' | 'review' | 'publish';

/** The one thing most worth doing for a race on the day `today`, or null when it is all done. */
export function nextStep(race: Race, today: string): NextStep | null {
  const { pending, approved, hidden } = race.counts;
  const hasMoments = pending + approved + hidden > 0;
  const missing = missingForStory(race);

  if (missing === 'route' && race.date >= today && !hasMoments) return 'invite';
  if (missing && race.date <= today) return missing;
  if (pending > 0) return 'review';
  if (missing) return missing;
  if (linkStatus(race) === 'draft') return 'publish';
  return hasMoments ? null : 'invite';
}
