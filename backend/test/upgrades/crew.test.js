/** The upgrade fills the crew list from the timesheets that release 1.0.0 stored. */
import { mkdirSync } from 'node:fs';

import { afterEach, expect, test } from '@jest/globals';

import { connectDatabase } from '../../app/database/index.js';
import { migrate } from '../../app/database/migrations.js';
import { insertRows } from '../../app/database/queries.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const made = { createdBy: 'u', createdAt: '2026-12-01T00:00:00.000Z' };

// Company, name, its key, day and hourly rate.
const TIMESHEETS = [
  ['a', 'ION', 'ion', '2026-03-01', 2000],
  ['a', 'Ion', 'ion', '2026-06-01', 2500],
  ['a', 'ion', 'ion', '2026-01-01', 1800],
  ['a', 'Ana', 'ana', '2026-01-01', 3000],
  ['b', 'Ion', 'ion', '2026-09-01', 900],
];

afterEach(removeInstallations);

async function storeOldTimesheets(db) {
  const { createdAt } = made;
  const company = {
    name: 'Firm',
    currency: 'EUR',
    currencyLocked: 1,
    taxHundredths: 0,
    ownerId: 'u',
    createdAt,
  };
  const project = {
    name: 'Site',
    client: '',
    siteAddress: '',
    startDate: '2026-01-01',
    status: 'active',
    contractValue: 0,
    budget: 0,
    alertLevel: 0,
    ...made,
  };
  const cost = {
    kind: 'timesheet',
    category: 'labour',
    amount: 0,
    counted: 0,
    isRefund: 0,
    searchText: '',
    ...made,
  };
  for (const id of ['a', 'b']) {
    await insertRows(db, 'companies', [{ id, ...company }]);
    await insertRows(db, 'projects', [{ id, companyId: id, ...project }]);
  }
  const timesheets = TIMESHEETS.map(([companyId, workerName, nameKey, date, hourlyRate], at) => ({
    id: `${at}`,
    companyId,
    projectId: companyId,
    workerName,
    nameKey,
    date,
    hourlyRate,
    ...cost,
  }));
  await insertRows(db, 'costs', timesheets);
}

test('each firm gets each of its names once, at its latest rate', async () => {
  const { settings } = await newInstallation();
  mkdirSync(settings.dataDir);
  const { db } = await connectDatabase(settings);
  try {
    await migrate(db, { last: '001-records' });
    await storeOldTimesheets(db);
    await migrate(db);
    const crew = await db.selectFrom('crew').selectAll().orderBy('companyId').orderBy('nameKey').execute();
    expect(crew).toMatchObject([
      { companyId: 'a', name: 'Ana', hourlyRate: 3000 },
      { companyId: 'a', name: 'Ion', hourlyRate: 2500 },
      { companyId: 'b', name: 'Ion', hourlyRate: 900 },
    ]);
  } finally {
    await db.destroy();
  }
});
