/** What must hold at the end of a schedule. */
import { expect } from '@jest/globals';
import { fromCents, progressOn, sumOf, toCents } from '../../../../rules/index.js';
import { isGone } from '../../../services/outbox/items.js';
import { valuesOf } from './history.js';
import { judgeHours } from './hours.js';
import { RATES } from './site.js';

const lineOf = (key) => key.split('/').slice(0, 2).join('/');

/** A line is there if it was added and not removed. A discard, or a change that crosses its removal, leaves it open. */
function judgeLine(isThere, writes) {
  const [added] = writes;
  const removals = writes.filter(({ value }) => value === undefined);
  const changes = writes.filter(
    ({ value, editId }) => value !== undefined && editId && editId !== added.editId,
  );
  if (removals.length === 0 && !added.isDiscarded)
    expect({ ...added, phone: null, isThere }).toMatchObject({ isThere: true });
  if (removals.some(({ isDiscarded }) => !isDiscarded) && changes.length === 0) expect(isThere).toBe(false);
}

/** The last write to arrive stands, so a value that nobody touched is as it was submitted. */
function judgeValue(key, value, writes) {
  for (const phone of new Set(writes.map((write) => write.phone))) {
    const own = writes.filter((write) => write.phone === phone);
    // Each person's last word arrives.
    const last = own.findLast(({ isDiscarded }) => !isDiscarded);
    if (last?.editId) expect([key, last.value, last.arrival]).toEqual([key, last.value, expect.any(Number)]);
  }
  const arrived = writes.filter(({ arrival }) => arrival).sort((a, b) => a.arrival - b.arrival);
  const standing = arrived.findLast(({ isInDoubt }) => !isInDoubt) ?? writes[0];
  const allowed = [standing, ...arrived.filter(({ isInDoubt }) => isInDoubt)];
  expect(allowed.map((write) => `${key}: ${write.value}`)).toContain(`${key}: ${value}`);
}

function judgeReport(stored, writes, mayLosePhotos) {
  const values = valuesOf(stored);
  const mayLoseReceipt = (ofLine) =>
    mayLosePhotos || ofLine.some(({ key, isDiscarded }) => key.endsWith('receiptId') && isDiscarded);
  const keys = new Set(writes.map(({ key }) => key));
  expect([...values.keys()].filter((key) => !keys.has(key))).toEqual([]);
  for (const key of keys) {
    const ofLine = writes.filter((write) => lineOf(write.key) === lineOf(key));
    const isSettled = !ofLine.some(({ value }) => value === undefined) && values.has(key);
    if (key.includes('/') && key === lineOf(key)) {
      if (!(mayLosePhotos && key.startsWith('photos'))) judgeLine(values.has(key), ofLine);
    } else if (key.endsWith('receiptId') && values.get(key) === null && mayLoseReceipt(ofLine)) {
      continue;
    } else if (isSettled) {
      judgeValue(
        key,
        values.get(key),
        writes.filter((write) => write.key === key),
      );
    } else if (
      key.startsWith('progress') &&
      stored.projectId === writes.find((each) => each.key === 'projectId').value
    ) {
      // A move that was discarded leaves the progress where it was.
      expect(values.has(key)).toBe(true);
    }
  }
  // A receipt's file also goes with its line, which a colleague's edit may then bring back.
  for (const { id } of stored.costs.filter(({ receipt }) => receipt?.uploadState === 'pending')) {
    const ofLine = writes.filter(({ key }) => lineOf(key) === `costs/${id}`);
    expect([id, ofLine.some(({ value, isDiscarded }) => value === undefined || isDiscarded)]).toEqual([
      id,
      true,
    ]);
  }
  // Only a discarded edit that had already arrived can leave a photo owed.
  for (const { id } of stored.photos.filter(({ uploadState }) => uploadState !== 'done'))
    expect(writes.some(({ key, isDiscarded }) => key === `photos/${id}` && isDiscarded)).toBe(true);
}

export async function judge(firm, { sites, phones, reports, history, mayLosePhotos }, count) {
  expect(history.sentDiscarded).toBeUndefined();
  const stuck = phones.flatMap((phone) => phone.unsent());
  // A clock a month ahead is the one good reason for a refusal here, besides a colleague's deleting the report.
  for (const item of stuck) {
    if (!(isGone(item) && reports.find(({ id }) => id === item.id).isDeleted))
      expect(item).toMatchObject({ state: 'refused', isStored: false, reason: { code: 'date_in_future' } });
  }

  const bySite = await Promise.all(sites.map((site) => site.reports()));
  const stored = bySite.flat();
  const storedIds = stored.map(({ id }) => id).sort();
  const isRefused = ({ id, isDeleted }) => !isDeleted && stuck.some((item) => item.id === id);
  const isKept = (entry) =>
    entry.isDeleted ? entry.mayBeKept && storedIds.includes(entry.id) : !isRefused(entry);
  expect(storedIds).toEqual(
    reports
      .filter(isKept)
      .map(({ id }) => id)
      .sort(),
  );
  expect((await firm.notificationsAbout(storedIds)).sort()).toEqual(storedIds);

  for (const entry of reports) {
    const writes = history.writes.filter(({ reportId }) => reportId === entry.id);
    count(entry.isDeleted ? 'deleted' : isRefused(entry) ? 'refused' : 'stored');
    if (isRefused(entry)) {
      const held = valuesOf(entry.phone.item(entry.id).record);
      const written = new Map(writes.map(({ key, value }) => [key, value]));
      expect(held).toEqual(new Map([...written].filter(([, value]) => value !== undefined)));
    } else if (!entry.isDeleted) {
      judgeReport(
        stored.find(({ id }) => id === entry.id),
        writes,
        mayLosePhotos,
      );
    }
  }

  for (const [index, site] of sites.entries()) {
    const costs = bySite[index].flatMap((report) => report.costs);
    const labour = await judgeHours(site, bySite[index], RATES);
    expect(await site.expenses()).toBe(fromCents(labour + sumOf(costs, ({ amount }) => toCents(amount))));
    const entries = bySite[index].flatMap((report) =>
      report.progress.map((line) => ({ ...line, ...report })),
    );
    expect(await site.progress()).toBe(progressOn(entries));
  }
}
