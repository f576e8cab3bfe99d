/** Reporting from the site, in a real browser that is really taken offline. */
import { expect, test } from '@jest/globals';
import sharp from 'sharp';
import {
  addSite,
  buildFirm,
  eventually,
  picture,
  see,
  seeNo,
  setUpProduct,
  tap,
  type,
} from './support/index.js';
import { cacheHolds } from './support/storedCache.js';

const product = setUpProduct();

const CLUJ = { latitude: 46.7712, longitude: 23.6236, accuracy: 12 };
const located = (geolocation = CLUJ) => ({ geolocation, permissions: ['geolocation'] });

async function openForm(options, firmOptions) {
  const firm = await buildFirm(product.url, firmOptions);
  const page = await product.open(firm.worker, options);
  await see(page, firm.stages[0].name);
  const reports = () => firm.owner.all(`/reports?projectId=${firm.project.id}`);
  return { ...firm, page, reports };
}

async function addPhotos(page, buffers) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

const submit = (page) => tap(page, 'Submit report');
const shownPicture = (scope) => scope.locator('img[src^="blob:"]').last().waitFor();

test('check 3: a report that sets a stage of 10,000 to 40% adds 4,000 of production value', async () => {
  const { page, owner, project } = await openForm();
  const productionValue = async () => (await owner.get(`/projects/${project.id}/overview`)).productionValue;
  expect(await productionValue()).toBe('0.00');

  await type(page, 'Foundations: progress in percent', '40');
  await submit(page);
  await see(page, 'Synced');
  expect(await productionValue()).toBe('4000.00');
  await see(await product.open(owner, { path: `projects/${project.id}/overview` }), '€4,000.00');
});

test('check 5: a report with two photos is queued offline, outlives a restart, and syncs to the manager', async () => {
  const { page, manager, reports } = await openForm({ ...located(), serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await cacheHolds(page, 'Foundations');
  await page.context().setOffline(true);

  await tap(page, 'Foundations: +5%');
  await addPhotos(page, [await picture(), await picture()]);
  await tap(page, 'Rain', 'radio');
  await type(page, 'Notes', 'Footings poured');
  await tap(page, 'Add a cost');
  await type(page, 'Description', 'Cement');
  await type(page, 'Amount', '85,50');
  await see(page, '2 of 10');
  await submit(page);
  await see(page, 'Queued');

  await page.reload();
  await see(page, 'Includes your report that is waiting to be sent');
  await page.getByRole('tab', { name: 'Report, 1' }).waitFor();
  await tap(page, '1 to send');
  await see(page, 'Queued');
  await see(page, /2 photos/);
  expect(await reports()).toEqual([]);

  await page.context().setOffline(false);
  await see(page, 'Synced');
  const [report, ...others] = await reports();
  expect(others).toEqual([]);
  expect(report).toMatchObject({
    notes: 'Footings poured',
    weather: 'rain',
    lat: CLUJ.latitude,
    lng: CLUJ.longitude,
    gpsAccuracyM: 12,
    progress: [{ newPct: 5 }],
    costs: [{ description: 'Cement', amount: '85.50' }],
    photos: [{ uploadState: 'done' }, { uploadState: 'done' }],
  });
  const told = (await manager.all('/notifications')).filter((row) => row.type === 'report_submitted');
  expect(told).toMatchObject([{ targetId: report.id }]);

  const office = await product.open(manager, { path: `reports/${report.id}` });
  for (const words of ['0% → 5%', 'Footings poured', '€85.50', '46.77120, 23.62360'])
    await see(office, words);
  await tap(office, 'Open photo 2');
  await see(office, '2 of 2');
  await office.getByRole('img', { name: '2 of 2' }).waitFor();
});

test('check 10: with location denied, the report is saved and says "location not recorded"', async () => {
  const { page, owner, reports } = await openForm({ permissions: [] });
  await see(page, 'Location not recorded');
  await tap(page, 'Foundations: +5%');
  await submit(page);
  await see(page, 'Synced');

  const [report] = await reports();
  expect(report).toMatchObject({ lat: null, lng: null, progress: [{ newPct: 5 }] });
  await see(await product.open(owner, { path: `reports/${report.id}` }), 'Location not recorded');
});

test('a draft and its photo come back after a reload, and a weak fix is warned of', async () => {
  const { page } = await openForm(located({ ...CLUJ, accuracy: 250 }));
  await see(page, 'Weak GPS: the location may be 250 m off');
  await type(page, 'Notes', 'Half written');
  await addPhotos(page, [await picture(), Buffer.from('not a picture')]);
  await see(page, /1 picture could not be read/);

  await page.reload();
  await shownPicture(page.getByRole('button', { name: 'Open photo 1' }));
  expect(await page.getByLabel('Notes').inputValue()).toBe('Half written');
});

test('a 4000×3000 photo with EXIF orientation 6 arrives upright at 1440×1920, its thumbnail at 240×320', async () => {
  const { page, owner, reports } = await openForm();
  // The sensor's left edge is the top of the scene.
  const leftEdge = { create: { width: 1000, height: 3000, channels: 3, background: 'black' } };
  const sideways = sharp(await picture({ width: 4000, height: 3000 })).composite([
    { input: leftEdge, left: 0, top: 0 },
  ]);
  await addPhotos(page, [await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer()]);
  await submit(page);
  await see(page, 'Synced');

  const [{ photos }] = await reports();
  expect(photos).toMatchObject([{ width: 1440, height: 1920 }]);
  const full = sharp(await owner.get(photos[0].fullUrl));
  const { width, height, exif } = await full.metadata();
  expect([width, height, exif]).toEqual([1440, 1920, undefined]);
  expect(await sharp(await owner.get(photos[0].thumbUrl)).metadata()).toMatchObject({
    width: 240,
    height: 320,
  });
  const [redAtTopRight] = await full.extract({ left: 1400, top: 40, width: 1, height: 1 }).raw().toBuffer();
  expect(redAtTopRight).toBeLessThan(20);
});

test.each([
  ['07:00 on 1 February in Sydney', 'Australia/Sydney', '2026-02-01T07:00:00+11:00', '2026-02-01'],
  ['23:30 on 31 January in Denver', 'America/Denver', '2026-01-31T23:30:00-07:00', '2026-01-31'],
])('a report made at %s is dated that day', async (_when, timezoneId, instant, date) => {
  const { page, reports } = await openForm({ timezoneId });
  await page.clock.setFixedTime(new Date(instant));
  await tap(page, 'Foundations: +5%');
  await submit(page);
  await see(page, 'Synced');
  expect(await reports()).toMatchObject([{ date }]);
});

test.each([
  ['with Web Locks', () => {}],
  ['on a plain address, which has none', () => delete Navigator.prototype.locks],
])('two tabs lose nothing and send nothing twice, %s', async (_where, prepare) => {
  const { page, reports } = await openForm();
  const context = page.context();
  await context.addInitScript(prepare);
  await page.reload();
  const tabs = [page, await context.newPage()];
  await tabs[1].goto(page.url());
  for (const tab of tabs) await see(tab, 'Foundations');

  await context.setOffline(true);
  for (const [index, tab] of tabs.entries()) {
    await type(tab, 'Notes', `Tab ${index}`);
    await addPhotos(tab, [await picture()]);
  }
  for (const tab of tabs) await submit(tab);
  for (const tab of tabs) await tab.getByLabel('2 to send').waitFor();

  const posts = [];
  context.on(
    'request',
    (request) => request.method() === 'POST' && posts.push(new URL(request.url()).pathname),
  );
  await context.setOffline(false);
  for (const tab of tabs) await tab.getByLabel('Open the outbox').waitFor();
  expect(posts.sort()).toEqual(['/media', '/media', '/reports', '/reports']);
  const arrived = (await reports()).map(({ notes, photos }) => [notes, photos[0].uploadState]);
  expect(arrived.sort()).toEqual([
    ['Tab 0', 'done'],
    ['Tab 1', 'done'],
  ]);
});

test('a draft open in two tabs is sent once, and what the other tab added stays in its form', async () => {
  const { page, reports } = await openForm();
  await tap(page, 'Add a cost');
  await type(page, 'Description', 'Sand');
  await type(page, 'Amount', '20');
  const other = await page.context().newPage();
  await other.goto(page.url());
  await see(other, 'Description');
  await type(other, 'Notes', 'Only here');

  await submit(page);
  await seeNo(other, 'Description');
  await submit(other);
  await eventually(async () =>
    expect(await reports()).toMatchObject([
      { notes: 'Only here', costs: [] },
      { notes: '', costs: [{ amount: '20.00' }] },
    ]),
  );
});

test('a colleague’s report that was never opened can be read offline, until it is known to be deleted', async () => {
  const firm = await buildFirm(product.url);
  const { id } = await firm.manager.post('/reports', firm.report({ notes: 'Crane comes on Friday' }));
  const page = await product.open(firm.worker, { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await cacheHolds(page, 'Crane comes on Friday');
  await page.context().setOffline(true);

  await page.goto(`${product.url}/app/projects/${firm.project.id}/reports`);
  await tap(page, /Crane comes on Friday/);
  await see(page, 'Location not recorded');

  await firm.manager.delete(`/reports/${id}`);
  await page.context().setOffline(false);
  await page.goto(`${product.url}/app/reports/${id}`);
  await see(page, /^This no longer exists/);
  await seeNo(page, 'Crane comes on Friday');
});

test('the browser’s Back asks about an unsaved edit, and Save scrolls to a box that is red', async () => {
  const { page, reports } = await openForm();
  await type(page, 'Notes', 'First');
  await submit(page);
  await tap(page, /The office has your report/);
  await tap(page, /First/);
  await tap(page, 'Edit report');
  await see(page, 'Save');
  const box = page.getByLabel('Foundations: progress in percent').last();
  await box.fill('');
  await tap(page, 'Add a cost');
  await type(page, 'Description', 'Sand');
  const isBoxInView = () => box.evaluate((input) => input.getBoundingClientRect().top > 0);
  await page.getByRole('button', { name: 'Discard draft' }).last().scrollIntoViewIfNeeded();
  expect(await isBoxInView()).toBe(false);
  await tap(page, 'Save');
  await eventually(async () => expect(await isBoxInView()).toBe(true));

  await page.evaluate(() => history.back());
  await tap(page, 'Keep editing');
  await page.waitForURL(/\/edit$/);
  await page.evaluate(() => history.back());
  await tap(page, 'Discard');
  await seeNo(page, 'Save');
  await page.waitForURL(/reports\/[\w-]+$/);
  expect(await reports()).toMatchObject([{ notes: 'First', costs: [], revision: 1 }]);
});

async function queueOffline(page) {
  await page.context().setOffline(true);
  await tap(page, 'Foundations: +5%');
  await type(page, 'Notes', 'Shuttering struck');
  await submit(page);
  await see(page, 'Queued');
}

test('a report for a project deleted meanwhile is refused, and can be sent to another site', async () => {
  const { page, owner, worker, project } = await openForm();
  await queueOffline(page);
  await owner.delete(`/projects/${project.id}?confirmName=Mill%20Lane`);
  const other = await addSite(owner, { name: 'Oak Villa', assignedUserIds: [worker.user.id] });
  await page.context().setOffline(false);

  await tap(page, 'Open the outbox');
  await see(page, /has been deleted in the office/);
  await tap(page, 'Edit');
  await tap(page, 'Mill Lane, change site');
  await tap(page, 'Oak Villa', 'radio');
  await tap(page, 'Move it');
  await tap(page, 'Save');
  await see(page, 'Synced');
  expect(await owner.all('/reports')).toMatchObject([
    { projectId: other.project.id, notes: 'Shuttering struck' },
  ]);
});

test('a worker who was removed meanwhile still reaches the refused report, and can copy it', async () => {
  const { page, owner, worker } = await openForm({ permissions: ['clipboard-read', 'clipboard-write'] });
  await queueOffline(page);
  await owner.delete(`/members/${worker.memberId}`);
  await page.context().setOffline(false);

  await tap(page, /Unsent work/);
  await see(page, 'Refused');
  await tap(page, 'Share as text');
  await see(page, /has been copied/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Foundations: 0% → 5%\nShuttering struck',
  );
});
