/** Changing the crew list. A rate may price hours on any project. */
import { FIGURES } from '@/services/cache/figures';

export const CREW_LIST = { path: '/crew', refreshes: [...FIGURES, '/costs', '/reports'] };
