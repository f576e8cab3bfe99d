/** Follows the phone's position while a report is being written. */
import * as Location from 'expo-location';

const RECENT_MS = 120_000;

/** Calls `onFix(coords)` as positions come, or `onUnavailable()`. Returns how to stop. */
export function watchLocation({ onFix, onUnavailable }) {
  async function start() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return onUnavailable();
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
    if (recent) onFix(recent.coords);
    const options = { accuracy: Location.Accuracy.High, timeInterval: 5_000, distanceInterval: 0 };
    return Location.watchPositionAsync(options, ({ coords }) => onFix(coords), onUnavailable);
  }
  const watching = start().catch(onUnavailable);
  return () => watching.then((subscription) => subscription?.remove());
}
