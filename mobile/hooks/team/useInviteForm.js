/** The form that invites someone. `onSaved` gets the invite with its code. */
import { useState } from 'react';
import { inviteSchema } from '#rules';
import { newId } from '@/services/ids';
import { useForm } from '../useForm';
import { useSend } from '../writes';

export function useInviteForm({ onSaved }) {
  const send = useSend();
  // An invite can't be edited, so only a second try with the same values may share the first one's id.
  const [ids] = useState(() => new Map());
  return useForm({
    schema: inviteSchema,
    defaults: { email: '', role: 'field' },
    async submit({ email, role }) {
      const values = `${email} ${role}`;
      if (!ids.has(values)) ids.set(values, newId());
      onSaved(await send('POST', '/invites', { id: ids.get(values), email, role }));
    },
  });
}
