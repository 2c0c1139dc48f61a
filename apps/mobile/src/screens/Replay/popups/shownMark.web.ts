/** Gives an element `data-popup-moment`, by which scripts and monitors know which moment is on screen. */
export const shownMark = (momentId: string) => ({ dataSet: { popupMoment: momentId } });
