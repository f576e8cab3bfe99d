/** The phone app is installed already, and needs none of a browser's advice. */
export const browserAdvice = () => [];
