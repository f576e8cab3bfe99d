/** Invoices, their numbers, and what they are reckoned against. */
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { INVOICE_STANDING, toRow } from '#rules';
import { useSession } from '@/context/session';
import { usePages, useRead } from '../reads';

const NEXT_NUMBER = '/invoices/next-number';
const STANDING = '/invoices/standing';

export const useInvoices = (projectId) => usePages('/invoices', { projectId });

/** An invoice that a list on screen has as `listed`, and that is otherwise read alone. Nothing once it is deleted. */
export function useInvoice(id, listed) {
  const { data, error } = useRead(`/invoices/${id}`, {}, { enabled: !listed, transient: true, gcTime: 0 });
  // One that has just been paid leaves the list of what is owed, and its sheet should not blink.
  const [lastListed, setLastListed] = useState(listed);
  if (listed && listed !== lastListed) setLastListed(listed);
  return listed ?? (error?.kind === 'refused' ? undefined : (data ?? lastListed));
}

/** The invoice as the server holds it at this moment, or null if it holds none. */
export const fetchInvoice = (api, id) =>
  api.get(`/invoices/${id}`).catch((error) => (error.status === 404 ? null : Promise.reject(error)));

const inCents = (standing) => toRow(INVOICE_STANDING, standing);

/** For `{ projectId, invoiceId?, creditsInvoiceId? }`, in cents. Only a new invoice's is worth keeping. */
export function useStanding(params) {
  const isBrief = Boolean(params.invoiceId ?? params.creditsInvoiceId);
  return useRead(STANDING, params, { select: inCents, ...(isBrief && { transient: true, gcTime: 0 }) });
}

export const fetchStanding = async (api, params) => inCents(await api.get(STANDING, { params }));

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
