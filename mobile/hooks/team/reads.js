/** The company's members, and the invites that can still be used. */
import { useAll } from '../reads';

export const useMembers = () => useAll('/members');

export const useOpenInvites = () => useAll('/invites', { status: 'open' });
