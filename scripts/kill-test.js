/**
 * Kills a server of its own with SIGKILL under write load, 50 times. After each kill, all that was acknowledged must
 * be there, nothing may be half written, and the totals must equal a recomputation. With TEST_DATABASE_URL it runs
 * on PostgreSQL.
 */
import assert from 'node:assert/strict';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { addDays, fromCents } from '#rules';

import { findDrift } from '../backend/app/books/recompute.js';
import { isPostgres } from '../backend/app/database/queries.js';
import { buildFirm, clientFor, pdf, picture, today } from '../backend/test/support/index.js';
import { newInstallation, removeInstallations } from '../backend/test/support/installation.js';

const KILLS = 50;
const WRITERS = 12;
const LOAD_MS = [300, 1200];
const PHOTO = await picture();

const anyAmount = () => fromCents(randomInt(1, 100_000));
const anyDay = () => addDays(today(), -randomInt(400));

/** A write is `{ send, check }`: `check` passes once it is stored whole, and answers 404 before. */
function createRecord(who, path, body, summarize) {
  return {
    send: (clients) => clients[who].post(path, body),
    check: async ({ owner }) =>
      assert.deepEqual(summarize(await owner.get(`${path}/${body.id}`)), summarize(body)),
  };
}

function upload(who, id, bytes) {
  return {
    send: (clients) => clients[who].upload(bytes, { id }),
    async check({ owner }) {
      assert.ok(bytes.equals(await owner.get(`/media/${id}`)), `File ${id} differs.`);
      if (who === 'worker') assert.ok((await owner.get(`/media/${id}/thumb`)).length > 0);
    },
  };
}

/** Each gives the writes of one piece of work, in their order. */
const JOBS = [
  function reportWithPhoto({ report, stages }) {
    const photoId = randomUUID();
    const body = report({
      date: anyDay(),
      progress: stages.map(({ id }) => ({ stageId: id, newPct: randomInt(101) })),
      costs: stages.map(({ id }) => ({ stageId: id, description: 'Cement', amount: anyAmount() })),
      photos: [{ id: photoId }],
    });
    const lines = ({ progress, costs, photos }) =>
      [...progress.map((line) => line.newPct), ...costs.map((line) => line.amount), photos[0]?.id].sort();
    const photo = Buffer.concat([PHOTO, randomBytes(200_000)]);
    return [createRecord('worker', '/reports', body, lines), upload('worker', photoId, photo)];
  },

  function expenseWithBill({ expense }) {
    const billId = randomUUID();
    const body = expense({ date: anyDay(), amount: anyAmount(), attachmentIds: [billId] });
    return [
      upload('manager', billId, pdf(billId)),
      createRecord('manager', '/expenses', body, ({ amount, attachmentIds }) => [amount, attachmentIds]),
    ];
  },

  ({ timesheet }) => [
    createRecord(
      'manager',
      '/timesheets',
      timesheet({ date: anyDay(), hourlyRate: anyAmount() }),
      (sheet) => sheet.hourlyRate,
    ),
  ],

  ({ invoice }) => [
    createRecord('manager', '/invoices', invoice({ amount: '0.25' }), ({ amount }) => amount),
  ],
];

/** Writes until the server is gone. Gives the writes that were then in flight or still to come. */
async function writeUntilKilled(firm, clients, acknowledged) {
  for (;;) {
    const writes = JOBS[randomInt(JOBS.length)](firm);
    while (writes.length > 0) {
      try {
        await writes[0].send(clients);
      } catch (error) {
        if (error.status) throw error;
        return writes;
      }
      acknowledged.push(writes.shift());
    }
  }
}

async function checkBooks(db, sent) {
  assert.deepEqual(await findDrift(db), []);
  if (!isPostgres(db))
    assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: 'ok' }]);
  const { rows } = await sql`select (select count(*) from reports) + (select count(*) from media)
    + (select count(*) from invoices) + (select count(*) from costs where "reportId" is null) as stored`.execute(
    db,
  );
  assert.equal(rows[0].stored, sent, 'Each write must be stored exactly once.');
}

async function killRepeatedly(installation) {
  let server = await installation.start();
  const firm = await buildFirm(server.url);
  const connect = () =>
    Object.fromEntries(
      ['owner', 'manager', 'worker'].map((who) => [who, clientFor(server.url, firm[who].token)]),
    );
  const all = [];
  let storedUnanswered = 0;

  for (let kill = 1; kill <= KILLS; kill += 1) {
    const acknowledged = [];
    const writers = Array.from({ length: WRITERS }, () => writeUntilKilled(firm, connect(), acknowledged));
    await sleep(randomInt(...LOAD_MS));
    await server.stop('SIGKILL');
    const unanswered = (await Promise.all(writers)).flat();

    server = await installation.start();
    const clients = connect();
    for (const write of acknowledged) await write.check(clients);
    for (const write of unanswered) {
      // It is absent or whole. The phone then sends it again.
      await write.check(clients).then(
        () => (storedUnanswered += 1),
        (error) => assert.equal(error.status, 404, error),
      );
      await write.send(clients);
    }
    all.push(...acknowledged, ...unanswered);
    await installation.withDatabase((db) => checkBooks(db, all.length));
    console.log(`Kill ${kill}: ${acknowledged.length} acknowledged writes are there.`);
  }

  for (const write of all) await write.check(connect());
  console.log(`${KILLS} kills, ${all.length} records and files: none lost or doubled, and the totals agree.`);
  console.log(`${storedUnanswered} writes were stored just before a kill took their answer.`);
}

await killRepeatedly(await newInstallation()).finally(removeInstallations);
