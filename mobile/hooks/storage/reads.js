/** What the server says of its backups, its disk and a restore. Only the owner is told. */
import { useSession } from '@/context/session';
import { useRead } from '../reads';

export const useStorage = () => useRead('/storage', {}, { enabled: useSession().can('editCompany') });
