/** A language chosen on this device waits here until its account has heard of it. */
import { storedValue } from './storedValue';

const byUser = storedValue('unsentLanguages', {});

export const unsentLanguageOf = async (userId) => (await byUser.read())[userId];

export async function sendUnsentLanguage({ api, userId }) {
  const language = await unsentLanguageOf(userId);
  if (!language) return;
  try {
    await api.patch('/me', { language });
  } catch {
    // The choice holds on this device meanwhile, and is sent again once the account has next been read.
    return;
  }
  await byUser.update((unsent) =>
    unsent[userId] === language ? { ...unsent, [userId]: undefined } : unsent,
  );
}

export const keepLanguageFor = (userId, language) =>
  byUser.update((unsent) => ({ ...unsent, [userId]: language }));
