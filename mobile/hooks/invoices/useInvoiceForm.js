/** The form that bills one of `stages`, or edits `invoice`. Its amount stops at the stage's unbilled work. */
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { invoiceSchema } from '#rules';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { useRecordForm } from '../useRecordForm';
import { fetchInvoice, useNumberFor } from './reads';
import { useInvoiceChecks } from './useInvoiceChecks';
import { INVOICES } from './writes';

export function useInvoiceForm({ projectId, stages, invoice, onSaved }) {
  const { api } = useSession();
  const { agreesTo, refuseOverCap } = useInvoiceChecks();
  const [opened] = useState(invoice);
  const [triedId, setTriedId] = useState(null);

  async function prepare(body, id) {
    // Even a new invoice may be stored, and counted as billed, if only the answer to a try was lost.
    const stored = opened || triedId ? await fetchInvoice(api, id) : null;
    // An edit leaves the fields that it didn't touch as a colleague has set them.
    const wanted = { ...body, ...(opened && pickBy(stored, (_, name) => body[name] === opened[name])) };
    await refuseOverCap(wanted, stored);
    if (stored && !(await agreesTo(wanted.status, stored))) return null;
    setTriedId(id);
    return body;
  }

  const form = useRecordForm({
    resource: INVOICES,
    record: invoice,
    schema: invoiceSchema,
    defaults: {
      projectId,
      stageId: stages.length === 1 ? stages[0].id : null,
      // Left as suggested, the number is given by the server, so two managers never pick the same.
      number: null,
      date: today(),
      amount: null,
      status: 'draft',
    },
    nameOf: (value) => stages.find(({ id }) => id === value)?.name,
    prepare,
    onSaved,
  });
  const { stageId, date } = form.values;
  return {
    form,
    stage: stages.find(({ id }) => id === stageId),
    suggestedNumber: useNumberFor({ date, triedId, enabled: !invoice && !form.isSubmitting }),
  };
}
