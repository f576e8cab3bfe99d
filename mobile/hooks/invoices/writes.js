/** Changing invoices and their payments. */
import { FIGURES } from '@/services/cache/figures';

export const INVOICES = { path: '/invoices', refreshes: FIGURES };

export const PAYMENTS = { path: '/payments', refreshes: [...FIGURES, INVOICES.path] };
