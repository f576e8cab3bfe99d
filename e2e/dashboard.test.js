/** The dashboard as an owner uses it: alerts, the filter, the marker, the drill-down, live and offline. */
import { beforeAll, describe, expect, test } from '@jest/globals';
import { addMonths, formatMonth, monthOf } from '#rules';
import {
  addSite,
  buildFirm,
  eventually,
  pick,
  see,
  seeNo,
  setUpProduct,
  sheetsClosed,
  tap,
  today,
  type,
} from './support/index.js';
import { cacheHolds } from './support/storedCache.js';

const product = setUpProduct();

const monthsAgo = (count) => addMonths(monthOf(today()), -count);
const nameOf = (count) => formatMonth(monthsAgo(count), { locale: 'en-US', withYear: true });
const card = (page, figure) => page.getByTestId(figure).filter({ visible: true });
const panel = (page, name) => page.getByRole('group', { name });
const isMarked = (page, words) =>
  eventually(async () =>
    expect(await page.getByRole('slider').getAttribute('aria-valuetext')).toContain(words),
  );

test('check 4: 850 spent of a stage’s 1,000 sends managers an 80% alert and shows it on the Dashboard', async () => {
  const firm = await buildFirm(product.url, { stages: [{ name: 'Roof', budget: '1000.00' }] });
  const owners = await product.open(firm.owner, { path: 'dashboard' });
  await see(owners, 'No work under way is near its budget.');

  const managers = await product.open(firm.manager, { path: `projects/${firm.project.id}/expenses` });
  await tap(managers, 'Add expense');
  await pick(managers, 'Stage', 'Roof');
  await type(managers, 'Amount', '850');
  await tap(managers, 'Save');

  await Promise.all(
    [owners, managers].map((page) => see(page.getByRole('alert'), /80% of the budget spent/)),
  );
  await see(card(owners, 'expenses'), '€850.00');
  await tap(panel(owners, 'Budget alerts'), 'Mill Lane · Roof: 85% of budget, €150.00 left');
  await see(owners, 'Spending by stage');
  expect(owners.url()).toContain(firm.project.id);
});

describe('with two projects over fourteen months', () => {
  let firm;
  const open = async (options) => {
    const page = await product.open(firm.owner, { path: 'dashboard', ...options });
    await page.getByRole('slider').waitFor();
    return page;
  };

  beforeAll(async () => {
    firm = await buildFirm(product.url);
    const { owner, stages, report, expense } = firm;
    const other = await addSite(owner, { name: 'Église Saint-Paul' });
    const date = `${monthsAgo(2)}-10`;
    const progress = [{ stageId: stages[0].id, newPct: 40 }];
    await owner.post(
      '/reports',
      report({
        date,
        progress,
        notes: 'Footings poured',
        costs: [{ description: 'Diesel', amount: '19.99' }],
      }),
    );
    await owner.post(
      '/expenses',
      expense({ date, amount: '1200.50', supplier: 'Quarry Ltd', invoiceNo: 'Q-17' }),
    );
    await owner.post('/expenses', expense({ date: `${monthsAgo(13)}-01`, amount: '500.00' }));
    await owner.post('/expenses', other.expense({ date, amount: '300.00', category: 'other' }));
    await owner.post('/expenses', other.expense({ amount: '70.00', category: 'other' }));
  });

  test('one request fills the screen, every period and earlier years', async () => {
    const page = await open();
    await page.context().setOffline(true);
    await see(card(page, 'netProfit'), '€1,909.51');
    await tap(page, 'All time');
    await tap(page, 'This month', 'radio');
    await see(card(page, 'netProfit'), '-€70.00');
    await see(page, /^Compared with/);
    await tap(page, 'Earlier months');
    await page.getByRole('slider').press('ArrowLeft');
    await isMarked(page, `${nameOf(13)}: Production value €0.00, Expenses €500.00`);
    expect(await page.getByRole('button', { name: 'Earlier months' }).isDisabled()).toBe(true);

    // The same request is made again once the socket has connected.
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    const asked = urls
      .map((url) => url.replace(product.url, ''))
      .filter((path) => /^\/(dashboard|costs|projects\/)/.test(path))
      // A site's last crew is fetched ahead for the report form, whichever screen is open.
      .filter((path) => !path.includes('/crew?'));
    expect([...new Set(asked)]).toEqual([`/dashboard?most=10&today=${today()}`]);
  });

  test('the filter is searched, and narrows every figure and chart', async () => {
    const page = await open();
    await tap(page, 'All projects');
    await type(page, 'Search', 'eglise');
    await seeNo(page.getByRole('dialog'), 'Mill Lane');
    await tap(page, 'Église Saint-Paul', 'radio');

    await see(card(page, 'netProfit'), '-€370.00');
    await see(card(page, 'productionValue'), '€0.00');
    await see(panel(page, 'Where the money goes'), 'Other · 100%');
    await see(panel(page, 'Where the money goes'), 'By stage');
    await seeNo(page, /Mill Lane/);
    await tap(page, 'Cumulative', 'radio');
    await isMarked(page, 'Up to today: Production value €0.00, Expenses €370.00, Net profit -€370.00');

    await tap(page, 'Église Saint-Paul');
    await tap(page, 'All projects', 'radio');
    await see(card(page, 'netProfit'), '€1,909.51');
  });

  test('the marker follows the mouse and the keys without redrawing the chart, and a series switches off', async () => {
    const page = await open();
    const slider = page.getByRole('slider');
    await isMarked(page, `${nameOf(0)}, so far`);
    const drawing = page.getByTestId('plot').locator('svg');
    const before = await drawing.innerHTML();

    const { width } = await slider.boundingBox();
    await slider.hover({ position: { x: (width * 9.5) / 12, y: 50 } });
    await isMarked(
      page,
      `${nameOf(2)}: Production value €4,000.00, Expenses €1,520.49, Net profit €2,479.51`,
    );
    await see(panel(page, 'Trend'), '€1,520.49');
    for (const [key, count] of [
      ['ArrowRight', 1],
      ['Home', 11],
      ['ArrowLeft', 11],
      ['End', 0],
    ]) {
      await slider.press(key);
      await isMarked(page, nameOf(count));
    }
    expect(await drawing.innerHTML()).toBe(before);

    await see(panel(page, 'Trend'), '4K');
    await tap(page, /^Production/, 'switch');
    await seeNo(panel(page, 'Trend'), '4K');
  });

  test('a finger marks a month by tapping or dragging, and still pulls and scrolls the page', async () => {
    const page = await open({ hasTouch: true, viewport: { width: 390, height: 1300 } });
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    const over = (index) => x + (width * (index + 0.5)) / 12;
    const devtools = await page.context().newCDPSession(page);
    async function drag(points) {
      for (const [at, point] of points.entries()) {
        await devtools.send('Input.dispatchTouchEvent', {
          type: at ? 'touchMove' : 'touchStart',
          touchPoints: [point],
        });
      }
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await page.touchscreen.tap(over(3), y + 50);
    await isMarked(page, nameOf(8));
    await page.touchscreen.tap(over(3), y + 50);
    await see(page.getByRole('dialog'), nameOf(8));
    await tap(page, 'Close');
    await drag([3, 5, 7, 9].map((index) => ({ x: over(index), y: y + 50 })));
    await isMarked(page, nameOf(2));

    const refreshed = page.waitForRequest(/\/dashboard\?/);
    await drag([0, 50, 100, 150].map((down) => ({ x: 200, y: 200 + down })));
    await refreshed;

    await drag([0, 40, 80, 120].map((up) => ({ x: over(1), y: y + 130 - up })));
    await eventually(async () =>
      expect(await page.getByTestId('dashboard').evaluate((box) => box.scrollTop)).toBeGreaterThan(50),
    );
    await isMarked(page, nameOf(2));
  });

  test('a month opens into its projects, their stages and the records, each adding up to the level above', async () => {
    const page = await open();
    const sheet = page.getByRole('dialog').last();
    const shows = (...amounts) =>
      Promise.all(amounts.map((amount) => see(page.getByTestId('month-figures'), amount)));
    await tap(page, 'Table', 'radio');
    await tap(page, new RegExp(`^${nameOf(2)}:`));
    await shows('€4,000.00', '€1,520.49', '€2,479.51');
    await see(sheet, '-€300.00');

    await tap(page, 'Mill Lane: Production value €4,000.00, Expenses €1,220.49, Net profit €2,779.51');
    await shows('€1,220.49');
    await tap(page, 'No stage: Production value €0.00, Expenses €19.99, Net profit -€19.99');
    await see(sheet, 'Diesel');
    await tap(page, 'Back');
    await tap(page, 'Foundations: Production value €4,000.00, Expenses €1,200.50, Net profit €2,799.50');
    await shows('€1,200.50');

    await tap(page, /^Quarry Ltd.*€1,200.50$/);
    await see(sheet, 'Q-17');
    expect(await sheet.getByRole('button').count()).toBe(1);
    await tap(page, 'Close');
    await tap(page, /^0% → 40%.*€4,000.00$/);
    await tap(page, 'Open the report');
    await sheetsClosed(page);
    await see(page, 'Footings poured');
  });

  test('it reopens offline on a later day, and says how old its figures are', async () => {
    const page = await open({ serviceWorkers: 'allow' });
    await page.evaluate(() => navigator.serviceWorker.ready);
    await cacheHolds(page, '1909.51');
    await page.context().setOffline(true);
    await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
    await page.reload();
    await see(card(page, 'netProfit'), '€1,909.51');
    await see(page, /No connection to the server. Last updated/);
    await isMarked(page, 'Expenses €70.00');
  });
});

test('a report moves the open dashboard by itself, and deleting the chosen project lifts the filter', async () => {
  const { owner, worker, project, stages, report } = await buildFirm(product.url);
  const page = await product.open(owner, { path: 'dashboard' });
  await tap(page, 'All projects');
  await tap(page, 'Mill Lane', 'radio');
  await see(page, 'No report yet');

  await worker.post('/reports', report({ progress: [{ stageId: stages[1].id, newPct: 50 }] }));
  await see(card(page, 'productionValue'), '€45,000.00');
  await see(page.getByTestId('forecast'), '20% margin at completion');
  await see(page, 'Last report today');

  await owner.delete(`/projects/${project.id}?confirmName=Mill%20Lane`);
  await see(page, 'Create your first project.');
  await see(card(page, 'productionValue'), '€0.00');
});
