import type { ReplayMoment, ReplayPopup } from './types';

/** A popup's moments, less those whose file failed to load. A popup left with none is not drawn. */
export function popupMoments<T extends ReplayMoment>(
  popup: ReplayPopup,
  momentsById: ReadonlyMap<string, T>,
  goneIds: ReadonlySet<string>,
): T[] {
  return popup.momentIds.flatMap((id) => (goneIds.has(id) ? [] : (momentsById.get(id) ?? [])));
}

/** The clip that plays in a popup. Any others show their posters: a phone cannot decode eight at once. */
export function playingClip<T extends ReplayMoment>(moments: readonly T[]): T | undefined {
  return moments.find((moment) => moment.kind === 'clip' && moment.media?.displayUrl);
}

/** The names for the end card: each once, whatever its case, in order of first appearance. */
export function contributorNames(moments: readonly Pick<ReplayMoment, 'nickname'>[]): string[] {
  const names = new Map<string, string>();
  for (const { nickname } of moments) {
    if (!names.has(nickname.toLowerCase())) names.set(nickname.toLowerCase(), nickname);
  }
  return [...names.values()];
}
