/** Whether this browser is that of a phone or a tablet. */
export const isTouchBrowser = () => window.matchMedia('(pointer: coarse)').matches;
