/** The upgrade closes the spare invites that release 1.0.0 let pile up. */
import { mkdirSync } from 'node:fs';

import { afterEach, expect, test } from '@jest/globals';

import { connectDatabase } from '../../app/database/index.js';
import { migrate } from '../../app/database/migrations.js';
import { insertRows } from '../../app/database/queries.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const createdAt = '2026-12-01T00:00:00.000Z';

// Company, address, status as stored, and status after the upgrade; oldest first.
const INVITES = [
  ['a', 'twice', 'open', 'revoked'],
  ['a', 'twice', 'open', 'open'],
  ['b', 'twice', 'open', 'open'],
  ['a', 'removed', 'used', 'used'],
  ['a', 'removed', 'open', 'revoked'],
  ['b', 'removed', 'open', 'open'],
  ['a', 'member', 'open', 'revoked'],
  ['b', 'member', 'open', 'open'],
  ['a', 'kept', 'open', 'open'],
  ['a', 'kept', 'revoked', 'revoked'],
];

afterEach(removeInstallations);

async function storeOldInvites(db) {
  const company = {
    name: 'Firm',
    currency: 'EUR',
    currencyLocked: 0,
    taxHundredths: 0,
    ownerId: 'u',
    createdAt,
  };
  await insertRows(db, 'users', [{ id: 'u', email: 'member', displayName: 'M', language: 'en', createdAt }]);
  await insertRows(db, 'companies', [
    { id: 'a', ...company },
    { id: 'b', ...company },
  ]);
  await insertRows(db, 'memberships', [
    { id: 'm', companyId: 'a', userId: 'u', role: 'owner', joinedAt: createdAt },
  ]);
  const shared = { createdBy: 'u', createdAt, role: 'manager', expiresAt: '2099-01-01T00:00:00.000Z' };
  const invites = INVITES.map(([companyId, email, status], at) => ({
    id: `${at}`,
    code: `${at}`,
    companyId,
    email,
    status,
    ...shared,
  }));
  await insertRows(db, 'invites', invites);
}

test('an address keeps its latest open invite, and none once it has joined', async () => {
  const { settings } = await newInstallation();
  mkdirSync(settings.dataDir);
  const { db } = await connectDatabase(settings);
  try {
    await migrate(db, { last: '001-records' });
    await storeOldInvites(db);
    await migrate(db);
    const upgraded = await db.selectFrom('invites').select('status').orderBy('id').execute();
    expect(upgraded.map(({ status }) => status)).toEqual(INVITES.map((invite) => invite.at(-1)));
  } finally {
    await db.destroy();
  }
});
