/** What the upgrade makes of the sign-ins and deleted accounts of release 1.0.0. */
import { mkdirSync } from 'node:fs';

import { afterEach, expect, test } from '@jest/globals';

import { hashOf } from '../../app/access/secrets.js';
import { connectDatabase } from '../../app/database/index.js';
import { migrate } from '../../app/database/migrations.js';
import { insertRows } from '../../app/database/queries.js';
import { clientFor } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const createdAt = '2020-01-01T00:00:00.000Z';

afterEach(removeInstallations);

async function storeOldAccounts(db) {
  const user = (id, email) => ({ id, email, displayName: id, language: 'en', createdAt });
  const invite = ([email, status], at) => ({
    id: `${at}`,
    code: `${at}`,
    companyId: 'firm',
    createdBy: 'owner',
    createdAt,
    expiresAt: createdAt,
    role: 'field',
    email,
    status,
  });
  await insertRows(db, 'users', [
    user('owner', 'owner@example.test'),
    user('left', 'left@example.test'),
    user('gone', null),
  ]);
  await insertRows(
    db,
    'sessions',
    ['phone', 'desk'].map((token) => ({ id: hashOf(token), userId: 'owner', createdAt })),
  );
  await insertRows(db, 'companies', [
    {
      id: 'firm',
      name: 'Firm',
      currency: 'EUR',
      currencyLocked: 0,
      taxHundredths: 0,
      ownerId: 'owner',
      createdAt,
    },
  ]);
  await insertRows(db, 'memberships', [
    { id: 'm', companyId: 'firm', userId: 'owner', role: 'owner', joinedAt: createdAt },
  ]);
  const invites = [
    ['left@example.test', 'used'],
    ['gone@example.test', 'used'],
    ['gone@example.test', 'open'],
    ['awaited@example.test', 'open'],
  ];
  await insertRows(db, 'invites', invites.map(invite));
}

test('old sign-ins still work and can be ended, and a deleted account’s address leaves the invites', async () => {
  const installation = await newInstallation();
  mkdirSync(installation.settings.dataDir);
  const { db } = await connectDatabase(installation.settings);
  await migrate(db, { last: '001-records' })
    .then(() => storeOldAccounts(db))
    .finally(() => db.destroy());

  const { url } = await installation.start();
  const desk = clientFor(url, 'desk');
  const lost = (await desk.all('/me/sessions')).find(({ current }) => !current);
  expect((await clientFor(url, 'phone').send('GET', '/me')).status).toBe(200);
  await desk.delete(`/me/sessions/${lost.id}`);
  expect((await clientFor(url, 'phone').send('GET', '/me')).status).toBe(401);

  const addresses = (await desk.all('/invites')).map(({ email }) => email);
  expect(addresses.reverse()).toEqual(['left@example.test', '', '', 'awaited@example.test']);
});
