/** Writes that need a connection. Reports and costs go through the outbox instead. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { refresh } from '@/services/cache/queries';
import { recordError } from '@/services/crashLog';
import { RequestFailure } from '@/services/http';
import { showToast } from '@/services/toast';

/**
 * The writes to a resource, which its feature's writes.js declares as `{ path, refreshes, timeout? }`. Once one succeeds, the
 * resource's own reads and those that it `refreshes` are read again: only its project's, where the answer names one.
 */
export function useWrites({ path, refreshes, timeout }) {
  const { api } = useSession();
  const queryClient = useQueryClient();

  async function send(method, parts, data, params) {
    const answer = await api.request({ method, url: [path, ...parts].join('/'), data, params, timeout });
    refresh(queryClient, [path, ...refreshes], answer?.projectId && [answer.projectId]);
    return answer;
  }
  return {
    send,
    read: (id) => api.get(`${path}/${id}`),
    create: (body) => send('POST', [], body),
    edit: (id, body) => send('PATCH', [id], body),
    remove: (id, params) => send('DELETE', [id], undefined, params),
    act: (id, verb, body = {}) => send('POST', [id, verb], body),
  };
}

/** Reports what is a fault of the app's rather than an answer of the server's. */
export function noteUnexpected(error) {
  if (!(error instanceof RequestFailure)) recordError(error, 'write');
}

/** For a button outside a form: `run(task)` shows a failure as a toast, and resolves to whether it went well. */
export function useBusyTask() {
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
