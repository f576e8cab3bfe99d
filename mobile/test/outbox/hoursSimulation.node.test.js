/**
 * Seeded schedules in which the office finalizes a stage and prices a name while a foreman's hours are on their way.
 * Every hour must end up booked once as he left it, unless he was told otherwise. RUNS chooses how many.
 */
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { fromCents } from '../../../rules/index.js';
import { reportOfItem, storedFormOf } from '../../services/outbox/views.js';
import { judgeHours } from './support/hours.js';
import { wires } from './support/phone.js';
import { insist, seeded } from './support/chance.js';
import { openFirm, RATES } from './support/site.js';

const RUNS = Number(process.env.RUNS ?? 12);
const ACTS = 12;

let firm;
beforeAll(async () => {
  firm = await openFirm();
});
afterAll(() => firm.close());

async function play(seed) {
  const { owner } = firm;
  const random = seeded(seed);
  const site = await firm.newSite();
  const phone = site.phoneOf(firm.ana);
  const [closingId] = site.stageIds;
  const newcomer = `Newcomer ${seed}`;
  const rates = { ...RATES };
  // By report: its crew as the foreman left it, or null once he has deleted it.
  const meant = new Map();
  const served = new Map();
  const stageIds = new Map();
  const outcome = { site, meant, rates, stageIds, told: new Set() };

  let faultRate = random.pick([0.2, 0.6]);
  const overhear = ({ url }, answer) => {
    if (url.startsWith('/reports') && [200, 201].includes(answer.statusCode))
      served.set(answer.json().id, answer.json());
    return answer;
  };
  phone.wire = (request, deliver) =>
    wires[random.chance(faultRate) ? random.pick(Object.keys(wires)) : 'working'](request, (sent) =>
      deliver(sent).then((answer) => overhear(sent, answer)),
    );

  function noteNews() {
    for (const { id, news } of phone.items()) {
      if (news.some(({ code }) => ['edit_dropped', 'not_deleted'].includes(code))) outcome.told.add(id);
    }
  }
  const someHours = () => (1 + random.below(1200)) / 100;
  function someWorker() {
    const line = {
      id: randomUUID(),
      workerName: random.pick([...Object.keys(RATES), newcomer]),
      stageId: random.pick(site.stageIds),
      hours: someHours(),
    };
    stageIds.set(line.id, line.stageId);
    return line;
  }

  async function submit() {
    const record = site.draft(phone, { crew: [someWorker(), someWorker()] });
    meant.set(record.id, record.crew);
    await insist(phone, () => phone.outbox.submit({ kind: 'report', record, labels: site.labels }));
  }
  /** `change(crew)` gives the new crew, or null to delete the report. */
  const amend = (change) => async () => {
    const id = random.pick([...meant.keys()].filter((each) => meant.get(each)));
    if (!id) return;
    const item = phone.item(id);
    const seen = storedFormOf(item ? reportOfItem(item) : served.get(id));
    const crew = change(seen.record.crew);
    meant.set(id, crew);
    await insist(phone, () => (crew ? phone.outbox.edit(seen, { crew }) : phone.outbox.remove(seen)));
  };
  const spentOnClosing = async () => (await owner.get(`/stages/${closingId}`)).spent;
  async function finalize() {
    if (outcome.frozen) return;
    await owner.post(`/stages/${closingId}/finalize`, {});
    outcome.frozen = await spentOnClosing();
  }
  async function price() {
    if (rates[newcomer]) return;
    rates[newcomer] = { dayRate: '133.33' };
    await owner.post('/crew', { name: newcomer, ...rates[newcomer] });
  }
  const stepHours = amend(([first, ...rest]) => [{ ...first, hours: someHours() }, ...rest]);
  const swapWorker = amend((crew) => [...crew.slice(1), someWorker()]);
  const acts = [
    submit,
    stepHours,
    stepHours,
    swapWorker,
    amend(() => null),
    finalize,
    price,
    () => phone.start(),
  ];

  for (let act = 0; act < ACTS; act++) {
    await (act < 2 ? submit : random.pick(acts))();
    await phone.run(random.pick([0, 3, 40]));
    noteNews();
  }
  faultRate = 0;
  await phone.start().run(120);
  noteNews();
  expect(phone.unsent()).toEqual([]);
  if (outcome.frozen) expect(await spentOnClosing()).toBe(outcome.frozen);
  phone.kill();
  return outcome;
}

const hoursOf = (crew) => crew && Object.fromEntries(crew.map(({ id, hours }) => [id, hours]));

test(
  `${RUNS} schedules lose and double no hour, and move no finalized stage`,
  async () => {
    let toldCount = 0;
    for (let seed = 1; seed <= RUNS; seed++) {
      const { site, meant, rates, stageIds, told } = await play(seed);
      const reports = await site.reports();
      expect([seed, await site.expenses()]).toEqual([
        seed,
        fromCents(await judgeHours(site, reports, rates)),
      ]);
      for (const [id, crew] of meant) {
        const stored = reports.find((report) => report.id === id)?.crew ?? null;
        if (!told.has(id)) expect([seed, hoursOf(stored)]).toEqual([seed, hoursOf(crew)]);
        // What the finalizing held back is only the lines that were put on its stage, which pricing may since have moved.
        const isFree = (line) => stageIds.get(line.id) !== site.stageIds[0];
        if (crew)
          expect([seed, hoursOf(stored.filter(isFree))]).toEqual([seed, hoursOf(crew.filter(isFree))]);
      }
      toldCount += told.size;
    }
    expect(toldCount).toBeGreaterThan(0);
  },
  RUNS * 1000 + 30_000,
);
