/** Many browsers have no share sheet, so the text goes to the clipboard. */
import { setStringAsync } from 'expo-clipboard';

export const shareText = (message) => setStringAsync(message);
