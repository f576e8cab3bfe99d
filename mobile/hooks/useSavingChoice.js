/** For a group of buttons that each save at once. */
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { readAgain } from '@/services/cache/queries';
import { useErrand } from './writes';

/**
 * `save(choice, task)` runs one task at a time, and resolves to whether it went well. `saving` names the choice
 * until the list at `listPath` has been read again, so the old value is never on screen as if it were settled.
 */
export function useSavingChoice(listPath) {
  const queryClient = useQueryClient();
  const { run } = useErrand();
  const [saving, setSaving] = useState(null);
  const isRunning = useRef(false);

  async function save(choice, task) {
    // A second tap can land before the buttons have turned busy.
    if (isRunning.current) return false;
    isRunning.current = true;
    setSaving(choice);
    const isDone = await run(task);
    if (isDone) await readAgain(queryClient, ({ queryKey: [path] }) => path === listPath);
    isRunning.current = false;
    setSaving(null);
    return isDone;
  }
  return { save, saving };
}
