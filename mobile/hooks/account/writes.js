/** The requests that sign in, and that change an account. */
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { deviceName } from '@/services/thisDevice';
import { useSend } from '../writes';

/** Each gives `{ token, user }`, but for `requestCode`. */
export function useSignInRequests() {
  const { api } = useSession();
  const { language } = useTranslation().i18n;
  return {
    signIn: (body) => api.post('/auth/login', { ...body, deviceName }),
    signUp: (body) => api.post('/auth/signup', { ...body, language, deviceName }),
    requestCode: (email) => api.post('/auth/code/request', { email, language }),
    verifyCode: (body) => api.post('/auth/code/verify', { ...body, language, deviceName }),
  };
}

export function useAccountWrites() {
  const { api } = useSession();
  const { language } = useTranslation().i18n;
  const send = useSend();
  return {
    changeProfile: (body) => send('PATCH', '/me', body),
    changeCompany: (body) => send('PATCH', '/company', body),
    requestOwnCode: () => api.post('/me/code'),
    keepAccount: () => send('POST', '/me/claim', { isMine: true }),
    endSignIn: (id) => send('DELETE', `/me/sessions/${id}`),
    signOutMember: (id) => send('POST', `/members/${id}/sign-out`),
    // After these two the sign-in is over, so there is nothing to read again.
    startClean: (identity) => api.post('/me/claim', { ...identity, isMine: false, language, deviceName }),
    deleteAccount: ({ confirmName, ...data }) => api.delete('/me', { params: { confirmName }, data }),
  };
}
