/** The whole job through the screens, on two phones: a report made offline moves the profit forecast. */
import { expect, test } from '@jest/globals';
import { clientFor } from '../backend/test/support/client.js';
import {
  PASSWORD,
  pick,
  picture,
  see,
  setUpProduct,
  sheetsClosed,
  tap,
  text,
  type,
} from './support/index.js';
import { cacheHolds } from './support/storedCache.js';

const product = setUpProduct();

const OWNER = 'owner@example.test';
const WORKER = 'worker@example.test';
const ON_SITE = {
  geolocation: { latitude: 46.7712, longitude: 23.6236, accuracy: 12 },
  permissions: ['geolocation'],
};

async function fillIn(page, fields) {
  for (const [label, typed] of Object.entries(fields)) await type(page, label, typed);
}

async function saveSheet(page, fields) {
  await fillIn(page, fields);
  await tap(page, 'Save');
  await sheetsClosed(page);
}

async function signUp(name, email, device) {
  const page = await product.open(null, device);
  await tap(page, 'Sign up');
  await fillIn(page, { 'Your name': name, Email: email, Password: PASSWORD });
  await tap(page, 'Sign up');
  return page;
}

async function setUpSite(office) {
  await tap(office, /^Create a company/);
  await fillIn(office, { 'Company name': 'Test Builders', 'Employer tax': '20' });
  await pick(office, 'Currency', 'Euro (EUR)');
  await tap(office, 'Create company');

  await tap(office, 'Projects', 'tab');
  await tap(office, 'New project');
  await saveSheet(office, { 'Project name': 'Mill Lane', 'Contract value': '100,000', Budget: '80,000' });
  for (const [name, value, budget] of [
    ['Shell', '60,000', '48,000'],
    ['Roof', '40,000', '32,000'],
  ]) {
    await tap(office, 'New stage');
    await saveSheet(office, { 'Stage name': name, 'Contract value': value, Budget: budget });
  }
  await tap(office, 'Back');
}

async function invite(office) {
  await tap(office, 'Settings', 'tab');
  await text(office, 'Team').click();
  await tap(office, 'Invite someone');
  await type(office, 'Email', WORKER);
  await tap(office, 'Field worker', 'radio');
  await tap(office, 'Create code');
  const code = await text(office.getByRole('dialog'), /^[A-Z0-9]{6}$/).textContent();
  await tap(office, 'Close');
  await tap(office, 'Back');
  return code;
}

async function assignWorker(office) {
  await tap(office, /^Projects/, 'tab');
  await text(office, 'Mill Lane').click();
  await tap(office, 'Team', 'tab');
  await tap(office, 'Will Worker', 'checkbox');
}

async function reportFromSite(site) {
  await type(site, 'Shell: progress in percent', '50');
  const [chooser] = await Promise.all([site.waitForEvent('filechooser'), tap(site, 'Gallery')]);
  const buffer = await picture();
  await chooser.setFiles(['east.jpg', 'west.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer })));
  await tap(site, 'Rain', 'radio');
  await tap(site, 'Add a cost');
  await fillIn(site, { Notes: 'Ground floor is up', Description: 'Cement', Amount: '85,50' });
  await see(site, '2 of 10');
  await tap(site, 'Submit report');
}

async function logCosts(office) {
  await tap(office, 'Expenses', 'tab');
  await tap(office, 'Add expense');
  await pick(office, 'Stage', 'Shell');
  await saveSheet(office, { Amount: '23,674.50' });
  await tap(office, 'Timesheets', 'tab');
  await tap(office, 'Add timesheet');
  await pick(office, 'Stage', 'Shell');
  await saveSheet(office, { Worker: 'Ion Mason', Hours: '8', 'Hourly rate': '25' });
}

async function seeFigures(office) {
  const figures = { productionValue: '€30,000.00', expenses: '€24,000.00', netProfit: '€6,000.00' };
  for (const [card, amount] of Object.entries(figures)) await see(office.getByTestId(card), amount);
}

test('a report made offline survives a restart, syncs, and moves the profit forecast', async () => {
  const office = await signUp('Olga Owner', OWNER);
  await setUpSite(office);
  const code = await invite(office);

  const site = await signUp('Will Worker', WORKER, { ...ON_SITE, serviceWorkers: 'allow' });
  await text(site, 'Accept an invite').click();
  await site.getByRole('textbox').first().fill(code);
  await tap(site, 'Join company');
  await assignWorker(office);
  await cacheHolds(site, 'Shell');
  await site.evaluate(() => navigator.serviceWorker.ready);

  await site.context().setOffline(true);
  await tap(site, 'Report', 'tab');
  await reportFromSite(site);
  await see(site, 'Queued');
  await site.reload();
  await tap(site, '1 to send');
  await see(site, 'Queued');
  await tap(office, 'Overview', 'tab');
  await see(office, 'Not enough data');

  await site.context().setOffline(false);
  await see(site, 'Synced');
  await logCosts(office);

  await tap(office, 'Overview', 'tab');
  await seeFigures(office);
  await see(office.getByRole('heading', { name: 'Forecast margin' }).locator('..'), '20%');
  await tap(office, 'Back');
  await tap(office, 'Dashboard', 'tab');
  await seeFigures(office);

  const { token } = await clientFor(product.url).post('/auth/login', { email: OWNER, password: PASSWORD });
  expect(await clientFor(product.url, token).all('/reports')).toMatchObject([
    {
      notes: 'Ground floor is up',
      weather: 'rain',
      lat: ON_SITE.geolocation.latitude,
      photos: [{ uploadState: 'done' }, { uploadState: 'done' }],
    },
  ]);
});
