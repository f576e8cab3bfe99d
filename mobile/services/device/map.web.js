/** A browser has no map of its own, and tiles would tell an outside service where each report was made. */
export const mapAddress = ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=17`;

export const PinMap = () => null;
