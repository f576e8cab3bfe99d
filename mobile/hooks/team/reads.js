/** The company's members, and the invites that can still be used. */
import { useAll } from '../reads';

export const MEMBER_LIST = ['/members', {}];

export const useMembers = (options) => useAll(...MEMBER_LIST, options);

export const useOpenInvites = () => useAll('/invites', { status: 'open' });
