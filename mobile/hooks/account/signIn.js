/** The three ways in: a password, a new account, and a code sent by email. */
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema, codeVerifySchema, signInSchema, signUpSchema } from '#rules';
import { useSession } from '@/context/session';
import { beginSession } from '@/services/session';
import { createStore } from '@/services/store';
import { useForm } from '../useForm';
import { settleLanguage } from './useLanguage';

/** The token of a sign-in that is still to be offered a new password. */
const passwordOffer = createStore(null);

// Not a route parameter, which a browser would keep in its history.
let typedEmail = '';

/** Carries what was typed on the password page over to the code page. */
export function handOverEmail(email) {
  typedEmail = email;
}

async function enter(answer) {
  handOverEmail('');
  await settleLanguage(answer);
  await beginSession(answer);
}

export function usePasswordSignIn() {
  const { api } = useSession();
  return useForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    submit: async (body) => enter(await api.post('/auth/login', body)),
  });
}

export function useSignUpForm() {
  const { api } = useSession();
  const { i18n } = useTranslation();
  return useForm({
    schema: signUpSchema,
    defaults: { displayName: '', email: '', password: '' },
    submit: async (body) => enter(await api.post('/auth/signup', { ...body, language: i18n.language })),
  });
}

/** `sent` is `{ email, sendsMail, count }` once a code has been asked for. */
export function useCodeRequest() {
  const { api } = useSession();
  const { i18n } = useTranslation();
  const [sent, setSent] = useState(null);
  const form = useForm({
    schema: codeRequestSchema,
    defaults: { email: typedEmail },
    async submit({ email }) {
      const { sendsMail } = await api.post('/auth/code/request', { email, language: i18n.language });
      setSent((before) => ({ email, sendsMail, count: (before?.count ?? 0) + 1 }));
    },
  });
  return { form, sent, changeEmail: () => setSent(null) };
}

export function useCodeSignIn({ email, forgotPassword }) {
  const { api } = useSession();
  const { i18n } = useTranslation();
  return useForm({
    schema: codeVerifySchema,
    defaults: { email, code: '' },
    async submit(body) {
      const answer = await api.post('/auth/code/verify', { ...body, language: i18n.language });
      if (forgotPassword || !answer.user.hasPassword) passwordOffer.set(answer.token);
      await enter(answer);
    },
  });
}

export function usePasswordOffer() {
  const offeredTo = useSyncExternalStore(passwordOffer.subscribe, passwordOffer.get);
  return { isOpen: offeredTo === useSession().token, close: () => passwordOffer.set(null) };
}
