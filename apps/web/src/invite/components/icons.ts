// Outline paths on a 24-unit square, for `Icon`.
export const ICON_ALERT = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 5v5m0 3.5v.01';
export const ICON_BIN = 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13m-8 4v5m4-5v5';
export const ICON_CAMERA = 'M3 7h4l2-3h6l2 3h4v13H3zm9 2.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z';
export const ICON_CHEER = 'M4 4h16v12H10l-4 4v-4H4zm4 4h8m-8 4h5';
export const ICON_CLIP = 'M3 6h13v12H3zm13 4 5-3v10l-5-3';
export const ICON_PERSON = 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4 21c1-4 4-6 8-6s7 2 8 6';
export const ICON_SPINNER = 'M12 3a9 9 0 1 1-9 9';

export const KIND_ICONS = { photo: ICON_CAMERA, clip: ICON_CLIP, cheer: ICON_CHEER };
