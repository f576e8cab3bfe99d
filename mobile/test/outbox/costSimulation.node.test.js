/**
 * Seeded schedules of an office phone on a bad day. Every expense, order and crew sheet must end up stored once, as
 * its author last left it, with its files. SCHEDULES and FIRST_SEED choose the run.
 */
import { expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { today } from '../../../backend/test/support/index.js';
import { crewCost, fromCents, sumOf, toCents } from '../../../rules/index.js';
import { insist, seeded } from './support/chance.js';
import { wires } from './support/phone.js';
import { openFirm } from './support/site.js';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULES_PER_FIRM = 25;
const ACTS = 10;
const TAX_PCT = 20;

/** Gives the records as their author left them, each `{ kind, record }`. */
async function play(firm, site, phone, random, count) {
  const entries = [];
  let lingering = [];
  let faultRate = random.pick([0.2, 0.5, 0.8]);
  const faults = {
    ...wires,
    lingers: (request, deliver) => wires.noRoute(lingering.push(() => deliver(request))),
  };
  phone.wire = (...sent) =>
    faults[random.chance(faultRate) ? random.pick(Object.keys(faults)) : 'working'](...sent);
  phone.killsNow = () => faultRate > 0 && random.chance(0.02) && count('kills') > 0;

  const amount = () => fromCents(1 + random.below(100_000));
  const files = (kept = []) => [...kept.slice(random.below(2)), site.takePhoto(phone).id];
  const worker = (workerName) => ({
    id: randomUUID(),
    workerName,
    hours: 1 + random.below(8),
    hourlyRate: amount(),
  });
  const bill = ({ attachmentIds }) => ({ amount: amount(), attachmentIds: files(attachmentIds) });
  const typed = {
    expense: (was) => ({
      category: 'material',
      supplier: 'Bricks',
      invoiceNo: `B ${random.below(3)}`,
      ...bill(was),
    }),
    commitment: (was) => ({ supplier: 'Roofer', ...bill(was) }),
    crewSheet: () => ({ workers: ['Ion', 'Dan', 'Eva'].slice(random.below(3)).map(worker) }),
  };
  const seenOf = ({ kind, record }) => ({ kind, record, labels: { authorId: firm.owner.id } });
  const onDisk = () => [...phone.disk.items.values()].join();

  async function submit() {
    const kind = random.pick(Object.keys(typed));
    const place = { projectId: site.id, stageId: site.stageIds[0], date: today(), currency: 'EUR' };
    const entry = { kind, record: { id: randomUUID(), ...place, ...typed[kind]({}) } };
    entries.push(entry);
    await insist(phone, () => phone.outbox.submit(seenOf(entry)));
    count(kind);
  }

  async function edit(entry) {
    const changes = typed[entry.kind](entry.record);
    const mark = changes.workers?.[0].id ?? changes.attachmentIds.at(-1);
    await insist(
      phone,
      () => phone.outbox.edit(seenOf(entry), changes),
      () => onDisk().includes(mark),
    );
    const replaces = entry.record.workers && [
      ...(entry.record.replaces ?? []),
      ...entry.record.workers.map(({ id }) => id),
    ];
    entry.record = { ...entry.record, ...changes, replaces };
    count(`${entry.kind} edited`);
  }

  async function remove(entry) {
    await insist(phone, () => phone.outbox.remove(seenOf(entry)));
    entries.splice(entries.indexOf(entry), 1);
    count(`${entry.kind} deleted`);
  }

  async function answerQuestions() {
    for (const { id } of phone.items().filter(({ state }) => state === 'asking'))
      await insist(phone, () => phone.outbox.insist(id)).then(() => count('questions'));
  }

  const onOne = (act) => () => entries.length > 0 && act(random.pick(entries));
  const acts = [
    submit,
    submit,
    ...Array(3).fill(onOne(edit)),
    onOne(remove),
    answerQuestions,
    () => phone.start(),
    () => lingering.splice(random.below(lingering.length), 1)[0]?.(),
  ];

  const backupAt = random.chance(0.4) ? random.below(ACTS / 2) : ACTS;
  let goBack;
  for (let act = 0; act < ACTS; act++) {
    if (act === backupAt) goBack = await firm.server.saveMoment();
    await (act === 0 ? submit : random.pick(acts))();
    await phone.run(random.pick([0, 0, 3, 40]));
    if (!goBack || !random.chance(0.25)) continue;
    lingering = [];
    await goBack({ keepUploads: random.chance(0.5) });
    count('restores');
  }

  faultRate = 0;
  await phone.start().run(120);
  while (phone.items().some(({ state }) => state === 'asking'))
    await answerQuestions().then(() => phone.run(120));
  for (const arrive of lingering) await arrive();
  return entries;
}

const byId = (records) => Object.fromEntries(records);
const billOf = ({ id, amount, attachmentIds }) => [id, [amount, attachmentIds.toSorted()]];
const arrived = (stored) =>
  billOf({ ...stored, attachmentIds: stored.attachments.map(({ mediaId }) => mediaId) });
const hoursOf = ({ id, workerName, hours, hourlyRate }) => [id, [workerName, hours, hourlyRate]];

async function judge({ owner }, site, entries) {
  const typed = (kind) => entries.filter((entry) => entry.kind === kind).map(({ record }) => record);
  const stored = (path) => owner.all(`${path}?projectId=${site.id}`);
  const workers = typed('crewSheet').flatMap((sheet) => sheet.workers);
  expect(byId((await stored('/expenses')).map(arrived))).toEqual(byId(typed('expense').map(billOf)));
  expect(byId((await stored('/commitments')).map(arrived))).toEqual(byId(typed('commitment').map(billOf)));
  expect(byId((await stored('/timesheets')).map(hoursOf))).toEqual(byId(workers.map(hoursOf)));
  const spent = sumOf(typed('expense'), ({ amount }) => toCents(amount)) + crewCost(workers, TAX_PCT).cost;
  expect(await site.expenses()).toBe(fromCents(spent));
}

test(
  `${SCHEDULES} schedules store every expense, order and crew sheet once, as last typed`,
  async () => {
    const tally = {};
    const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);
    let firm;
    for (let index = 0; index < SCHEDULES; index++) {
      if (index % SCHEDULES_PER_FIRM === 0) firm = await Promise.resolve(firm?.close()).then(openFirm);
      const site = await firm.newSite();
      const phone = site.phoneOf(firm.owner);
      try {
        const entries = await play(firm, site, phone, seeded(FIRST_SEED + index), count);
        expect(phone.unsent()).toEqual([]);
        await judge(firm, site, entries);
      } catch (error) {
        await firm.close();
        throw Object.assign(error, { message: `Seed ${FIRST_SEED + index}: ${error.message}` });
      } finally {
        phone.kill();
      }
    }
    await firm.close();
    const changes = ['expense', 'commitment', 'crewSheet'].flatMap((kind) => [
      `${kind} edited`,
      `${kind} deleted`,
    ]);
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([...changes, 'kills', 'questions', 'restores']),
    );
  },
  SCHEDULES * 1000 + 30_000,
);
