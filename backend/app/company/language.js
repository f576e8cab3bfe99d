/** The language on the company's form is the owner's own. */
import { updateRow } from '../database/queries.js';

export async function saveLanguage({ db, member, body: { language } }) {
  if (language) await updateRow(db, 'users', member.userId, { language });
}
