/** Hands text to the share sheet. Resolves to whether it went to the clipboard instead. */
import { Share } from 'react-native';

export async function shareText(message) {
  await Share.share({ message });
  return false;
}
