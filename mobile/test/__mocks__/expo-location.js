/** The phone's GPS. It gives no fix until a test calls `gps.fix(coords)`. */
const watchers = new Set();

export const gps = { granted: true, fix: (coords) => watchers.forEach((watcher) => watcher({ coords })) };
afterEach(() => {
  gps.granted = true;
});

export const Accuracy = { High: 4 };
export const requestForegroundPermissionsAsync = async () => ({ granted: gps.granted });
export const hasServicesEnabledAsync = async () => true;
export const getLastKnownPositionAsync = async () => null;

export async function watchPositionAsync(_options, watcher) {
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}
