/** Writes that need a connection. Reports go through the outbox instead. */
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { readAgain } from '@/services/cache/queries';
import { recordError } from '@/services/crashLog';
import { RequestFailure } from '@/services/http';
import { showToast } from '@/services/toast';

/** Returns `send(method, path, body?, params?)`. Whatever is on screen is read again once it succeeds. */
export function useSend() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useCallback(
    async (method, url, data, params) => {
      const answer = await api.request({ method, url, data, params });
      readAgain(queryClient);
      return answer;
    },
    [api, queryClient],
  );
}

/** Reports what is a fault of the app's rather than an answer of the server's. */
export function noteUnexpected(error) {
  if (!(error instanceof RequestFailure)) recordError(error, 'write');
}

/** For a button outside a form: `run(task)` shows a failure as a toast, and resolves to whether it went well. */
export function useErrand() {
  const errorText = useErrorText();
  const [isBusy, setBusy] = useState(false);

  async function run(task) {
    setBusy(true);
    try {
      await task();
      return true;
    } catch (error) {
      noteUnexpected(error);
      showToast({ text: errorText(error), tone: 'error' });
      return false;
    } finally {
      setBusy(false);
    }
  }
  return { run, isBusy };
}
