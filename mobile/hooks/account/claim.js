/** The two answers to "is this earlier account yours?". */
import { identitySchema } from '#rules';
import { useSession } from '@/context/session';
import { useBusyTask } from '../writes';
import { enter, offerPassword } from './signIn';
import { useConfirmedForm } from './useConfirmedForm';
import { settleLanguage } from './useLanguage';
import { useAccountWrites } from './writes';

export function useKeepAccount() {
  const { token, user } = useSession();
  const { keepAccount } = useAccountWrites();
  const { run, isBusy } = useBusyTask();

  function keep() {
    if (!user.hasPassword) offerPassword(token);
    return run(async () => {
      await settleLanguage(user);
      await keepAccount();
    });
  }
  return { keep, isKeeping: isBusy };
}

export function useStartClean() {
  const { startClean } = useAccountWrites();
  return useConfirmedForm({
    schema: identitySchema,
    async submit(identity) {
      const answer = await startClean(identity);
      offerPassword(answer.token);
      await enter(answer, { byCode: true });
    },
  });
}
