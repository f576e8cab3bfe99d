/** The setting of each outbox test: a new site in one firm, and a worker's phone. */
import { afterAll, beforeAll, beforeEach, expect } from '@jest/globals';
import { wires } from './phone.js';
import { openFirm } from './site.js';

export const HOUR = 3600;

/** Set anew before each test of a file that has called `setUpScene`. */
export let firm, site, phone;

export function setUpScene() {
  beforeAll(async () => {
    firm = await openFirm();
  });
  afterAll(() => firm.close());
  beforeEach(async () => {
    site = await firm.newSite();
    phone = site.phoneOf(firm.ana);
  });
}

export const sent = (method, url) =>
  phone.requests.filter((each) => each.method === method && each.url.startsWith(url));
export const uploadsOf = ({ id }) => phone.requests.filter(({ photoId }) => photoId === id).length;

/** `wire` for the first `count` requests that match, and a working one otherwise. */
export function failing(count, wire, matches = () => true) {
  let left = count;
  return (request, deliver) => (matches(request) && left-- > 0 ? wire : wires.working)(request, deliver);
}

/** Submits a report that the server stores while its answer is lost. */
export async function submitUnanswered(fields) {
  phone.wire = wires.answerLost;
  const report = await site.submit(phone, fields);
  await phone.run();
  expect(await site.reports()).toHaveLength(1);
  return report;
}

/** Submits a report, and gives it once it has synced. */
export async function submitSynced(fields) {
  const report = await site.submit(phone, fields);
  await phone.run();
  expect(phone.item(report.id).state).toBe('synced');
  return report;
}

/** Holds the next request back on its way. Gives the function that lets it arrive. */
export function holdBack() {
  const held = [];
  phone.wire = failing(1, (request, deliver) => wires.noRoute(held.push(() => deliver(request))));
  return () => held[0]();
}

export async function syncAll() {
  phone.wire = wires.working;
  await phone.run(60);
}
