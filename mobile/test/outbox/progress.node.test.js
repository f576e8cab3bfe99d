/** What the form starts from with no signal must be what the server holds once the outbox is empty. */
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { today } from '../../../backend/test/support/index.js';
import { addDays } from '../../../rules/index.js';
import { stagesAt } from '../../services/outbox/progress.js';
import { storedFormOf } from '../../services/outbox/views.js';
import { wires } from './support/phone.js';
import { firm, setUpScene } from './support/scene.js';

setUpScene();

const DAYS = [-3, -2, -1, 0].map((count) => addDays(today(), count));
const [siteAt, dayAt, anyOne] = [fc.constantFrom(0, 0, 0, 1), fc.nat(DAYS.length - 1), fc.nat()];
const figures = fc.array(fc.option(fc.nat(100), { freq: 3 }), { minLength: 2, maxLength: 2 });
const act = (name, fields) => fc.record({ name: fc.constant(name), which: anyOne, ...fields });

const scenarios = fc.record({
  stored: fc.array(fc.record({ siteAt, dayAt, figures }), { maxLength: 7, size: 'max' }),
  corrections: fc.array(fc.record({ which: anyOne, figures }), { maxLength: 2 }),
  unsent: fc.array(
    fc.oneof(
      act('submit', { siteAt, dayAt, figures }),
      act('setStage', { stageAt: fc.nat(1), pct: fc.option(fc.nat(100)) }),
      act('redate', { dayAt }),
      act('move', { figures }),
      act('reword'),
      act('remove'),
      act('discard'),
    ),
    { minLength: 1, maxLength: 7, size: 'max' },
  ),
  entriesKept: fc.constantFrom(1, 2, Infinity, Infinity),
});

const linesFor = (site, pcts) =>
  pcts.flatMap((newPct, at) =>
    newPct === null ? [] : { id: randomUUID(), stageId: site.stageIds[at], newPct },
  );

/** The server's copy, cut as it would cut a longer one. */
async function readSite({ id }, entriesKept) {
  const { stages } = await firm.ana.get(`/progress?projectId=${id}`);
  const cut = ({ entries, ...history }) => ({
    ...history,
    entries: entries.slice(-entriesKept),
    hasEarlier: entries.length > entriesKept,
  });
  const dataUpdatedAt = Date.now();
  return {
    stages: { data: await firm.ana.all(`/stages?projectId=${id}`), dataUpdatedAt },
    histories: [{ data: { stages: stages.map(cut) }, dataUpdatedAt }],
  };
}

async function actOffline({ phone, sites, seen, reportAt }, { name, which, ...step }) {
  if (name === 'submit') {
    const form = { kind: 'report', record: reportAt(step), labels: sites[0].labels };
    await phone.outbox.submit(form);
    return seen.push(form);
  }
  if (seen.length === 0) return null;
  const chosen = seen[which % seen.length];
  const item = phone.item(chosen.record.id);
  if (item?.intent === 'delete') return null;
  // A report that was discarded before it had been sent is gone.
  if (!item && !chosen.record.createdAt) return null;
  const base = item ?? chosen;
  if (name === 'remove') return phone.outbox.remove(base);
  if (name === 'discard') return item && phone.outbox.discard(item.id);

  const { projectId, progress } = base.record;
  const [site, other] = sites[0].id === projectId ? sites : [...sites].reverse();
  const changes = {
    reword: () => ({ notes: randomUUID() }),
    redate: () => ({ date: DAYS[step.dayAt] }),
    move: () => ({ projectId: other.id, progress: linesFor(other, step.figures) }),
    setStage() {
      const stageId = site.stageIds[step.stageAt];
      const line = progress.find((each) => each.stageId === stageId) ?? { id: randomUUID(), stageId };
      const others = progress.filter((each) => each !== line);
      return { progress: step.pct === null ? others : [...others, { ...line, newPct: step.pct }] };
    },
  };
  return phone.outbox.edit(base, changes[name](), base.labels);
}

/** Gives how many figures the device knew, and how many it said that it did not. */
async function play({ stored, corrections, unsent, entriesKept }) {
  const sites = [await firm.newSite(), await firm.newSite()];
  const phone = sites[0].phoneOf(firm.ana);
  const reportAt = ({ siteAt: at, dayAt: day, figures: pcts }) => ({
    ...sites[at].draft(phone, { date: DAYS[day] }),
    progress: linesFor(sites[at], pcts),
  });

  const seen = [];
  for (const each of stored)
    seen.push(storedFormOf(await firm.ana.post('/reports', reportAt(each)), 'Mill Lane'));
  // The author's copies are then out of date, and only a whole history tells the device of every correction.
  for (const { which, figures: pcts } of seen.length > 0 && entriesKept === Infinity ? corrections : []) {
    const { id, progress } = seen[which % seen.length].record;
    await firm.owner.patch(`/reports/${id}`, {
      progress: progress.map((line, at) => ({ ...line, newPct: pcts[at] ?? line.newPct })),
    });
  }
  const reads = await Promise.all(sites.map((site) => readSite(site, entriesKept)));

  phone.wire = wires.noRoute;
  for (const step of unsent) await actOffline({ phone, sites, seen, reportAt }, step);
  const items = phone.items();
  phone.wire = wires.working;
  await phone.run(120);
  expect(phone.items().filter(({ state }) => state !== 'synced')).toEqual([]);
  phone.kill();

  const compared = [];
  for (const [at, site] of sites.entries()) {
    const startAt = (place, stageId) =>
      stagesAt(place, { ...reads[at], items }).find(({ id }) => id === stageId).startPct;
    const newestFirst = await site.reports();
    const lines = newestFirst.flatMap((report) => report.progress.map((line) => ({ ...line, report })));
    for (const { id, progressPct } of await firm.owner.all(`/stages?projectId=${site.id}`)) {
      compared.push([startAt({}, id), progressPct]);
      for (const date of DAYS) {
        const last = lines.find(({ stageId, report }) => stageId === id && report.date <= date);
        compared.push([startAt({ date }, id), last?.newPct ?? 0]);
      }
    }
    // An edit starts from what the server says that the report started from.
    for (const { stageId, fromPct, report } of lines) {
      const { id, date, createdAt } = items.find(({ record }) => record.id === report.id)?.record ?? report;
      compared.push([startAt({ id, date, createdAt }, stageId), fromPct]);
    }
  }
  const known = compared.filter(([onDevice]) => onDevice !== null || entriesKept === Infinity);
  expect(known.map(([onDevice]) => onDevice)).toEqual(known.map(([, onServer]) => onServer));
  return { known: known.length, unknown: compared.length - known.length };
}

test('on every day a stage starts from the figure that the server has after syncing, or from none', async () => {
  const total = { known: 0, unknown: 0 };
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const counts = await play(scenario);
    for (const key of Object.keys(total)) total[key] += counts[key];
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: Number(process.env.SCHEDULES ?? 60) });
  expect(total.unknown).toBeGreaterThan(0);
  expect(total.known).toBeGreaterThan(total.unknown * 4);
}, 600_000);

test('with no history on the device, a stage’s last figure serves from its own day on', () => {
  const stage = {
    id: 'walls',
    projectId: 'mill',
    status: 'open',
    progressPct: 50,
    progressDate: '2026-03-10',
  };
  const startAt = (place, items = []) =>
    stagesAt(place, { stages: { data: [stage], dataUpdatedAt: 1 }, histories: [], items })[0].startPct;
  const record = { id: 'r', projectId: 'mill', date: '2026-03-10', createdAt: '2026-03-10T08:00:00.000Z' };
  const queued = {
    kind: 'report',
    state: 'queued',
    record: { ...record, progress: [{ stageId: 'walls', newPct: 55 }] },
  };

  expect([startAt({ date: '2026-03-10' }), startAt({ date: '2026-03-09' })]).toEqual([50, null]);
  expect(startAt({ date: '2026-03-10' }, [{ ...queued, intent: 'create' }])).toBe(55);
  // That figure may be the very one which is being edited or deleted.
  expect(startAt(record)).toBeNull();
  expect(startAt({}, [{ ...queued, intent: 'delete', original: queued.record }])).toBeNull();
});

test('a recent report that is put back to a day long ago counts in the history around that day', () => {
  const stage = {
    id: 'walls',
    projectId: 'mill',
    status: 'open',
    progressPct: 90,
    progressDate: '2026-09-01',
  };
  const entry = (date, newPct) => ({ id: date, date, createdAt: `${date}T08:00:00.000Z`, newPct });
  const entries = [entry('2026-03-01', 10), entry('2026-04-01', 30)];
  const around = { stages: [{ stageId: 'walls', entries, hasEarlier: true, hasLater: true }] };
  const original = {
    ...entry('2026-08-01'),
    projectId: 'mill',
    progress: [{ stageId: 'walls', newPct: 15 }],
  };
  const edit = {
    kind: 'report',
    intent: 'edit',
    state: 'queued',
    original,
    record: { ...original, date: '2026-03-05' },
  };
  const reads = {
    stages: { data: [stage], dataUpdatedAt: 2 },
    histories: [{ data: around, dataUpdatedAt: 1 }],
  };
  expect(stagesAt({ date: '2026-03-10' }, { ...reads, items: [edit] })).toMatchObject([
    { startPct: 15, later: [{ newPct: 30 }], isQueued: true },
  ]);
});
