/** Lets the system wake the app to send its outbox. Imported at start-up, since a task must be defined by then. */
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { recordError } from '../crashLog';
import { outboxOf } from '../outbox/device';
import { loadSession } from '../session';

const TASK = 'send-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK, async () => {
  try {
    const session = await loadSession();
    if (session.token) {
      const outbox = outboxOf(session);
      await outbox.retry();
      await outbox.settled();
    }
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    recordError(error, 'sync');
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const scheduleBackgroundSync = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch((error) =>
    recordError(error, 'sync'),
  );
