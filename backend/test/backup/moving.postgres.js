/** Moving a firm between the two databases by backup and restore. */
import path from 'node:path';

import { afterEach, expect, test } from '@jest/globals';

import { findDrift } from '../../app/books/recompute.js';
import { firmWithEveryRecord, readEveryRecord } from '../support/everyRecord.js';
import { clientFor } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

afterEach(removeInstallations);

test.each([
  ['SQLite', 'PostgreSQL'],
  ['PostgreSQL', 'SQLite'],
])('a backup of %s restores into %s, and the firm works on', async (from, to) => {
  const source = await newInstallation({ postgres: from === 'PostgreSQL' });
  const firm = await firmWithEveryRecord((await source.start()).url);
  const file = path.join(source.folder, 'firm.tar.gz');
  expect(await source.run('backup', file)).toMatchObject({ status: 0 });

  const target = await newInstallation({ postgres: to === 'PostgreSQL' });
  expect(await target.run('restore', file)).toMatchObject({ status: 0 });
  const { url } = await target.start();
  const { email, password } = firm.owner;
  const owner = clientFor(url, (await clientFor(url).post('/auth/login', { email, password })).token);
  expect(await readEveryRecord(owner)).toEqual(await readEveryRecord(firm.owner));

  await owner.post('/expenses', firm.expense({ stageId: firm.stages[1].id }));
  expect(await target.withDatabase(findDrift)).toEqual([]);
});
