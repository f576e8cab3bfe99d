/** The form that invites someone. Once it is saved, `invite` holds the code. */
import { useState } from 'react';
import { can, inviteSchema } from '#rules';
import { useSession } from '@/context/session';
import { useProjects } from '../reads';
import { useRecordForm } from '../useRecordForm';
import { useOpenInvites } from './reads';
import { INVITES } from './writes';

export function useNewInvite() {
  const { server } = useSession();
  const openInvites = useOpenInvites().items;
  const activeSites = useProjects().items.filter(({ status }) => status === 'active');
  const sitesFor = (role) => (can(role, 'seeAllProjects') ? [] : activeSites);
  const [saved, setSaved] = useState(null);

  const form = useRecordForm({
    resource: INVITES,
    schema: inviteSchema,
    defaults: { email: '', role: 'field', projectIds: [] },
    isFinal: true,
    prepare(body) {
      // A ticked site counts only while it is shown.
      const shown = sitesFor(body.role).map(({ id }) => id);
      return { ...body, projectIds: body.projectIds.filter((id) => shown.includes(id)), serverUrl: server };
    },
    onSaved(invite) {
      setSaved(invite);
      form.reset();
    },
  });

  const typed = form.values.email.trim().toLowerCase();
  return {
    form,
    sites: sitesFor(form.values.role),
    replacesOne: !form.isSubmitting && openInvites.some(({ email }) => email === typed),
    // The list learns how a slow mail ended.
    invite: saved && (openInvites.find(({ id }) => id === saved.id) ?? saved),
  };
}
