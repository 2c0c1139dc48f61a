// Outline paths on a 24-unit square, for `Icon`.
export const ICON_BACK = 'm15 5-7 7 7 7';
export const ICON_CHECK = 'm5 12.5 4.5 4.5L19 7.5';
export const ICON_CLOSE = 'M6 6l12 12M18 6 6 18';
export const ICON_DOWN = 'm5 9 7 7 7-7';
export const ICON_DOWNLOAD = 'M12 4v11m-5-4 5 5 5-5M5 20h14';
export const ICON_FLAG = 'M6 21V4h13l-3 4.5 3 4.5H6';
export const ICON_FORWARD = 'm9 5 7 7-7 7';
export const ICON_LOCK = 'M5 11h14v10H5zm3 0V7a4 4 0 0 1 8 0v4';
export const ICON_PLAY = 'M8 5v14l11-7z';
