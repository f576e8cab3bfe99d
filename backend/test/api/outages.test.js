/** A full disk or a lost database gives a 5xx and no half-written record, and the server carries on. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, test } from '@jest/globals';
import { sql } from 'kysely';

import { onCluster } from '../support/database.js';
import { buildFirm, foundCompany, pdf } from '../support/index.js';
import { expectRefusal, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests({ env: { LOG_LEVEL: 'silent' } });

/** SQLite is let grow no further, as on a full disk. PostgreSQL drops every connection and takes no new one. */
async function setOutage(isOut) {
  if (!server.database) {
    await sql.raw(`pragma max_page_count = ${isOut ? 1 : 1_000_000}`).execute(server.db);
    return;
  }
  const { name } = server.database;
  await onCluster(`alter database ${name} allow_connections ${!isOut}`);
  if (isOut)
    await onCluster(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
}

test('reports sent into an outage of the database are whole or absent, and go through afterwards', async () => {
  const firm = await buildFirm(server.url);
  const { owner, worker, stages } = firm;
  const reports = Array.from({ length: 30 }, (_, newPct) =>
    firm.report({
      notes: 'x'.repeat(9000),
      progress: [{ stageId: stages[0].id, newPct }],
      costs: [{ description: 'Sand', amount: 10 }],
    }),
  );
  const sendAll = (some) =>
    Promise.all(some.map(async (report) => (await worker.send('POST', '/reports', report)).status));

  const [underWay] = await Promise.all([sendAll(reports.slice(0, 25)), setOutage(true)]);
  expect(underWay.filter((status) => ![201, 500].includes(status))).toEqual([]);
  expect(await sendAll(reports.slice(25))).toEqual(Array(5).fill(500));

  await setOutage(false);
  const stored = await owner.all('/reports');
  expect(stored.length).toBeGreaterThanOrEqual(underWay.filter((status) => status === 201).length);
  expect(await overviewOf(firm)).toMatchObject({ expenses: (10 * stored.length).toFixed(2) });
  expect(Math.max(...(await sendAll(reports)))).toBe(201);
  expect(await overviewOf(firm)).toMatchObject({ expenses: '300.00' });
});

test('an upload for which the disk has no room leaves no part of itself', async () => {
  const standIn = fileURLToPath(new URL('../support/standInProcess.js', import.meta.url));
  // The system stops this server's files at about a megabyte.
  const child = spawn('sh', ['-c', 'ulimit -f 2000 && exec "$0" "$1"', process.execPath, standIn]);
  try {
    const { url, dataDir } = JSON.parse(await once(child.stdout, 'data'));
    const owner = await foundCompany(url);
    await expectRefusal(owner.upload(Buffer.concat([pdf()], 5_000_000)), 500, 'server_error');
    expect(await readdir(path.join(dataDir, 'media'))).toEqual([]);
    expect(await owner.upload(pdf())).toMatchObject({ bytes: pdf().length });
  } finally {
    child.kill();
    await once(child, 'exit');
  }
});
