/** Changing invoices. */
import { FIGURES } from '@/services/cache/figures';

export const INVOICES = { path: '/invoices', refreshes: FIGURES };
