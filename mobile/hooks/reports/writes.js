/** What is done to a report with a connection. Writing, editing and deleting go through the outbox. */
import { useBusyTask, useWrites } from '../writes';

const REPORTS = { path: '/reports', refreshes: ['/dashboard'] };

export function useMarkSeen(reportId) {
  const { act } = useWrites(REPORTS);
  const { run, isBusy } = useBusyTask();
  return { markSeen: () => run(() => act(reportId, 'seen')), isBusy };
}
