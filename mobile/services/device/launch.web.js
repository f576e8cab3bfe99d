/** What must happen before the first render in a browser. */
import { i18next } from '../i18n';
import { takeInviteFromAddress } from './openedInvite.web';

/** Release 1.0.0 registered the worker for /app/ alone, and the narrower scope would win there for good. */
async function retireNarrowWorker() {
  const registration = await navigator.serviceWorker.getRegistration('/app/');
  if (registration?.scope.endsWith('/app/')) await registration.unregister();
}

async function keepForOffline() {
  const registration = await navigator.serviceWorker.register('/app/sw.js', { scope: '/' });
  // Not before the new worker has its files, or the app could not reopen offline in between.
  const retireOnceActive = () => registration.active && retireNarrowWorker();
  registration.installing?.addEventListener('statechange', retireOnceActive);
  await retireOnceActive();
}

export function prepareLaunch() {
  takeInviteFromAddress();
  // Screen readers and hyphenation follow the page's language.
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  // With no connection this fails, and the next start tries again.
  window.addEventListener('load', () => keepForOffline().catch(() => {}));
}
