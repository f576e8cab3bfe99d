/** What the dashboard tells an owner to do, how it ranks and rounds, and the Overview's charts of what is to come. */
import { describe, expect, test } from '@jest/globals';
import Database from 'better-sqlite3';
import { addDays, addMonths, formatAmount, formatMonth, formatPercent, monthOf, toCents } from '#rules';
import { readSettings } from '../backend/app/settings.js';
import {
  addSite,
  eventually,
  foundCompany,
  hire,
  see,
  seeNo,
  setUpProduct,
  tap,
  today,
} from './support/index.js';

const product = setUpProduct();

const daysAgo = (count) => addDays(today(), -count);
const monthsAgo = (count) => addMonths(monthOf(today()), -count);
const panel = (page, name) => page.getByRole('group', { name });
const labelsOf = (locator) => locator.evaluateAll((all) => all.map((each) => each.ariaLabel));
const row = (scope, name) => scope.getByRole('button', { name: new RegExp(`^${name}: `) }).first();
const euros = (amount, signed) => formatAmount(toCents(amount), { locale: 'en-US', currency: 'EUR', signed });

/** A site of one stage that is `pct` done, with `spent` on it. */
async function siteAt(
  owner,
  { pct, spent, date = today(), contractValue = 100_000, budget = 80_000, ...fields },
) {
  const stages = [{ name: 'Works', contractValue, budget }];
  const site = await addSite(owner, { stages, contractValue, budget, startDate: daysAgo(100), ...fields });
  if (pct)
    await owner.post(
      '/reports',
      site.report({ date, progress: [{ stageId: site.stages[0].id, newPct: pct }] }),
    );
  if (spent) await owner.post('/expenses', site.expense({ date, amount: spent }));
  return site;
}

/** The server's clock cannot be turned back, so earlier outlooks are stored as it would have stored them. */
function storeOutlooks({ project }, margins) {
  const records = new Database(readSettings({ DATA_DIR: product.dataDir }).sqliteFile);
  const insert = records.prepare('insert into "outlookMonths" values (?, ?, ?, ?)');
  margins.forEach((pct, at) =>
    insert.run(project.id, monthsAgo(margins.length - at), pct * 100_000, pct * 100),
  );
  records.close();
}

test('five jobs on budget and on time need no attention, and their alerts are folded away', async () => {
  const owner = await foundCompany(product.url);
  for (const pct of [80, 85, 90, 95, 100])
    await siteAt(owner, { name: `At ${pct}`, pct, spent: 800 * pct, plannedEnd: daysAgo(-20) });
  const page = await product.open(owner, { path: 'dashboard' });
  await see(page, 'Nothing needs your attention.');
  await see(page, /Net profit is before overheads/);
  expect(await panel(page, 'Budget alerts').getByRole('button').count()).toBe(1);
  await tap(page, 'On budget or finished (5)');
  await row(page.getByRole('dialog'), 'At 85 · Works').waitFor();
});

test('each reason has its sentence and leads to where it is dealt with, and the first shows without scrolling', async () => {
  const owner = await foundCompany(product.url);
  const worker = await hire(owner, 'field', { displayName: 'Will Worker' });
  const site = (name, fields) =>
    siteAt(owner, { name, pct: 50, spent: 40_000, assignedUserIds: [worker.user.id], ...fields });
  await site('Late', { pct: 48, spent: 38_400, plannedEnd: daysAgo(19) });
  await site('Slow', { pct: 30, spent: 24_000, plannedEnd: daysAgo(-99) });
  await site('Loss', { pct: 99, spent: 110_000 });
  storeOutlooks(await site('Fading'), [24]);
  await site('Over', { pct: 99, spent: 82_000 });
  const extra = await site('Extra', { budget: 95_000, spent: 47_500 });
  const { stageId } = await owner.post('/change-orders', extra.changeOrder({ cost: 600 }));
  await owner.post('/expenses', extra.expense({ stageId }));
  const done = await site('Done', { pct: 100, spent: 80_000, status: 'completed' });
  await owner.post('/invoices', done.invoice({ amount: 99_700, date: daysAgo(40), dueDate: daysAgo(10) }));
  const crew = [{ workerName: 'Ion Mason', hours: 7.5 }];
  await worker.post('/reports', (await site('Wet')).report({ problem: true, notes: 'Trench flooded', crew }));
  await site('Empty', { assignedUserIds: [] });
  await site('Silent', { pct: 0, spent: 0 });
  await site('Hasty', { pct: 50, spent: 45_000 });

  const page = await product.open(owner, { path: 'dashboard' });
  const { y, height } = await row(panel(page, 'Needs attention'), 'Done').boundingBox();
  expect(y + height).toBeLessThan((await page.getByRole('tab', { name: 'Dashboard' }).boundingBox()).y);
  await page.setViewportSize({ width: 390, height: 1800 });
  await tap(panel(page, 'Needs attention'), 'Show all (11)');

  const sheet = page.getByRole('dialog');
  const reasons = [
    ['Done', 'Invoices for €99,700.00 are overdue.', '/invoices'],
    ['Done', 'Work worth €300.00 is done and not billed.', '/invoices', 'work to bill'],
    ['Late', '19 days past its planned end, at 48%, with €52,000.00 of work left.', '/stages'],
    ['Slow', '30% done with 50% of the time gone: at this pace it ends after', '/stages'],
    ['Loss', 'Heading for a loss of €1', '/overview'],
    ['Fading', 'The likely margin has fallen from 24% to 20% since last month.', '/overview'],
    ['Over', 'Over budget already, and likely to end €2,', '/overview'],
    ['Hasty', 'Likely to end €', '/overview'],
    ['Extra', 'Work costing €600.00 is going on under a change', '/stages'],
    ['Wet', 'Will Worker reported a problem: Trench flooded', '/reports/'],
    ['Wet', 'Hours with no rate, so not yet in the costs: 7.5.', '/settings/crew', 'hours with no rate'],
    ['Empty', 'Nobody is assigned to this site.', '/team'],
    ['Silent', 'No report for 100 days.', '/reports'],
  ];
  for (const [name, sentence, path, folded] of reasons) {
    if (folded) await tap(sheet, `${name}: Also: ${folded}`);
    await sheet.getByRole('button', { name: `${name}: ${sentence}` }).click();
    await page.waitForURL((url) => url.pathname.includes(path));
    await page.goBack();
  }
});

test('jobs rank by likely profit from their first day, an ended one shows its result, and no share is rounded up', async () => {
  const owner = await foundCompany(product.url);
  await siteAt(owner, { name: 'Sound', pct: 50, spent: 40_000 });
  await siteAt(owner, { name: 'Early', pct: 4, spent: 45_000 });
  await siteAt(owner, { name: 'Unreported', spent: 120_000 });
  await siteAt(owner, { name: 'Ended', pct: 60, spent: 70_000, status: 'completed' });
  const small = { contractValue: 90_000, budget: 1000 };
  await siteAt(owner, { name: 'Nearly', ...small, spent: '999.96' });
  const { project, stages } = await siteAt(owner, { name: 'Short', ...small, pct: 46, spent: 796 });
  await owner.patch(`/stages/${stages[0].id}`, { contractValue: 9000 });

  const page = await product.open(owner, { path: 'dashboard' });
  await tap(panel(page, 'Projects'), 'Show all (6)');
  const sheet = page.getByRole('dialog');
  await row(sheet, 'Sound').waitFor();
  const rows = await labelsOf(panel(page, 'Projects').getByRole('button'));
  expect(rows[0]).toMatch(/^Unreported: -€.*Profit so far -€120,000.00.*150%.*Over budget$/);
  expect(rows[1]).toMatch(/^Early: .*Profit so far -€41,000.00, Progress 4%, Budget used 56.2%/);
  await see(panel(page, 'Needs attention'), 'Spending is €41,800.00 ahead of the work, which is 4% done.');
  expect(rows.join()).toMatch(/Nearly: [^:]*Budget used 99.9%/);
  expect(rows.join()).toMatch(/Short: [^:]*Progress 4.6%, Budget used 79.6%/);
  await sheet.getByRole('button', { name: /^Short: / }).hover();
  await page.mouse.wheel(0, 600);
  expect(await row(sheet, 'Ended').getAttribute('aria-label')).toMatch(
    /^Ended: -€10,000.00, Result · -16.7%, Progress 60%, Budget used 87.5%, Completed/,
  );
  await seeNo(row(sheet, 'Ended'), 'Heading over budget');
  await tap(page, 'Close');
  await see(panel(page, 'Budget alerts'), /^99.9% of budget/);
  await page.goto(`${product.url}/app/projects/${project.id}/overview`);
  await see(page.getByTestId('standing'), '79.6%');
});

describe('periods and the drill-down', () => {
  const nameOf = (count) => formatMonth(monthsAgo(count), { locale: 'en-US', withYear: true });
  const figures = (page) => page.getByTestId('month-figures');

  async function openFirm(options) {
    const owner = await foundCompany(product.url);
    const site = await siteAt(owner, { spent: '11595.09', date: `${monthsAgo(1)}-05` });
    const costs = [{ description: 'Diesel', amount: 20, stageId: site.stages[0].id }];
    await owner.post('/reports', site.report({ notes: 'Footings poured', costs }));
    for (const isRefund of [false, true])
      await owner.post('/expenses', site.expense({ date: `${monthsAgo(2)}-04`, amount: 900, isRefund }));
    await siteAt(owner, { name: 'Old Barn', spent: 5, date: `${monthsAgo(14)}-01` });
    return product.open(owner, { path: 'dashboard', ...options });
  }

  test('a period is marked on the trend, other panels say their day, and an old copy names its month', async () => {
    const page = await openFirm({ locale: 'en-DE' });
    await tap(page, 'All time');
    await tap(page, 'Last month', 'radio');
    await see(page.getByTestId('expenses'), '€11,595.09');
    await see(panel(page, 'Trend'), 'In yellow: Last month');
    expect(await page.getByRole('slider').getAttribute('aria-valuetext')).toContain(nameOf(1));
    for (const name of ['Needs attention', 'Budget alerts', 'Projects'])
      await see(panel(page, name), 'As of today');
    await see(page.getByTestId('forecast'), 'As of today');
    await see(panel(page, 'Projects'), /^14\.5\s?%$/);

    await page.context().setOffline(true);
    await page.clock.setSystemTime(new Date(`${monthsAgo(-1)}-10T12:00:00Z`));
    await tap(page, 'Last month');
    await page.getByRole('dialog').getByRole('radio').nth(3).click();
    await see(page.getByTestId('netProfit'), `Net profit · ${nameOf(0)}`);
    await seeNo(page, 'As of today');
  });

  test('choosing a project from a row shows its chip and its latest year', async () => {
    const page = await openFirm();
    await tap(page, 'Earlier months');
    await tap(panel(page, 'Where the money goes'), 'Mill Lane: €11,615.09');
    await see(panel(page, 'Where the money goes'), 'By stage');
    expect(
      (await page.getByRole('button', { name: 'Mill Lane', exact: true }).boundingBox()).y,
    ).toBeGreaterThan(0);
    expect(await page.getByRole('slider').getAttribute('aria-valuetext')).toContain(nameOf(0));
  });

  test('a running total opens into its months, and the way down and back skips nothing', async () => {
    const page = await openFirm();
    const sheet = page.getByRole('dialog').last();
    await tap(page, 'Cumulative', 'radio');
    await page.getByRole('slider').press('Enter');
    await see(figures(page), '€11,620.09');
    await row(sheet, nameOf(0)).click();
    await row(sheet, 'Mill Lane').click({ trial: true });
    await row(sheet, 'Mill Lane').dblclick({ delay: 60 });
    await see(sheet, 'By stage');
    await row(sheet, 'Works').click();
    await tap(page, /^Diesel/);
    await tap(page, 'Open the report');
    await see(page, 'Footings poured');
    await tap(page, 'Back');
    await see(sheet, 'Mill Lane › Works');
    await tap(page, 'Close');

    await tap(page, 'Table', 'radio');
    await row(page, nameOf(2)).click();
    await row(sheet, 'Mill Lane').click();
    await row(sheet, 'Works').click();
    await see(sheet, '-€900.00');
  });
});

test('the Overview’s charts give the server’s figures to the cent', async () => {
  const owner = await foundCompany(product.url);
  const largest = '999999999.99';
  const loss = await siteAt(owner, { pct: 60, spent: '99000.37', date: `${monthsAgo(3)}-02` });
  await owner.post('/change-orders', loss.changeOrder({ status: 'approved' }));
  await owner.post('/commitments', loss.commitment({ amount: '61000.01' }));
  const long = await siteAt(owner, { pct: 70, spent: '61000.11', date: `${monthsAgo(59)}-02` });
  storeOutlooks(
    long,
    Array.from({ length: 59 }, (_, at) => 40 - at),
  );
  await owner.post('/expenses', long.expense());
  const oneMonth = await siteAt(owner, { pct: 20, spent: '19000.01' });
  const vast = await siteAt(owner, { pct: 33, spent: largest, contractValue: largest, budget: largest });

  const page = await product.open(owner, { path: 'projects' });
  for (const [{ project }, monthCount] of [
    [loss, 1],
    [long, 60],
    [oneMonth, 1],
    [vast, 1],
  ]) {
    const { outlook, contractValue, budget, expenses } = await owner.get(`/projects/${project.id}/overview`);
    const { outlookMonths } = await owner.get(`/dashboard?projectId=${project.id}`);
    await page.goto(`${product.url}/app/projects/${project.id}/overview`);
    async function reads(name, key, words) {
      const slider = page.getByRole('slider', { name });
      await slider.press(key);
      await eventually(async () => expect(await slider.getAttribute('aria-valuetext')).toContain(words));
    }

    const levels = `Budget ${euros(budget)}, Contract value ${euros(contractValue)}`;
    const range = `Final cost, low ${euros(outlook.low)}, Final cost, high ${euros(outlook.high)}`;
    await reads(
      'Production and cost',
      'End',
      `Expenses ${euros(outlook.projectedCost)}, ${levels}, ${range}`,
    );
    await reads('Production and cost', 'ArrowLeft', `Expenses ${euros(expenses)}, ${levels}`);

    expect(outlookMonths).toHaveLength(monthCount);
    for (const [key, { marginPct, profit }] of [
      ['Home', outlookMonths[0]],
      ['End', outlook],
    ]) {
      const margin = formatPercent(marginPct, { locale: 'en-US' });
      await reads('Likely margin by month', key, `Margin ${margin}, Final profit ${euros(profit)}`);
    }

    const bars = await labelsOf(page.getByTestId('bridge').getByRole('img'));
    const { tenderedProfit, steps } = outlook.bridge;
    const amounts = [
      euros(tenderedProfit),
      ...steps.map(({ amount }) => euros(amount, true)),
      euros(outlook.profit),
    ];
    expect(bars.map((label) => label.split(': ')[1].split(', ')[0])).toEqual(amounts);
    expect(bars.at(-2)).toContain(`which makes ${euros(outlook.profit)}`);
    if (project === loss.project) await see(panel(page, 'Spending by stage'), '+ €61,000.01 committed');
  }
});
