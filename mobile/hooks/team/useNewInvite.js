/** The form that invites someone. Once it is saved, `invite` holds the code. */
import { useState } from 'react';
import { inviteSchema } from '#rules';
import { newId } from '@/services/ids';
import { useForm } from '../useForm';
import { useSend } from '../writes';

export function useNewInvite() {
  const send = useSend();
  const [invite, setInvite] = useState(null);
  // An invite can't be edited, so only a second try with the same values may share the first one's id.
  const [ids] = useState(() => new Map());
  const form = useForm({
    schema: inviteSchema,
    defaults: { email: '', role: 'field' },
    async submit({ email, role }) {
      const values = `${email} ${role}`;
      if (!ids.has(values)) ids.set(values, newId());
      setInvite(await send('POST', '/invites', { id: ids.get(values), email, role }));
      form.reset();
    },
  });
  return { form, invite };
}
