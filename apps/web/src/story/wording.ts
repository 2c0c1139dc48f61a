import { formatDuration, formatKm, formatPace, formatRaceDate, formatTimeOfDay, wallClockAt } from '@race-story/core';
import type { Story, StoryMoment } from '@race-story/core/api';

const KINDS = ['photo', 'clip', 'cheer'] as const;

export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function paceLabel(secPerKm: number): string {
  return `${formatPace(secPerKm)} /km`;
}

/** "12 photos, 1 clip and 9 cheers". Empty with no moments. */
export function tallyMoments(moments: StoryMoment[]): string {
  const tallies = KINDS.flatMap((kind) => {
    const count = moments.filter((moment) => moment.kind === kind).length;
    return count === 0 ? [] : [`${count} ${kind}${count === 1 ? '' : 's'}`];
  });
  return new Intl.ListFormat('en-GB').format(tallies);
}

/** "09:31" on race day, and "27 April 2026, 09:31" on any other. */
export function clockLabel(instant: string | number, { date, timeZone }: Story['race']): string {
  const day = wallClockAt(new Date(instant).getTime(), timeZone).slice(0, 10);
  const time = formatTimeOfDay(instant, timeZone);
  return day === date ? time : `${formatRaceDate(day)}, ${time}`;
}

/** What a chat app shows for the link. It names no contributor and no place. */
export function linkPreview({ race, moments }: Story): { title: string; description: string } {
  const time = formatDuration(race.finishSeconds);
  const tally = tallyMoments(moments);
  const result = `${formatKm(race.distanceM)} in ${time} on ${formatRaceDate(race.date)}.`;
  return {
    title: joinParts([race.isSample && 'Sample', race.name, time]),
    description: `${result} Watch the replay${tally && `, with ${tally}`}.`,
  };
}
