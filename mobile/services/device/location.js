/** Follows the phone's position while a report is being written. */
import * as Location from 'expo-location';

const RECENT_MS = 120_000;
const WATCH = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 0,
  // Android would ask for Google's network location at each opening, and give no GPS fix after a no.
  mayShowUserSettingsDialog: false,
};

/** Calls `onFix(coords)` as positions come, or `onUnavailable()`. Returns how to stop. */
export function watchLocation({ onFix, onUnavailable }) {
  async function start() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return onUnavailable();
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
    if (recent) onFix(recent.coords);
    return Location.watchPositionAsync(WATCH, ({ coords }) => onFix(coords), onUnavailable);
  }
  const watching = start().catch(onUnavailable);
  return () => watching.then((subscription) => subscription?.remove());
}
