/** The app's language. The device holds it, and the account carries it to emails and to the next device. */
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { keepLanguageFor, sendUnsentLanguage, unsentLanguageOf } from '@/services/accountLanguage';
import { chooseLanguage } from '@/services/i18n';

let chosenBeforeSignIn = null;

export function useLanguage() {
  const { api, userId } = useSession();
  const { i18n } = useTranslation();

  async function choose(language) {
    await chooseLanguage(language);
    if (userId) {
      await keepLanguageFor(userId, language);
      await sendUnsentLanguage({ api, userId });
    } else {
      chosenBeforeSignIn = language;
    }
  }
  return { language: i18n.language, choose };
}

/** On signing in, the account's language is taken, unless this device has chosen one that it has not heard of. */
export async function settleLanguage(user) {
  const language = chosenBeforeSignIn ?? (await unsentLanguageOf(user.id)) ?? user.language;
  if (chosenBeforeSignIn) await keepLanguageFor(user.id, language);
  chosenBeforeSignIn = null;
  await chooseLanguage(language);
}
