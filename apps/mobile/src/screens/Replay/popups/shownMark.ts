/** Props that tell scripts and monitors which moment is on screen. Only a browser has anywhere to put them. */
export const shownMark: (momentId: string) => object = () => ({});
