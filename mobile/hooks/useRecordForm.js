/** A form that creates a record at `path`, or edits `record` when one is given. */
import { useRef, useState } from 'react';
import { newId } from '@/services/ids';
import { useForm } from './useForm';
import { useSend } from './writes';

const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );

/**
 * `defaults` names the form's fields, and `record` fills them. `prepare(body)` runs before sending: it returns
 * the body to send, or nothing to stay on the form.
 */
export function useRecordForm({ path, record, defaults, prepare = (body) => body, onSaved, ...options }) {
  const send = useSend();
  const [id] = useState(() => record?.id ?? newId());
  const [opened] = useState(() =>
    Object.fromEntries(
      Object.entries(defaults).map(([name, value]) => [name, record ? (record[name] ?? null) : value]),
    ),
  );
  const mayBeStored = useRef(false);

  // The schema's defaults for fields that this form lacks would wipe them on an edit.
  const formFieldsOf = (values) =>
    Object.fromEntries(Object.keys(opened).map((name) => [name, values[name]]));

  async function save(body) {
    const isRepeat = mayBeStored.current;
    // Only what the user changed, so that a colleague's edit of another field stands.
    if (record) return send('PATCH', `${path}/${id}`, isRepeat ? body : changesBetween(opened, body));
    const stored = await send('POST', path, { ...body, id });
    // If an earlier try arrived and its answer did not, the server has kept that try's values.
    const corrections = isRepeat ? changesBetween(stored, body) : {};
    return Object.keys(corrections).length > 0 ? send('PATCH', `${path}/${id}`, corrections) : stored;
  }

  return useForm({
    ...options,
    defaults: opened,
    async submit(values) {
      const body = await prepare(formFieldsOf(values));
      if (!body) return;
      try {
        onSaved(await save(body));
      } catch (error) {
        mayBeStored.current ||= error.kind !== 'refused';
        throw error;
      }
    },
  });
}
