/** Sign-ins that their user can see and that lapse, the devices that have signed in, and a code for each device. */
import { randomUUID } from 'node:crypto';

import { updateRow } from '../app/database/queries.js';
import { addColumns, addIndexes, createTable } from '../app/database/schema.js';

export async function up(db) {
  // Null, or 'asked' or 'held' while the holder of a newly proven address has yet to say that the account is theirs.
  await addColumns(db, 'users', { claim: 'text?' });

  await addColumns(db, 'sessions', {
    publicId: "text default ''",
    lastUsedAt: "text default ''",
    deviceName: 'text?',
    byCode: 'integer default 0',
  });
  // Nobody knows when these were last used, so their time runs from the upgrade.
  const lastUsedAt = new Date().toISOString();
  for (const { id } of await db.selectFrom('sessions').select('id').execute())
    await updateRow(db, 'sessions', id, { publicId: randomUUID(), lastUsedAt });

  // The id is the hash of a device's key or of a network address.
  await createTable(db, 'knownDevices', {
    columns: { userId: 'key', id: 'key' },
    key: ['userId', 'id'],
    parents: { userId: 'users' },
  });

  await addColumns(db, 'guesses', { subject: 'key?' });
  await addIndexes(db, 'guesses', { indexes: [['subject']] });

  // A code lasts minutes, so none is carried over. The id is the hash of the address and the device that asked.
  await db.schema.dropTable('emailCodes').execute();
  await createTable(db, 'emailCodes', {
    columns: { id: 'key', email: 'key', codeHash: 'text', tries: 'integer', expiresAt: 'key' },
  });
}
