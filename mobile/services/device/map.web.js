/** A browser has no map of its own, and tiles would tell an outside service where each report was made. */
export const PinMap = () => null;
