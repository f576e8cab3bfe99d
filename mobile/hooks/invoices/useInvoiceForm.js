/** The form that makes an invoice of `kind`, or edits `invoice`. A line of work stops at its stage's unbilled work. */
import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { daysBetween, dueDateAfter, editBetween, fromCents, invoiceSchema, mergeEdit } from '#rules';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useForm } from '../useForm';
import { useRecordSaver } from '../useRecordSaver';
import { layoutOf, linesToSend, previewOf, ratesOn, SCHEMAS, startingValues } from './invoiceValues';
import { fetchInvoice, useNumberFor } from './reads';
import { useInvoiceChecks } from './useInvoiceChecks';
import { INVOICES } from './writes';

/** Saves a body once it has passed the checks. Resolves to the stored invoice, or to nothing if the user held back. */
function useSaving(invoice, { stages }) {
  const { api } = useSession();
  const nameOf = (value) => stages.find((stage) => stage.id === value)?.name;
  const saver = useRecordSaver({ resource: INVOICES, schema: invoiceSchema, nameOf });
  const { agreesTo, refuseOverCap } = useInvoiceChecks();
  const [{ id, opened }] = useState(() => ({ id: invoice?.id ?? newId(), opened: invoice }));
  const [isTried, setTried] = useState(false);

  async function save(body) {
    // Even a new invoice may be stored, and counted as billed, if only the answer to a try was lost.
    const stored = opened || isTried ? await fetchInvoice(api, id) : null;
    // An edit leaves the fields that it didn't touch as a colleague has set them.
    const edit = opened && stored && (editBetween(opened, body) ?? { before: {} });
    const wanted = edit ? { ...stored, ...mergeEdit(stored, edit).changes } : body;
    const isOneLine = body.stageId && wanted.stageId;
    await refuseOverCap(
      isOneLine ? { ...wanted, lines: [pick(wanted, 'stageId', 'amount')] } : wanted,
      stored,
    );
    if (stored && !(await agreesTo(wanted.status, stored))) return null;
    setTried(true);
    const isMarkedPaid = body.status === 'paid' && opened?.status !== 'paid';
    const record = { ...body, id, ...(isMarkedPaid && { paidOn: today() }) };
    return opened ? ((await saver.edit(opened, record)) ?? opened) : saver.create(record);
  }
  return { save, triedId: isTried ? id : null };
}

/** A refusal names its line by the stage, since blank lines are not sent. */
function placedOn(lines, failure) {
  if (!lines || !/(^|\.)amount$/.test(failure.field ?? '')) return failure;
  const index = lines.findIndex(({ stageId }) => stageId === failure.details?.stageId);
  return Object.assign(failure, { field: index < 0 ? undefined : `lines[${index}].amount` });
}

export function useInvoiceForm({ standing, onSaved, ...subject }) {
  const { invoice, kind } = subject;
  const [start] = useState(() => ({
    standing,
    layout: layoutOf(subject, standing),
    defaults: startingValues(subject, standing, today()),
  }));
  const { layout, defaults } = start;
  const { save, triedId } = useSaving(invoice, standing);
  const [isRecoveryTyped, setRecoveryTyped] = useState(Boolean(invoice));
  // After a lost answer the project's standing holds this very invoice.
  const reckon = (values) =>
    previewOf(values, triedId ? start.standing : standing, {
      suggestsRecovery: kind === 'work' && !isRecoveryTyped,
    });

  const form = useForm({
    schema: SCHEMAS[layout],
    defaults,
    async submit(values) {
      const body = {
        ...pick(values, Object.keys(defaults)),
        // A rate that is left blank is none, where the server would fall back on the terms.
        ...mapValues(ratesOn(kind, standing), (_, name) => values[name] ?? 0),
        ...(layout === 'lines' && { lines: linesToSend(values.lines) }),
        ...(kind === 'work' && { depositRecovered: fromCents(reckon(values).depositRecovered) }),
      };
      const saved = await save(body).catch((failure) =>
        Promise.reject(placedOn(body.lines && values.lines, failure)),
      );
      if (saved) onSaved(saved);
    },
  });
  const { values } = form;
  const preview = reckon(values);
  const rates = ratesOn(kind, standing);
  const isIn = (name) => name in defaults && Boolean(defaults[name] || rates[name]);

  return {
    form,
    layout,
    preview,
    /** Only what the firm, the project or the invoice has set takes room. */
    shows: {
      dueDate: isIn('dueDate'),
      vatPct: isIn('vatPct'),
      retentionPct: isIn('retentionPct'),
      depositRecovered: kind === 'work' && start.standing.depositHeld > 0,
    },
    suggestedNumber: useNumberFor({ date: values.date, triedId, enabled: !invoice && !form.isSubmitting }),
    recovery: isRecoveryTyped ? values.depositRecovered : fromCents(preview.depositRecovered),
    setRecovery(amount) {
      setRecoveryTyped(true);
      form.set('depositRecovered', amount);
    },
    /** The client keeps as many days to pay. */
    setDate(date) {
      if (date && values.date && values.dueDate)
        form.set('dueDate', dueDateAfter(date, daysBetween(values.date, values.dueDate)));
      form.set('date', date);
    },
    /** For a draft that was made before the terms were set or changed. */
    applyTerms:
      invoice?.status === 'draft' && !isMatch(values, rates)
        ? () => Object.entries(rates).forEach(([name, value]) => form.set(name, value))
        : undefined,
  };
}
