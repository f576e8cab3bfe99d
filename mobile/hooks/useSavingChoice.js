/** For a group of buttons that each save at once. */
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { readAgain } from '@/services/cache/queries';
import { useBusyTask } from './writes';

/**
 * `save(choice, task)` runs one task at a time, and resolves to whether it went well. `saving` names the choice
 * until the resource's list has been read again, so the old value is never on screen as if it were settled.
 */
export function useSavingChoice(resource) {
  const queryClient = useQueryClient();
  const { run } = useBusyTask();
  const [saving, setSaving] = useState(null);
  const isRunning = useRef(false);

  async function save(choice, task) {
    // A second tap can land before the buttons have turned busy.
    if (isRunning.current) return false;
    isRunning.current = true;
    setSaving(choice);
    const isDone = await run(task);
    if (isDone) await readAgain(queryClient, ({ queryKey: [path] }) => path === resource.path);
    isRunning.current = false;
    setSaving(null);
    return isDone;
  }
  return { save, saving };
}
