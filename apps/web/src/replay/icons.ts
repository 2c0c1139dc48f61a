// Outline paths on a 24-unit square, for `Icon`.
const SPEAKER = 'M3 9v6h4l5 4V5L7 9z';

export const ICON_AGAIN = 'M4 4v5h5M4.6 9A8 8 0 1 1 4 12';
export const ICON_ENLARGE = 'M4 9V4h5m6 0h5v5m0 6v5h-5m-6 0H4v-5';
export const ICON_HILLS = 'm2 19 7-12 5 8 3-4 5 8z';
export const ICON_MUTED = `${SPEAKER}M16 9l6 6m0-6-6 6`;
export const ICON_PAUSE = 'M7 5h3v14H7zm7 0h3v14h-3z';
export const ICON_SHRINK = 'M9 4v5H4m11-5v5h5m0 6h-5v5m-6 0v-5H4';
export const ICON_SOUND = `${SPEAKER}M16 9a4 4 0 0 1 0 6m2.5-9a8 8 0 0 1 0 12`;
