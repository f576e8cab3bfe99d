/** One seeded schedule: two workers and the owner, each with a phone, on a bad day. */
import { randomUUID } from 'node:crypto';
import { today } from '../../../../backend/test/support/index.js';
import { addDays, fromCents, localDay } from '../../../../rules/index.js';
import { awaitsRecord, idsOf, isOnlyResending, isUnsent } from '../../../services/outbox/items.js';
import { reportOfItem, storedFormOf } from '../../../services/outbox/views.js';
import { insist, seeded } from './chance.js';
import { createHistory } from './history.js';
import { wires } from './phone.js';

const ACTS = 12;
const DAY_MS = 86_400_000;
const SKEWS_MS = [0, 0, 0, 0, -400 * DAY_MS, -3_600_000, 3_600_000, 30 * DAY_MS];

/** The ids of the edits that a phone would send for the first time if it started now. */
const unansweredOn = (phone) =>
  [...phone.disk.items.values()]
    .flatMap((text) => JSON.parse(text).requests)
    .filter(({ type, isResent }) => type === 'edit' && !isResent)
    .map(({ id }) => id);

/** Gives what the verdict needs: `{ sites, phones, reports, history, mayLosePhotos }`. */
export async function play(firm, seed, count) {
  const random = seeded(seed);
  const site = await firm.newSite();
  const otherSite = random.chance(0.3) ? await firm.newSite() : null;
  const phones = [firm.ana, firm.bo, firm.owner].map(site.phoneOf);
  const office = phones[2];
  const history = createHistory();
  // Each is `{ id, phone }`, with `served`, the server's latest copy, and `cached`, each phone's older one.
  const reports = [];
  const discardedIds = [];
  let lingering = [];
  let wasFull = false;

  function overhear({ method, url }, answer) {
    if (method === 'DELETE' && answer.statusCode === 409)
      reports.find(({ id }) => url.includes(id)).mayBeKept = true;
    if (!url.startsWith('/reports') || ![200, 201].includes(answer.statusCode)) return answer;
    const served = answer.json();
    reports.find(({ id }) => id === served.id).served = served;
    history.saw(served);
    return answer;
  }

  const faults = {
    ...wires,
    lingers: (request, deliver) => wires.noRoute(lingering.push(() => deliver(request))),
  };
  let faultRate = random.pick([0.2, 0.5, 0.8]);
  for (const phone of phones) {
    phone.wire = (request, deliver) => {
      const { editId } = request.method === 'PATCH' ? JSON.parse(request.payload) : {};
      if (discardedIds.includes(editId)) history.sentDiscarded = editId;
      const fault = random.chance(faultRate) ? random.pick(Object.keys(faults)) : 'working';
      count(fault);
      return faults[fault](request, (sent) => deliver(sent).then((answer) => overhear(sent, answer)));
    };
    phone.killsNow = () => faultRate > 0 && random.chance(0.02) && count('kills') > 0;
  }

  let serial = 0;
  const someCost = (stageId) => ({
    id: randomUUID(),
    stageId,
    description: `Cost ${++serial}`,
    amount: fromCents(serial * 1000 + random.below(1000)),
    receiptId: null,
  });

  const someHours = () => (100 + ++serial) / 100;
  const someWorker = (stageId) => ({
    id: randomUUID(),
    workerName: random.pick(['Ion', 'Ana', 'New']),
    stageId,
    hours: someHours(),
  });
  const someReceipt = (phone) => (count('receipts'), { receiptId: site.takePhoto(phone).id });

  async function submit(phone) {
    const record = {
      ...site.draft(phone, {
        date: addDays(localDay(new Date(phone.clock.now())), -random.pick([0, 0, 1, 9])),
        pct: ++serial,
        photos: random.pick([0, 0, 1, 2]),
      }),
      crew: Array.from({ length: random.below(3) }, () => someWorker(site.stageIds[0])),
      costs: Array.from({ length: random.below(3) }, () => ({
        ...someCost(site.stageIds[0]),
        ...(random.chance(0.3) && someReceipt(phone)),
      })),
    };
    reports.push({ id: record.id, phone, cached: new Map() });
    history.wrote(phone, { after: record });
    await insist(phone, () => phone.outbox.submit({ kind: 'report', record, labels: site.labels }));
  }

  /** A report that this phone may change, as its screen would show it: from a copy that may be old. */
  function open(phone) {
    const isInReach = (entry) => entry.phone === phone || (phone === office && entry.served);
    const entry = random.pick(reports.filter((each) => isInReach(each) && !each.isDeleted));
    if (!entry) return {};
    if (!entry.cached.get(phone) || random.chance(0.5)) entry.cached.set(phone, entry.served);
    const item = phone.item(entry.id);
    const shown = item ? reportOfItem(item, entry.cached.get(phone)) : entry.cached.get(phone);
    return { entry, seen: shown && storedFormOf(shown, site.labels.siteName) };
  }

  const inOne = (lines, change) => {
    const chosen = random.pick(lines);
    return lines.map((line) => (line === chosen ? { ...line, ...change } : line));
  };
  const corrections = [
    () => ({ notes: `Edit ${++serial}` }),
    ({ progress }) => ({ progress: inOne(progress, { newPct: ++serial }) }),
    ({ costs }) => ({ costs: inOne(costs, { amount: someCost().amount }) }),
    ({ costs }) => ({ costs: inOne(costs, { description: someCost().description }) }),
    ({ crew }) => ({ crew: inOne(crew, { hours: someHours() }) }),
  ];
  const rewrites = [
    ({ crew }) => (count('crews'), { crew: [...crew.slice(random.below(2)), someWorker(null)] }),
    ({ costs }, { phone }) => ({ costs: inOne(costs, someReceipt(phone)) }),
    ({ costs }) => ({ costs: [...costs.slice(random.below(2)), someCost(null)] }),
    ({ photos }, { phone }) => ({ photos: [...photos.slice(1), site.takePhoto(phone)] }),
    () => (count('backDated'), { date: addDays(today(), -20 - ++serial) }),
  ];
  function move({ crew, costs }, entry) {
    if (entry.wasMoved) return {};
    entry.wasMoved = count('moves') > 0;
    return {
      projectId: otherSite.id,
      progress: [],
      crew: crew.map((line) => ({ ...line, stageId: null })),
      costs: costs.map((line) => ({ ...line, stageId: null })),
    };
  }

  async function edit(phone) {
    const { entry, seen } = open(phone);
    if (!seen) return;
    const ways =
      phone === office ? corrections : [...corrections, ...rewrites, ...(otherSite ? [move, move] : [])];
    const changes = random.pick(ways)(seen.record, entry);
    const earlierIds = unansweredOn(phone);
    const editId = () => unansweredOn(phone).find((id) => !earlierIds.includes(id));
    await insist(phone, () => phone.outbox.edit(seen, changes), editId);
    history.wrote(phone, { before: seen.record, after: { ...seen.record, ...changes }, editId: editId() });
    count(phone === office ? 'corrections' : 'edits');
  }

  async function discard(phone) {
    const isEdit = (item) =>
      isUnsent(item) && item.intent === 'edit' && !isOnlyResending(item) && !awaitsRecord(item);
    const item = random.pick(phone.items().filter(isEdit));
    if (!item || !phone.isAlive) return;
    const editIds = idsOf(item.requests.filter(({ isResent }) => !isResent));
    const owed = item.unsentFileIds.map((id) => `photos/${id}`);
    for (const write of history.writes)
      if (
        editIds.includes(write.editId) ||
        owed.includes(write.key) ||
        item.unsentFileIds.includes(write.value)
      )
        write.isDiscarded = true;
    try {
      await phone.outbox.discard(item.id);
      discardedIds.push(...editIds);
      count('discards');
    } catch (error) {
      if (phone.isAlive && !phone.isFull) throw error;
    }
  }

  async function remove(phone) {
    const { entry, seen } = open(phone);
    if (!seen) return;
    await insist(phone, () => phone.outbox.remove(seen));
    entry.isDeleted = true;
  }

  const acts = [
    (phone) => phone !== office && submit(phone),
    ...Array(4).fill(edit),
    ...Array(3).fill(() => edit(office).then(() => office.run(random.pick([0, 3, 40])))),
    (phone) =>
      edit(phone)
        .then(() => phone.run())
        .then(() => discard(phone)),
    discard,
    remove,
    (phone) => phone.say(!phone.saysOnline),
    (phone) => (phone.clock.skewMs = random.pick(SKEWS_MS)),
    (phone) => (wasFull = phone.isFull = true),
    (phone) => phone.start(),
    () => lingering.splice(random.below(lingering.length), 1)[0]?.(),
  ];

  const backupAt = random.chance(0.35) ? random.below(ACTS / 2) : ACTS;
  let goBack;
  let wasRestored = false;
  async function restore() {
    // No request outlives the server's stopping.
    lingering = [];
    history.restored(phones.flatMap(unansweredOn));
    await goBack({ keepUploads: random.chance(0.5) });
    wasRestored = count('restores') > 0;
  }

  for (const phone of phones) phone.clock.skewMs = random.pick(SKEWS_MS);
  for (let act = 0; act < ACTS; act++) {
    if (act === backupAt) goBack = await firm.server.saveMoment();
    const phone = act < 2 ? phones[random.below(2)] : random.pick(phones);
    await (act < 2 ? submit : random.pick(acts))(phone);
    await phone.run(random.pick([0, 0, 3, 40, 40]));
    if (goBack && random.chance(act === ACTS - 1 && !wasRestored ? 1 : 0.15)) await restore();
  }

  faultRate = 0;
  const inTurn = random.chance(0.5) ? phones : phones.toReversed();
  for (const phone of inTurn) {
    phone.isFull = false;
    phone.saysOnline = true;
    await phone.start().run(120);
  }
  for (const phone of inTurn) await phone.run(120);
  for (const arrive of lingering) await arrive();
  const sites = [site, otherSite].filter(Boolean);
  return { sites, phones, reports, history, mayLosePhotos: wasFull && wasRestored };
}
