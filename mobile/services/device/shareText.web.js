/**
 * Hands text to the share sheet, or to the clipboard in a browser that has none. Resolves to whether it went to the
 * clipboard. WebKit allows either only inside the tap, so await nothing before calling this.
 */
import { setStringAsync } from 'expo-clipboard';

export function shareText(text) {
  if (!navigator.share) return setStringAsync(text);
  // Closing the sheet is an AbortError, and a second tap while it opens an InvalidStateError.
  return navigator.share({ text }).then(
    () => false,
    ({ name }) => name === 'NotAllowedError' && setStringAsync(text),
  );
}
