/** The app's language. The device holds it, and the account carries it to emails and to the next device. */
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { chooseLanguage } from '@/services/i18n';
import { clientFor, sessionStore } from '@/services/session';

let chosenBeforeSignIn = null;

// The choice holds on this device with no signal too, so a failure here is not the user's concern.
const tellServer = (api, language) => api.patch('/me', { language }).catch(() => {});

export function useLanguage() {
  const { api, token } = useSession();
  const { i18n } = useTranslation();

  async function choose(language) {
    await chooseLanguage(language);
    if (token) await tellServer(api, language);
    else chosenBeforeSignIn = language;
  }
  return { language: i18n.language, choose };
}

/** On signing in, the account's language is taken, unless another was chosen a moment ago. */
export async function settleLanguage({ token, user }) {
  const language = chosenBeforeSignIn ?? user.language;
  chosenBeforeSignIn = null;
  await chooseLanguage(language);
  if (language !== user.language) await tellServer(clientFor({ ...sessionStore.get(), token }), language);
}
