/** Invoices and their numbers. */
import { keepPreviousData } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { usePages, useRead } from '../reads';

const NEXT_NUMBER = '/invoices/next-number';

export const useInvoices = (projectId) => usePages('/invoices', { projectId });

/** The invoice as the server holds it at this moment, or null if it holds none. */
export const fetchInvoice = (api, id) =>
  api.get(`/invoices/${id}`).catch((error) => (error.status === 404 ? null : Promise.reject(error)));

/**
 * The number of a new invoice dated `date`. After a try under `triedId` whose answer was lost, the next free one
 * has moved on, and the invoice has the number that it was stored with.
 */
export function useNumberFor({ date, triedId, enabled }) {
  const { api } = useSession();
  const options = {
    enabled,
    transient: true,
    gcTime: 0,
    staleTime: 0,
    placeholderData: keepPreviousData,
    async queryFn() {
      const stored = triedId && (await fetchInvoice(api, triedId));
      return { number: (stored || (await api.get(NEXT_NUMBER, { params: { date } }))).number };
    },
  };
  return useRead(NEXT_NUMBER, { date }, options).data?.number;
}

export const pdfPathOf = (id, locale) => `/invoices/${id}/pdf?locale=${locale}`;
