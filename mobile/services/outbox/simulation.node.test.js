/**
 * Seeded schedules of two phones on a bad day, against the real routes. Every report must end up stored exactly
 * once, as its author last left it, or visibly refused. SCHEDULES and FIRST_SEED choose the run.
 */
import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { addDays, fromCents, localDay, progressOn, toCents } from '../../../rules/index.js';
import { wires } from './test/phone.js';
import { openFirm } from './test/site.js';

const SCHEDULES = Number(process.env.SCHEDULES ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULES_PER_FIRM = 50;
const ACTS = 10;
const DAY_MS = 86_400_000;
const SKEWS_MS = [0, 0, 0, -400 * DAY_MS, -3_600_000, 3_600_000, 30 * DAY_MS];

function seeded(seed) {
  let state = (seed * 2654435761) % 2 ** 32;
  const next = () => (state = (state * 1664525 + 1013904223) % 2 ** 32) / 2 ** 32;
  const below = (count) => Math.floor(next() * count);
  return { below, chance: (odds) => next() < odds, pick: (list) => list[below(list.length)] };
}

async function play(firm, seed, tally) {
  const random = seeded(seed);
  const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);
  const site = await firm.newSite();
  const phones = [firm.ana, firm.bo].map(site.phoneOf);
  const written = [];
  const lingering = [];

  const faults = {
    ...wires,
    lingers: (request, deliver) => wires.noRoute(lingering.push(() => deliver(request))),
  };
  const faultRate = random.pick([0.2, 0.5, 0.8]);
  for (const phone of phones) {
    phone.wire = (request, deliver) => {
      const fault = random.chance(faultRate) ? random.pick(Object.keys(faults)) : 'working';
      count(fault);
      return faults[fault](request, deliver);
    };
    phone.killsNow = () => random.chance(0.03) && count('kills') > 0;
  }

  /** An author who saw the app die, or heard that it could not save, does the same again. */
  async function insist(phone, act) {
    for (;;) {
      if (!phone.isAlive || phone.isSignedOut) phone.start();
      try {
        return await act();
      } catch (error) {
        if (phone.isAlive && !phone.isFull) throw error;
        phone.isFull = false;
      }
    }
  }

  const someAmount = () => fromCents(1 + random.below(50_000));
  const ownOn = (phone) => random.pick(written.filter((entry) => entry.phone === phone && !entry.isDeleted));

  async function submit(phone) {
    const report = site.draft(phone, {
      date: addDays(localDay(new Date(phone.clock.now())), -random.below(2)),
      pct: random.below(101),
      costs: Array.from({ length: random.below(3) }, someAmount),
      photos: random.pick([0, 0, 1, 2]),
    });
    await insist(phone, () => phone.outbox.submit(report, site.labels));
    written.push({ phone, report, isDeleted: false });
  }

  async function edit(phone, entry = ownOn(phone)) {
    if (!entry) return;
    const { report } = entry;
    const changes = random.pick([
      () => ({ notes: `Edit ${random.below(1e6)}` }),
      () => ({ progress: [{ ...report.progress[0], newPct: random.below(101) }] }),
      () => ({
        costs: [
          ...report.costs.slice(1),
          { id: randomUUID(), stageId: null, description: 'Sand', amount: someAmount() },
        ],
      }),
      () => ({ photos: [...report.photos.slice(1), site.takePhoto(phone)] }),
    ])();
    await insist(phone, () => phone.outbox.edit({ report, revision: 1, labels: site.labels }, changes));
    entry.report = { ...report, ...changes };
    count('edits');
  }

  async function remove(phone, entry = ownOn(phone)) {
    if (!entry) return;
    await insist(phone, () =>
      phone.outbox.remove({ report: entry.report, revision: 1, labels: site.labels }),
    );
    entry.isDeleted = true;
  }

  const acts = [
    ...[submit, submit, submit, edit, edit, edit, remove],
    (phone) => phone.say(!phone.saysOnline),
    (phone) => (phone.clock.skewMs = random.pick(SKEWS_MS)),
    (phone) => (phone.isFull = true),
    (phone) => phone.start(),
    () => lingering.splice(random.below(lingering.length), 1)[0]?.(),
  ];
  for (const phone of phones) phone.clock.skewMs = random.pick(SKEWS_MS);
  for (let act = 0; act < ACTS; act++) {
    const phone = random.pick(phones);
    await (act === 0 ? submit : random.pick(acts))(phone);
    await phone.run(random.pick([0, 0, 3, 40]));
  }

  for (const phone of phones) {
    Object.assign(phone, { wire: wires.working, killsNow: () => false, isFull: false });
    await phone.start().run(120);
  }
  for (const arrive of lingering) await arrive();
  await judge({ firm, site, phones, written, count });
  phones.forEach((phone) => phone.kill());
}

async function judge({ firm, site, phones, written, count }) {
  const stored = await site.reports();
  const refused = phones.flatMap((phone) => phone.items().filter(({ state }) => state !== 'synced'));
  // A clock a month ahead is the one good reason for a refusal here.
  for (const item of refused)
    expect(item).toMatchObject({ state: 'refused', reason: { code: 'date_in_future' } });

  const isRefused = ({ report }) => refused.some(({ id }) => id === report.id);
  const kept = written.filter((entry) => !entry.isDeleted && !isRefused(entry)).map(({ report }) => report);
  const keptIds = kept.map(({ id }) => id).sort();
  expect(stored.map(({ id }) => id).sort()).toEqual(keptIds);
  expect((await firm.notificationsAbout(keptIds)).sort()).toEqual(keptIds);
  for (const { id, date, notes, progress, costs, photos } of kept) {
    const arrived = photos.map((photo) => ({ ...photo, uploadState: 'done' }));
    expect(stored.find((report) => report.id === id)).toMatchObject({
      date,
      notes,
      progress,
      costs,
      photos: arrived,
    });
  }

  const cents = kept.flatMap(({ costs }) => costs).reduce((sum, { amount }) => sum + toCents(amount), 0);
  expect(await site.expenses()).toBe(fromCents(cents));
  expect(await site.progress()).toBe(
    progressOn(stored.map((report) => ({ ...report.progress[0], ...report }))),
  );

  for (const entry of written) {
    count(entry.isDeleted ? 'deleted' : isRefused(entry) ? 'refused' : 'stored');
    if (isRefused(entry)) expect(entry.phone.item(entry.report.id).report).toMatchObject(entry.report);
  }
}

test(
  `${SCHEDULES} schedules store every report once, or refuse it visibly`,
  async () => {
    const tally = {};
    for (let done = 0; done < SCHEDULES; done += SCHEDULES_PER_FIRM) {
      const firm = await openFirm();
      try {
        for (let index = done; index < Math.min(done + SCHEDULES_PER_FIRM, SCHEDULES); index++) {
          await play(firm, FIRST_SEED + index, tally).catch((error) => {
            error.message = `Seed ${FIRST_SEED + index}: ${error.message}`;
            throw error;
          });
        }
      } finally {
        await firm.close();
      }
    }
    if (process.env.SCHEDULES) process.stdout.write(`${JSON.stringify(tally)}\n`);
    else
      expect(Object.keys(tally)).toEqual(
        expect.arrayContaining([...Object.keys(wires), 'kills', 'refused', 'deleted']),
      );
  },
  SCHEDULES * 1000 + 30_000,
);
