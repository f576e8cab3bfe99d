/** A form for which holding the phone is not enough: it also takes the current password or a mailed code. */
import { useState } from 'react';
import { LIMITS } from '#rules';
import { useSession } from '@/context/session';
import { useForm } from '../useForm';
import { useBusyTask } from '../writes';
import { useAccountWrites } from './writes';

const FRESH_MS = LIMITS.freshSignInMinutes * 60_000;

/**
 * Takes what useForm does, with a schema that has `currentPassword` and `code`. Gives `{ form, identity }` for
 * IdentityFields. `identity.field` is the one of the two that is asked for, or null just after a code sign-in.
 */
export function useConfirmedForm({ schema, defaults, submit }) {
  const { user, codeAt } = useSession();
  const { requestOwnCode } = useAccountWrites();
  const { run, isBusy } = useBusyTask();
  const usualField = user.hasPassword ? 'currentPassword' : 'code';
  const [field, setField] = useState(() => (Date.now() - codeAt < FRESH_MS ? null : usualField));
  const [sent, setSent] = useState(null);

  const form = useForm({
    schema,
    defaults: { ...defaults, currentPassword: '', code: '' },
    check: (body) => field && !body[field] && { field, code: 'confirmation_needed' },
    async submit(body) {
      try {
        await submit(body);
      } catch (error) {
        // The sign-in stopped being fresh while the form was open.
        if (error.code === 'confirmation_needed') setField(usualField);
        throw error;
      }
    },
  });

  const askForCode = () =>
    run(async () => {
      const answer = await requestOwnCode();
      form.set('currentPassword', '');
      form.set('code', '');
      setField('code');
      setSent((before) => ({ ...answer, email: user.email, count: (before?.count ?? 0) + 1 }));
    });

  return { form, identity: { field, sent, askForCode, isAsking: isBusy } };
}
