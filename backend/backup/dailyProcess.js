/** Makes the daily backup for the server that started this process, and tells it `{ lostFiles }` or `{ failure }`. */
import { constants, setPriority } from 'node:os';

import { backUpIfDue } from './daily.js';

setPriority(constants.priority.PRIORITY_LOW);
process.once('disconnect', () => process.exit());
process.once('message', async (settings) => {
  const outcome = await backUpIfDue(settings).then(
    (saved) => ({ lostFiles: saved?.lostFiles ?? [] }),
    ({ message, code }) => ({ failure: { message, code } }),
  );
  process.send(outcome, () => process.exit());
});
