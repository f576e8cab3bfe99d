/** The form that gives a member another role, and the button that removes them. */
import { useTranslation } from 'react-i18next';
import { memberChangesSchema } from '#rules';
import { useConfirmedErrand } from '../useConfirmedErrand';
import { useForm } from '../useForm';
import { useSend } from '../writes';

export function useMemberForm({ member, onDone }) {
  const { t } = useTranslation();
  const send = useSend();
  const { ask, isBusy } = useConfirmedErrand();
  const path = `/members/${member.id}`;
  const form = useForm({
    schema: memberChangesSchema,
    defaults: { role: member.role },
    async submit(body) {
      await send('PATCH', path, body);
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
    if (await ask(question, 'DELETE', path)) onDone();
  }
  return { form, remove, isRemoving: isBusy };
}
