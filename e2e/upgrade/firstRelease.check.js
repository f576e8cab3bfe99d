/**
 * Release 1.0.0, built from the git history, is upgraded as the changelog says while its browsers hold unsent work.
 * RELEASES_DIR names a folder that keeps that build between runs.
 */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { ROOT } from '../../scripts/expo.js';
import { eventually, picture, see, tap, text, type } from '../support/index.js';
import { cacheHolds } from '../support/storedCache.js';
import { buildFirstRelease, firmOnFirstRelease } from './firstReleaseFirm.js';

const INSTALL_MS = 20 * 60_000;

const scratch = mkdtempSync(path.join(tmpdir(), 'site-tracking-releases-'));
let release;
let firm;

beforeAll(() => {
  release = buildFirstRelease(process.env.RELEASES_DIR ?? scratch);
}, INSTALL_MS);
beforeEach(async () => {
  firm = await firmOnFirstRelease(release);
  await firm.owner.post('/expenses', firm.expense({ amount: '1000.00', supplier: 'Stone Yard' }));
  await firm.owner.post('/timesheets', firm.timesheet());
  await firm.owner.post('/invoices', firm.invoice({ amount: '500.00', status: 'paid' }));
});
afterEach(async () => {
  await firm.remove();
  expect([...firm.faults(), ...firm.serverWarnings()]).toEqual([]);
});
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

const visit = (page, address = '') => page.goto(`${firm.url}/app/${address}`);
const isApi = ({ pathname }) => !pathname.startsWith('/app/');
/** The app's own files arrive, and nothing else does. */
const blockApi = (page) => page.context().route(isApi, (route) => route.abort());
const unblockApi = (page) => page.context().unroute(isApi);

async function fillReport(page, { notes, stage, pct, photos, amount }) {
  await type(page, `${stage}: progress in percent`, pct);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  const photo = { name: 'site.jpg', mimeType: 'image/jpeg', buffer: await picture() };
  await chooser.setFiles(Array(photos).fill(photo));
  await see(page, `${photos} of 10`);
  await type(page, 'Notes', notes);
  await tap(page, 'Add a cost');
  await type(page, 'Description', 'Cement');
  await type(page, 'Amount', amount);
}

const SENT = { notes: 'Trenches dug', stage: 'Foundations', pct: '20', photos: 1, amount: '10.01' };
const UNANSWERED = { notes: 'Footings poured', stage: 'Foundations', pct: '50', photos: 2, amount: '85.50' };
const QUEUED = { notes: 'First course laid', stage: 'Walls', pct: '10', photos: 1, amount: '200.25' };
const DRAFT = { notes: 'Half written', stage: 'Walls', pct: '15', photos: 1, amount: '7.77' };
const EDITED = { ...SENT, notes: 'Trenches dug and checked' };

async function submit(page, report) {
  await fillReport(page, report);
  await tap(page, 'Submit report');
}

/** Leaves an edit, a report whose answer was lost, one that never left, and a draft. The server ends up stopped. */
async function foremanWithUnsentWork() {
  const page = await firm.signIn(firm.worker);
  await submit(page, SENT);
  await see(page, 'Synced');
  await visit(page, `reports/${(await firm.owner.all('/reports'))[0].id}/edit`);
  await cacheHolds(page, SENT.notes);
  await visit(page);

  await page.route('**/reports', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await submit(page, UNANSWERED);
  await eventually(async () => expect(await firm.owner.all('/reports')).toHaveLength(2));
  const sent = (await firm.owner.all('/reports')).find(({ notes }) => notes === SENT.notes);
  await blockApi(page);
  await page.unrouteAll({ behavior: 'wait' });
  await firm.stopServer();

  await visit(page, `reports/${sent.id}/edit`);
  await type(page, 'Notes', EDITED.notes);
  await tap(page, 'Save');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'hidden' });
  await visit(page);
  await submit(page, QUEUED);
  await page.getByLabel('3 to send').waitFor();
  await fillReport(page, DRAFT);
  await eventually(async () => expect(await storedDrafts(page)).toContain(DRAFT.amount));
  await unblockApi(page);
  return page;
}

const storedDrafts = (page) =>
  page.evaluate(async () => {
    const { name } = (await indexedDB.databases()).find((each) => each.name.endsWith('/drafts'));
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open(name));
    return JSON.stringify(await done(database.transaction('records').objectStore('records').getAll()));
  });

/** The first visit after the upgrade fetches the new app, and the second shows it. */
async function visitTwice(page) {
  const build = readFileSync(path.join(ROOT, 'mobile/dist/sources.sha256'), 'utf8');
  const isInstalled = async (id) => {
    const isFetched = await caches.has(id);
    const { installing, waiting, active } = await navigator.serviceWorker.ready;
    return isFetched && !installing && !waiting && active.state === 'activated';
  };
  await visit(page);
  await eventually(async () => expect(await page.evaluate(isInstalled, build)).toBe(true), 600);
  await visit(page);
}

async function expectArrivedOnce(written, totals) {
  const briefly = ({ notes, progress, costs, photos }) => ({
    notes,
    progress: progress.map(({ newPct }) => String(newPct)),
    costs: costs.map(({ amount }) => amount),
    photos: photos.map(({ uploadState }) => uploadState),
  });
  const expected = written.map(({ notes, pct, amount, photos }) => ({
    notes,
    progress: [pct],
    costs: [amount],
    photos: Array(photos).fill('done'),
  }));
  const arrived = async () => (await firm.owner.all('/reports')).reverse();
  // An outbox that finds no server waits up to 30 s before it tries again.
  await eventually(async () => expect((await arrived()).map(briefly)).toEqual(expected), 400);

  for (const { fullUrl } of (await arrived()).flatMap(({ photos }) => photos)) await firm.owner.get(fullUrl);
  const told = (await firm.owner.all('/notifications')).filter(({ type }) => type === 'report_submitted');
  expect(told).toHaveLength(written.length);
  expect((await firm.owner.get('/dashboard')).totals).toMatchObject(totals);
}

const WITHOUT_DRAFT = { productionValue: '14000.00', expenses: '1535.76', netProfit: '12464.24' };
const WITH_DRAFT = { productionValue: '18500.00', expenses: '1543.53', netProfit: '16956.47' };

async function expectDraftInNewApp(page) {
  await see(page, 'Who was here');
  await page.getByRole('button', { name: 'Open photo 1' }).locator('img[src^="blob:"]').last().waitFor();
  const typed = (label) => page.getByLabel(label, { exact: true }).inputValue();
  expect(await typed('Notes')).toBe(DRAFT.notes);
  expect(await typed('Amount')).toBe(DRAFT.amount);
  expect(await typed('Walls: progress in percent')).toBe(DRAFT.pct);
}

async function expectDraftSentAndNewAppKept(page) {
  await tap(page, 'Submit report');
  await expectArrivedOnce([EDITED, UNANSWERED, QUEUED, DRAFT], WITH_DRAFT);
  await page.getByLabel('Open the outbox').waitFor();
  expect(readdirSync(firm.backupDir)).toContainEqual(expect.stringContaining('-before-'));

  const scopes = () =>
    page.evaluate(async () => (await navigator.serviceWorker.getRegistrations()).map(({ scope }) => scope));
  await eventually(async () => expect(await scopes()).toEqual([`${firm.url}/`]));
  await firm.stopServer();
  await page.context().close();
  const reopened = await firm.startBrowser(firm.worker);
  await reopened.goto(firm.url);
  await see(reopened, 'Who was here');
}

test('a page of 1.0.0 that stayed open sends its work to the new server, and the new app has its draft', async () => {
  const page = await foremanWithUnsentWork();
  await firm.startNewServer();
  await expectArrivedOnce([EDITED, UNANSWERED, QUEUED], WITHOUT_DRAFT);
  expect(await text(page, 'Who was here').count()).toBe(0);

  await visitTwice(page);
  await expectDraftInNewApp(page);
  await expectDraftSentAndNewAppKept(page);
});

test('the new app opens the outbox and the draft that 1.0.0 left, and sends them', async () => {
  await (await foremanWithUnsentWork()).context().close();
  await firm.startNewServer();
  const page = await firm.startBrowser(firm.worker);
  await blockApi(page);
  await visitTwice(page);
  await expectDraftInNewApp(page);
  await page.getByLabel('3 to send').waitFor();
  expect(await firm.owner.all('/reports')).toHaveLength(2);

  await unblockApi(page);
  await visit(page);
  await expectArrivedOnce([EDITED, UNANSWERED, QUEUED], WITHOUT_DRAFT);
  await expectDraftSentAndNewAppKept(page);
});

test('a tab of 1.0.0 left open beside the new app can still submit its draft, which arrives once', async () => {
  const oldTab = await foremanWithUnsentWork();
  await blockApi(oldTab);
  await firm.startNewServer();
  const page = await oldTab.context().newPage();
  await visitTwice(page);
  await expectDraftInNewApp(page);

  await tap(oldTab, 'Submit report');
  await unblockApi(oldTab);
  await expectArrivedOnce([EDITED, UNANSWERED, QUEUED, DRAFT], WITH_DRAFT);
  await visit(page);
  await see(page, 'Who was here');
  expect(await page.getByLabel('Notes').inputValue()).toBe('');
});

test('the owner’s screens open on what 1.0.0 had stored, with and without the server', async () => {
  const { owner, worker, project } = firm;
  const costs = [{ id: crypto.randomUUID(), description: 'Cement', amount: '85.50' }];
  const progress = [{ id: crypto.randomUUID(), stageId: firm.stages[0].id, newPct: 70 }];
  const report = await worker.post('/reports', firm.report({ notes: 'Footings poured', costs, progress }));
  const inProject = (tab) => `projects/${project.id}/${tab}`;
  const screens = {
    dashboard: '€5,674.50',
    projects: 'Mill Lane',
    [inProject('overview')]: '€5,674.50',
    [inProject('stages')]: 'Foundations',
    [inProject('reports')]: /Footings poured/,
    [inProject('expenses')]: /Stone Yard/,
    [inProject('timesheets')]: /Ion Mason/,
    [inProject('invoices')]: '€500.00',
    [inProject('team')]: 'Will Worker',
    [`reports/${report.id}`]: '€85.50',
    [`reports/${report.id}/edit`]: 'Foundations',
    report: 'Foundations',
    notifications: /Will Worker/,
    team: 'Max Manager',
    settings: 'Olga Owner',
  };
  const page = await firm.signIn(owner);
  for (const [address, words] of Object.entries(screens)) {
    await visit(page, address);
    await see(page, words);
    // That release stores what it has read twice a second.
    await page.waitForTimeout(1000);
  }

  await firm.stopServer();
  await blockApi(page);
  await firm.startNewServer();
  await visitTwice(page);
  const fetchedAnew = ['dashboard', inProject('overview'), inProject('invoices')];
  for (const [address, words] of Object.entries(screens)) {
    await visit(page, address);
    await see(page, fetchedAnew.includes(address) ? /this is not on the device yet/ : words);
  }

  await unblockApi(page);
  for (const [address, words] of Object.entries(screens)) {
    await visit(page, address);
    await see(page, words);
  }
}, 300_000);
