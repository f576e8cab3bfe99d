/** What must happen before the first render in a browser. */
import { i18next } from '../i18n';

export function prepareLaunch() {
  // Screen readers and hyphenation follow the page's language.
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__) window.addEventListener('load', () => navigator.serviceWorker?.register('/app/sw.js'));
}
