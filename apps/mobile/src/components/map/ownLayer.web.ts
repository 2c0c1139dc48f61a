/** For a view that moves every frame: the browser then moves it without painting what lies under it again. */
export const ownLayer = { willChange: 'transform' };
