/** The request bodies for signing in and for changing one's own account. */
import { changesTo, choice, code, email, optional, password, record, text } from './fieldRules.js';
import { LANGUAGES } from './kinds.js';
import { LIMITS } from './limits.js';

export const signUpSchema = record(
  { email: email(), password: password(), displayName: text(), language: choice(LANGUAGES) },
  { language: 'en' },
);
export const signInSchema = record({ email: email(), password: password(1) });
export const codeRequestSchema = record({ email: email(), language: optional(choice(LANGUAGES)) });
export const codeVerifySchema = record({
  email: email(),
  code: code(),
  language: optional(choice(LANGUAGES)),
});
export const profileChangesSchema = changesTo({
  displayName: text(),
  language: choice(LANGUAGES),
  pushToken: optional(text(LIMITS.pushTokenLength)),
  password: password(),
});
