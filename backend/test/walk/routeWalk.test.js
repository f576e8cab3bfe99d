/** Every registered route, as every kind of caller, looking for what that caller must not get. */
import { beforeAll, describe, expect, test } from '@jest/globals';

import { ROUTES } from '../../app/routes.js';
import { listen, serverForTests } from '../support/suite.js';
import { namesRecordOf, requestsFor, sampleFor, send, textOf, withForeignIds } from './requests.js';
import { SAMPLES } from './samples.js';
import {
  gatherPeople,
  MARKER_AMOUNTS,
  MARKER_NAME,
  MARKER_RECEIPT,
  OWN_AMOUNT,
  plantSite,
  plantStrangersSite,
} from './world.js';

const CALLERS = ['nobody', 'removed', 'stranger', 'unassigned', 'worker', 'manager', 'owner'];
const OUTSIDERS = ['nobody', 'removed', 'stranger'];
const WORKERS = ['unassigned', 'worker'];
const ADMITTED = {
  anyone: CALLERS,
  users: CALLERS.slice(1),
  members: CALLERS.slice(2),
  managers: ['stranger', 'manager', 'owner'],
  owner: ['stranger', 'owner'],
};
const OK = 'a success';
const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const MONEY_FIELDS =
  /"(contractValue|budget\w*|spent|expenses|\w*billed|netProfit|\w*[tT]axPct|hourlyRate|dayRate|crewCost|\w*[uU]npriced\w*|alertLevel|committed|expected\w+|price)":/;

const server = serverForTests();
const table = (routes) => routes.map((declaration) => [declaration.route, declaration]);
let people;
let site;
beforeAll(async () => {
  people = await gatherPeople(server.url);
  site = await plantSite(people);
});

function expectedStatus({ who, answer, ignoresIds }, caller, namesRecord) {
  if (!ADMITTED[who].includes(caller)) return caller === 'nobody' ? 401 : 403;
  const listed = typeof answer === 'object' ? answer[caller] : answer;
  if (listed) return listed;
  return (namesRecord && !ignoresIds && { stranger: 404, unassigned: 403 }[caller]) || OK;
}

function expectNoLeak(caller, text) {
  const words = text.replace(UUIDS, '').replace(/"(next|token|\w+At)":"[^"]*"/g, '');
  if ([...OUTSIDERS, ...WORKERS].includes(caller)) expect(text).not.toContain(MARKER_RECEIPT);
  if (OUTSIDERS.includes(caller))
    expect(words).not.toMatch(new RegExp(`${MARKER_NAME}|${MARKER_AMOUNTS.source}`, 'i'));
  if (WORKERS.includes(caller)) {
    expect(words).not.toMatch(MARKER_AMOUNTS);
    // No amount at all, so that a sum of markers is caught too.
    expect(words.replaceAll(OWN_AMOUNT, '')).not.toMatch(/\d\.\d\d"/);
  }
}

test('the search finds what it looks for in a manager’s answers', async () => {
  for (const path of [
    '/company',
    '/expenses',
    '/crew',
    `/media/${site.ids.receipt}`,
    `/projects/${site.ids.project}/overview`,
    `/media/${site.ids.bill}`,
  ]) {
    const text = textOf(await people.manager.send('GET', path));
    for (const caller of ['worker', 'stranger']) expect(() => expectNoLeak(caller, text)).toThrow();
  }
  expect(ROUTES.map(({ route }) => route)).toEqual(expect.arrayContaining(Object.keys(SAMPLES)));
});

test('the diary is searched as it is printed, with the crew that has the marker rates', async () => {
  const request = { method: 'GET', path: `/projects/${site.ids.project}/diary.pdf`, query: {} };
  const text = textOf(await send(people.owner, request));
  expect(text).toMatch(new RegExp(`Crew and hours ${MARKER_NAME}`));
  expectNoLeak('worker', text);
  expect(text).not.toContain(OWN_AMOUNT);
});

describe('each caller gets through or is refused, and learns nothing more', () => {
  test.each(table(ROUTES))('%s', async (route, declaration) => {
    const sample = sampleFor(declaration);
    const cast = sample.people ? await gatherPeople(server.url) : people;
    const changesSite = !route.startsWith('GET') && !['anyone', 'users'].includes(sample.who);
    let target = changesSite ? await plantSite(cast) : site;

    for (const caller of CALLERS) {
      // A record that the last caller has changed or deleted would be refused for the wrong reason.
      const hasChanged =
        ADMITTED[sample.who].includes(CALLERS[CALLERS.indexOf(caller) - 1]) &&
        ['manager', 'owner'].includes(caller);
      if (changesSite && hasChanged) target = await plantSite({ ...cast, author: cast.manager });

      for (const request of requestsFor(declaration, target)) {
        const answer = await send(cast[caller], request);
        const expected = expectedStatus(sample, caller, namesRecordOf(request, target));
        expect([caller, request.query, answer.status < 300 ? OK : answer.status]).toEqual([
          caller,
          request.query,
          expected,
        ]);
        // The API's description names every field, and holds no record.
        if (route === 'GET /openapi.json') continue;
        expectNoLeak(caller, textOf(answer));
        if (WORKERS.includes(caller)) expect(textOf(answer)).not.toMatch(MONEY_FIELDS);
      }
    }
  });
});

describe('an id from elsewhere in a body is refused, and changes nothing', () => {
  const LISTS = [
    '/projects',
    '/stages',
    '/costs',
    '/reports',
    '/invoices',
    '/invites',
    '/commitments',
    '/change-orders',
  ];
  const booksOf = (person) => Promise.all(LISTS.map((path) => person.get(path)));
  const takesIds = ({ route, body }) =>
    !SAMPLES[route]?.ignoresIds &&
    !SAMPLES[route]?.namesNoOtherRecord &&
    body &&
    Object.keys(body.fields).some((name) => /(^id|Ids?)$/.test(name));
  let strangersSite;
  beforeAll(async () => {
    strangersSite = await plantStrangersSite(people);
  });

  test.each(table(ROUTES.filter(takesIds).filter(({ route }) => route !== 'POST /company')))(
    '%s',
    async (route, declaration) => {
      // The marked company is the victim, so that anything of its that came back would be seen.
      const [own] = requestsFor(declaration, strangersSite);
      const attempts = withForeignIds(own, strangersSite, site).map((request) => ['stranger', request]);
      if (declaration.body.fields.id) {
        const id = site.ids[route.split('/')[1].replace(/s$/, '')];
        attempts.push(['stranger', { ...own, body: { ...own.body, id } }]);
      }
      const secondSite = await plantSite(people);
      const acrossProjects = withForeignIds(requestsFor(declaration, site)[0], site, secondSite);
      for (const request of acrossProjects)
        if (['stage', 'costLine', 'commitment'].includes(request.record)) attempts.push(['owner', request]);

      const before = [await booksOf(people.owner), await booksOf(people.stranger)];
      expect(attempts.length).toBeGreaterThan(0);
      for (const [caller, request] of attempts) {
        const answer = await send(people[caller], request);
        expect([caller, request.record, [403, 404, 422].includes(answer.status)]).toEqual([
          caller,
          request.record,
          true,
        ]);
        expectNoLeak(caller, textOf(answer));
      }
      expect([await booksOf(people.owner), await booksOf(people.stranger)]).toEqual(before);
    },
  );
});

test('sockets hear bare hints, and only of projects that they may see', async () => {
  const cast = await gatherPeople(server.url);
  const listeners = CALLERS.slice(1);
  const sockets = await Promise.all(listeners.map((caller) => listen(cast[caller])));
  const { ids } = await plantSite(cast);
  await cast.owner.post(`/stages/${ids.stage}/finalize`);
  expectNoLeak('worker', textOf(await cast.worker.send('GET', '/notifications')));
  for (const caller of listeners) await cast[caller].post('/auth/logout');

  for (const [index, { events, closed }] of sockets.entries()) {
    await closed;
    const kinds = [...new Set(events.map((event) => JSON.stringify(event)))].sort();
    const ofProject = ['worker', 'manager', 'owner'].includes(listeners[index])
      ? [`["changed",{"projectId":"${ids.project}"}]`]
      : [];
    expect(kinds).toEqual([...ofProject, '["changed",{}]']);
  }
});
