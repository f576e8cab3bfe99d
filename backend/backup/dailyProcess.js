/** Makes the daily backup for the server that started this process, and tells it what there is to know. */
import { constants, setPriority } from 'node:os';

import { areOnSameDisk } from '../app/storage/room.js';
import { backUpIfDue } from './daily.js';
import { listBackups, readNotes } from './shelf.js';

const statusOf = ({ backupDir, dataDir }) => ({
  lastBackupAt: listBackups(backupDir)[0]?.madeAt ?? null,
  isOnSameDisk: areOnSameDisk(backupDir, dataDir),
  hasLostUploads: readNotes(backupDir).hasLostUploads,
});

async function backUp(settings) {
  // On a large firm the owner would otherwise see no backup at all for a minute.
  process.send({ status: statusOf(settings) });
  await backUpIfDue(settings);
  return { status: statusOf(settings), failure: null };
}

setPriority(constants.priority.PRIORITY_LOW);
process.once('disconnect', () => process.exit());
process.once('message', async (settings) => {
  const outcome = await backUp(settings).catch(({ message, code }) => ({ failure: { message, code } }));
  process.send(outcome, () => process.exit());
});
