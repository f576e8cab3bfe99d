/** How a form that needs a connection saves: safely repeated, in the currency on screen, and never over a colleague unseen. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldWords } from '@/context/fieldWords';
import { useFormat } from '@/context/format';
import { readAgain } from '@/services/cache/queries';
import { createRecordSaver } from '@/services/recordSaver';
import { showToast } from '@/services/toast';
import { useWrites } from './writes';

/** `nameOf(id)` words a stage's id. */
export function useRecordSaver({ resource, schema, nameOf }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const queryClient = useQueryClient();
  const wordField = useFieldWords();
  const writes = useWrites(resource);
  const [saver] = useState(createRecordSaver);

  function tellReplaced({ replaced = [] }) {
    if (replaced.length === 0) return;
    const worded = (name, value) =>
      wordField({ name, rule: schema.fields[name], value: nameOf?.(value) ?? value });
    // An invoice's line is an amount on a stage.
    const lineOf = ({ field, line, value }) =>
      line
        ? t('log.fieldOfLine', { name: worded('amount', value && line.amount), line: nameOf(line.stageId) })
        : worded(field, value);
    showToast({ title: t('forms.replaced'), text: replaced.map(lineOf).join('\n'), stays: true });
  }

  async function send(method, parts, body) {
    if (method === 'GET') return writes.read(...parts);
    if (!body) return writes.send(method, parts);
    try {
      const answer = await writes.send(method, parts, { ...body, currency });
      tellReplaced(answer);
      return answer;
    } catch (failure) {
      // The form was out of date: the currency has changed, a stage was finalized, a colleague has billed.
      if (failure.kind === 'refused') readAgain(queryClient);
      throw failure;
    }
  }

  return {
    create: (record) => saver.create(send, record),
    edit: (opened, record) => saver.edit(send, opened, record),
  };
}
