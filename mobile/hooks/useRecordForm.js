/** A form that creates a record of `resource`, or edits `record` when one is given. */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { newId } from '@/services/ids';
import { useForm } from './useForm';
import { useRecordSaver } from './useRecordSaver';

/**
 * `defaults` names the form's fields, and `record` fills them. `prepare(body, id)` runs before sending: it returns
 * the body to send, or nothing to stay on the form. A record that `isFinal` can't be edited, so one that was
 * retyped after a lost answer is withdrawn and made anew. `nameOf` is useRecordSaver's.
 */
export function useRecordForm({ record, defaults, prepare = (body) => body, isFinal, onSaved, ...options }) {
  const saver = useRecordSaver(options);
  const [firstId] = useState(() => record?.id ?? newId());
  const [opened] = useState(() =>
    Object.fromEntries(
      Object.entries(defaults).map(([name, value]) => [name, record ? (record[name] ?? null) : value]),
    ),
  );
  const lastTry = useRef(null);

  async function save(body) {
    if (record) return (await saver.edit(opened, { ...body, id: firstId })) ?? record;
    const earlier = lastTry.current ?? { id: firstId, body };
    const id = isFinal && !isEqual(earlier.body, body) ? newId() : earlier.id;
    lastTry.current = { id, body };
    return saver.create({ ...body, id });
  }

  return useForm({
    ...options,
    defaults: opened,
    async submit(values) {
      // The schema's defaults for fields that this form lacks would wipe them on an edit.
      const body = await prepare(pick(values, Object.keys(opened)), firstId);
      if (body) onSaved(await save(body));
    },
  });
}
