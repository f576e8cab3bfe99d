/** An import from its source to the books: the preview, what the user adds to it, and the rows that are then sent. */
import { useState } from 'react';
import { budgetAtMargin, fieldRules, fromCents, LIMITS, sumOf, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useStages } from '../reads';
import { useForm } from '../useForm';
import { useWrites } from '../writes';
import { previewOfStages, usePreview } from './usePreview';
import { IMPORTS } from './writes';

const { between, flag, id, optional, pastDay, record, text } = fieldRules;

const SOURCE = record({});
const OPTIONS = record({
  newProjectName: optional(text()),
  asOf: pastDay(),
  marginPct: optional(between(0, 100, 2)),
  stageId: optional(id()),
  setProjectTotals: flag(),
  skipsKnown: flag(),
  takesCurrency: flag(),
});

const addUp = (rows, name) => sumOf(rows, (row) => toCents(row[name] ?? 0));

function rowsToSend(preview, { skipsKnown, marginPct }) {
  const rows = (preview?.rows ?? []).filter((row) => !(skipsKnown && row.alreadyThere));
  if (typeof marginPct !== 'number') return rows;
  return rows.map((row) => ({
    budget: fromCents(budgetAtMargin(toCents(row.contractValue), marginPct)),
    ...row,
  }));
}

/** Without a `project`, the import starts one. */
export function useImportForm({ kind, project, onImported }) {
  const { currency } = useFormat();
  const imports = useWrites(IMPORTS);
  const [ids] = useState(() => ({ id: newId(), projectId: project?.id ?? newId() }));
  const stages = useStages(project?.id).items;
  const reader = usePreview({ kind, projectId: project?.id });
  const [copy, setCopy] = useState(null);
  const copied = useStages(copy?.project.id);
  const preview = copy
    ? copied.data && previewOfStages(copied.items, { ...copy, existing: stages })
    : reader.preview;

  const needsStage = (rows) => kind === 'costs' && rows.some((row) => !row.stageId);
  const isForeign = Boolean(preview?.warnings.some(({ code }) => code === 'other_currency'));

  function check(values) {
    const missing = (field) => ({ field, code: 'required' });
    const rows = rowsToSend(preview, values);
    if (!preview) return !form.getValues('pasted').trim() && missing('pasted');
    if (preview.total === null || reader.isReading) return { code: 'import_unanswered' };
    if (!project && !values.newProjectName) return missing('newProjectName');
    if (needsStage(rows) && !values.stageId) return missing('stageId');
    if (isForeign && !values.takesCurrency) return missing('takesCurrency');
    return rows.length === 0 && missing('skipsKnown');
  }

  async function submit({ marginPct, skipsKnown, takesCurrency: _, ...options }) {
    if (!preview) return reader.read({ text: form.getValues('pasted') });
    const fileName = (copy?.project.name ?? reader.source.name)?.slice(-LIMITS.nameLength);
    const rows = rowsToSend(preview, { marginPct, skipsKnown });
    return onImported(await imports.create({ ...ids, ...options, kind, currency, fileName, rows }));
  }

  const form = useForm({
    schema: preview ? OPTIONS : SOURCE,
    defaults: {
      pasted: '',
      newProjectName: '',
      asOf: today(),
      marginPct: null,
      stageId: null,
      setProjectTotals: !project || toCents(project.contractValue) === 0,
      skipsKnown: true,
      takesCurrency: false,
    },
    check,
    submit,
  });

  const rows = rowsToSend(preview, form.values);
  const sumOfAll = (name) => addUp(stages, name) + addUp(rows, name);
  return {
    form,
    reader,
    preview,
    rows,
    stages,
    isForeign,
    needsStage: needsStage(rows),
    total: addUp(rows, kind === 'costs' ? 'amount' : 'contractValue'),
    sums: { contractValue: sumOfAll('contractValue'), budget: sumOfAll('budget') },
    copy: copy && { ...copy, read: copied },
    setCopy,
    back() {
      setCopy(null);
      reader.clear();
      form.set('takesCurrency', false);
    },
  };
}
