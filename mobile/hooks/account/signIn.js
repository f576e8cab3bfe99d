/** The three ways in: a password, a new account, and a code sent by email. */
import { useEffect, useState, useSyncExternalStore } from 'react';
import { codeRequestSchema, codeVerifySchema, LIMITS, signInSchema, signUpSchema } from '#rules';
import { useSession } from '@/context/session';
import { recordError } from '@/services/crashLog';
import { countUnsent } from '@/services/outbox/device';
import { beginSession, rememberAwaitedCode, sessionStore } from '@/services/session';
import { createStore } from '@/services/store';
import { useForm } from '../useForm';
import { settleLanguage } from './useLanguage';
import { useSignInRequests } from './writes';

const CODE_LASTS_MS = LIMITS.emailCodeMinutes * 60_000;

/** The token of a sign-in that is still to be offered a new password. */
const passwordOffer = createStore(null);

export const offerPassword = passwordOffer.set;

// Not a route parameter, which a browser would keep in its history.
let typedEmail = '';

/** Carries what was typed on the password page over to the code page. */
export function handOverEmail(email) {
  typedEmail = email;
}

export async function enter(answer, how) {
  handOverEmail('');
  // An account that is still to be claimed may have been set to a stranger's language.
  if (!answer.user.needsClaim) await settleLanguage(answer.user);
  await beginSession(answer, how);
}

export function usePasswordSignIn() {
  const { signIn } = useSignInRequests();
  return useForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    submit: async (body) => enter(await signIn(body)),
  });
}

export function useSignUpForm() {
  const { signUp } = useSignInRequests();
  return useForm({
    schema: signUpSchema,
    defaults: { displayName: '', email: '', password: '' },
    submit: async (body) => enter(await signUp(body)),
  });
}

/** The code that this device is waiting for. Fetching it from the mail may have closed the app or reloaded the page. */
export function awaitedCode() {
  const awaited = sessionStore.get().awaitedCode;
  const isOtherAddress = typedEmail && typedEmail.trim().toLowerCase() !== awaited?.email;
  return awaited && !isOtherAddress && Date.now() - awaited.askedAt < CODE_LASTS_MS ? awaited : null;
}

/** `sent` is `{ email, isForgotten, sendsMail, membersOnly, count }` once a code has been asked for. */
export function useCodeRequest({ isForgotten }) {
  const { requestCode } = useSignInRequests();
  const [sent, setSent] = useState(awaitedCode);

  function keep(awaited) {
    setSent(awaited);
    return rememberAwaitedCode(awaited);
  }

  const form = useForm({
    schema: codeRequestSchema,
    defaults: { email: sent?.email ?? typedEmail },
    async submit({ email }) {
      const answer = await requestCode(email);
      handOverEmail(email);
      await keep({ ...answer, email, isForgotten, count: (sent?.count ?? 0) + 1, askedAt: Date.now() });
    },
  });
  return { form, sent, changeEmail: () => keep(null) };
}

/** Someone who has forgotten a password is looking for an account, so none is made without asking them. */
export function useCodeSignIn({ email, isForgotten }) {
  const { verifyCode } = useSignInRequests();
  const [hasNoAccount, setNoAccount] = useState(false);
  const form = useForm({
    schema: codeVerifySchema,
    defaults: { email, code: '' },
    async submit(body) {
      try {
        const answer = await verifyCode({ ...body, createAccount: hasNoAccount || !isForgotten });
        if (isForgotten || !answer.user.hasPassword) offerPassword(answer.token);
        await enter(answer, { byCode: true });
      } catch (error) {
        if (error.code !== 'no_account') throw error;
        setNoAccount(true);
      }
    },
  });
  return { form, hasNoAccount };
}

export function usePasswordOffer() {
  const offeredTo = useSyncExternalStore(passwordOffer.subscribe, passwordOffer.get);
  return { isOpen: offeredTo === useSession().token, close: () => offerPassword(null) };
}

/** `{ unsentCount }` when it was the server that ended the last sign-in, and otherwise null. */
export function useEndedSignIn() {
  const { server, signedOutUserId: userId } = useSession();
  const [unsentCount, setUnsentCount] = useState(0);
  useEffect(() => {
    if (userId) countUnsent({ server, userId }).then(setUnsentCount, (error) => recordError(error, 'sync'));
  }, [server, userId]);
  return userId ? { unsentCount } : null;
}
