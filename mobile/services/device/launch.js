/** What must happen before the first render on a phone. */
import { preventAutoHideAsync } from 'expo-splash-screen';

export function prepareLaunch() {
  preventAutoHideAsync();
}
