const MB = 1024 * 1024;

export const FREE_RACES = 3;
export const CHEERS_PER_RACE = 300;

/** How many contributors and photos or clips one race may hold. */
export function raceCaps(isPro: boolean): { contributors: number; media: number } {
  return isPro ? { contributors: 100, media: 500 } : { contributors: 10, media: 50 };
}

export const PHOTO_MAX_BYTES = 25 * MB;
export const PHOTO_MAX_PIXELS = 250_000_000;
export const CLIP_MAX_BYTES = 100 * MB;
export const CLIP_MAX_SECONDS = 30;
/** A camera set to stop at 30 s overshoots by a few frames, and its gallery still says 0:30. */
export const CLIP_GRACE_SECONDS = 1;

export const GPX_MAX_BYTES = 50 * MB;
export const ROUTE_MAX_POINTS = 500_000;
export const TRIM_METRES = 200;

export const RACE_NAME_MAX = 80;
export const NICKNAME_MAX = 30;
export const CHEER_MAX = 280;
/** Thirty days: longer than any single race. */
export const FINISH_MAX_SECONDS = 30 * 24 * 3600;
