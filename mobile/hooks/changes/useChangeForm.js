/** The forms of a change order. Each gives `{ form, attachments }`, the latter for the client's sign-off. */
import { useState } from 'react';
import { changeOrderSchema, fieldRules } from '#rules';
import { today } from '@/services/clock';
import { useAttachments } from '../useAttachments';
import { useForm } from '../useForm';
import { useRecordForm } from '../useRecordForm';
import { useRecordSaver } from '../useRecordSaver';
import { CHANGE_ORDERS } from './writes';

// The server takes a missing day as today, but a cleared field must not mean one.
const approvalSchema = fieldRules.record({ approvedOn: fieldRules.pastDay() });
const needsItsDay = ({ status, approvedOn }) =>
  status === 'approved' && !approvedOn ? { field: 'approvedOn', code: 'required' } : null;

// Not a copy: the form's `failure` is worked out when it is read.
const withSignOff = (form, attachments) => ({
  form: Object.assign(form, { isDirty: form.isDirty || attachments.isChanged }),
  attachments,
});

/** Adds one to a project, or edits `change`. */
export function useChangeForm({ projectId, change, onSaved }) {
  const attachments = useAttachments(change?.attachments ?? []);
  const form = useRecordForm({
    resource: CHANGE_ORDERS,
    schema: changeOrderSchema,
    record: change,
    defaults: {
      projectId,
      title: '',
      date: today(),
      price: null,
      cost: null,
      status: 'pending',
      approvedOn: today(),
      attachmentIds: [],
      ...(!change && { stageId: null }),
    },
    check: needsItsDay,
    ready: attachments.settled,
    prepare: (body) => ({
      ...body,
      approvedOn: body.status === 'approved' ? body.approvedOn : null,
      attachmentIds: attachments.ids(),
    }),
    onSaved,
  });
  return withSignOff(form, attachments);
}

export function useApprovalForm({ change, onSaved }) {
  const [opened] = useState(change);
  const attachments = useAttachments(change.attachments);
  const saver = useRecordSaver({ resource: CHANGE_ORDERS, schema: changeOrderSchema });
  const form = useForm({
    schema: approvalSchema,
    defaults: { approvedOn: today() },
    ready: attachments.settled,
    async submit({ approvedOn }) {
      await saver.edit(opened, {
        id: change.id,
        status: 'approved',
        approvedOn,
        attachmentIds: attachments.ids(),
      });
      onSaved();
    },
  });
  return withSignOff(form, attachments);
}
