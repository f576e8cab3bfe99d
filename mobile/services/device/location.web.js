/** The browser's own watch: expo-location's web build drops its errors and mixes up its watch ids. */
const RECENT_MS = 120_000;

export function watchLocation({ onFix, onUnavailable }) {
  const watch = navigator.geolocation.watchPosition(({ coords }) => onFix(coords), onUnavailable, {
    enableHighAccuracy: true,
    maximumAge: RECENT_MS,
  });
  return () => navigator.geolocation.clearWatch(watch);
}
