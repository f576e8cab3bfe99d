/** A form for a kind that goes through the outbox, with its attachments. */
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useOutbox } from '@/context/outbox';
import { useAttachments } from '../useAttachments';
import { useForm } from '../useForm';
import { useQueuedSaver } from './useQueuedSaver';

/** A file that has yet to arrive is known by the name that its item keeps, or by none. */
function filesOf({ attachmentIds = [], attachments = [] }, item) {
  const pending = (id) => {
    const { name = '', mimeType = '' } = item?.labels.files?.find((file) => file.id === id) ?? {};
    return { mediaId: id, fileName: name, contentType: mimeType };
  };
  return attachmentIds.map((id) => attachments.find(({ mediaId }) => mediaId === id) ?? pending(id));
}

/**
 * `defaults` names the form's fields, and the `stored` record or the outbox `item` fills them. `prepare(body)` gives
 * the body to save. `onSaved` gets the record, or nothing while it is still queued. Other options are useForm's.
 */
export function useQueuedForm({
  kind,
  stored,
  item,
  defaults,
  prepare = (body) => body,
  onSaved,
  ...options
}) {
  const record = item?.record ?? stored;
  const saver = useQueuedSaver({ kind, stored, item });
  const attachments = useAttachments(filesOf(record ?? {}, item), useOutbox().store.files);
  const [opened] = useState(() => ({ ...defaults, ...pick(record, Object.keys(defaults)) }));

  const form = useForm({
    ...options,
    defaults: opened,
    ready: attachments.settled,
    async submit(values) {
      // The schema's defaults for fields that this form lacks would wipe them on an edit.
      const body = { ...prepare(pick(values, Object.keys(opened))), attachmentIds: attachments.ids() };
      onSaved(await saver.save(body, { keepFiles: attachments.keepOnDevice }));
    },
  });
  // Not a copy: the form's `failure` is worked out when it is read.
  Object.assign(form, { isDirty: form.isDirty || attachments.isChanged, abandon: saver.abandon });
  return { form, attachments, mayBookLate: saver.mayBookLate };
}
