/** The request bodies for signing in and for changing one's own account. */
import { LANGUAGES } from './choices.js';
import { changesTo, choice, code, email, flag, optional, password, record, text } from './fieldRules.js';
import { LIMITS } from './limits.js';

const entering = { email: email(), deviceName: optional(text()) };

export const signUpSchema = record(
  { ...entering, password: password(), displayName: text(), language: choice(LANGUAGES) },
  { language: 'en' },
);
export const signInSchema = record({ ...entering, password: password(1) });
export const codeRequestSchema = record({ email: email(), language: optional(choice(LANGUAGES)) });
export const codeVerifySchema = record(
  { ...entering, code: code(), language: optional(choice(LANGUAGES)), createAccount: flag() },
  { createAccount: true },
);

/** Either of these shows that the caller is the account's holder, and not only the phone's. */
const identity = { currentPassword: optional(password(1)), code: optional(code()) };

export const identitySchema = record(identity);
export const claimSchema = record({
  isMine: flag(),
  language: optional(choice(LANGUAGES)),
  deviceName: entering.deviceName,
  ...identity,
});
export const profileChangesSchema = changesTo({
  displayName: text(),
  language: choice(LANGUAGES),
  pushToken: optional(text(LIMITS.pushTokenLength)),
  newEmail: email(),
  password: password(),
  ...identity,
});
