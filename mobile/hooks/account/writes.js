/** The requests that sign in, and that change an account. */
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { deviceName } from '@/services/thisDevice';
import { MEMBERS } from '../team/writes';
import { useWrites } from '../writes';

const ME = { path: '/me', refreshes: ['/members', '/invites'] };
const COMPANY = { path: '/company', refreshes: ['/me'] };

export const JOIN_PATHS = { founding: '/company', invite: '/invites/accept' };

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
  const me = useWrites(ME);
  const company = useWrites(COMPANY);
  const members = useWrites(MEMBERS);
  return {
    changeProfile: (body) => me.send('PATCH', [], body),
    changeCompany: (body) => company.send('PATCH', [], body),
    requestOwnCode: () => api.post('/me/code'),
    keepAccount: () => me.send('POST', ['claim'], { isMine: true }),
    endSignIn: (id) => me.send('DELETE', ['sessions', id]),
    signOutMember: (id) => members.act(id, 'sign-out'),
    // After these two the sign-in is over, so there is nothing to read again.
    startClean: (identity) => api.post('/me/claim', { ...identity, isMine: false, language, deviceName }),
    deleteAccount: ({ confirmName, ...data }) => api.delete('/me', { params: { confirmName }, data }),
  };
}
