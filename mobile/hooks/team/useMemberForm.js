/** The form that gives a member another role, and the button that removes them. */
import { useTranslation } from 'react-i18next';
import { memberChangesSchema } from '#rules';
import { useConfirmedTask } from '../useConfirmedTask';
import { useForm } from '../useForm';
import { useWrites } from '../writes';
import { MEMBERS } from './writes';

export function useMemberForm({ member, onDone }) {
  const { t } = useTranslation();
  const members = useWrites(MEMBERS);
  const { ask, isBusy } = useConfirmedTask();
  const form = useForm({
    schema: memberChangesSchema,
    defaults: { role: member.role },
    async submit(body) {
      await members.edit(member.id, body);
      onDone();
    },
  });

  async function remove() {
    const question = {
      title: t('team.removeTitle', { name: member.displayName }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await ask(question, () => members.remove(member.id))) onDone();
  }
  return { form, remove, isRemoving: isBusy };
}
