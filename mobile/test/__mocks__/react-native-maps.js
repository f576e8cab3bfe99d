/** Host elements, so that a test can read the props that the native map would get. */
export const Marker = 'Marker';
export default 'MapView';
