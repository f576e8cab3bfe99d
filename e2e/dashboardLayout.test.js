/** Nothing on the dashboard or the Overview overlaps or is cut off, whatever the width, text size and figures. */
import { expect, test } from '@jest/globals';
import { AWKWARD_FIRMS } from './support/awkwardFirms.js';
import { eventually, setUpProduct } from './support/index.js';
import { layoutFaults } from './support/layoutFaults.js';

const product = setUpProduct();

const WIDTHS = [320, 390, 820, 1280];
const EXTREMES = [320, 1280];
const TEXT_SIZES = ['100%', '200%'];

/** Looks for faults in `scope` at each of the widths, in each text size. */
async function sweep(page, name, scope, widths) {
  const faults = [];
  for (const size of TEXT_SIZES) {
    await page.evaluate((fontSize) => Object.assign(document.documentElement.style, { fontSize }), size);
    for (const width of widths) {
      await page.setViewportSize({ width, height: 568 });
      await scope.waitFor();
      faults.push(...(await layoutFaults(scope)).map((fault) => `${name}, ${width} at ${size}: ${fault}`));
    }
  }
  return faults;
}

test.each([
  ['RON 999,999,999.99', 'de-DE', WIDTHS],
  ['RON 999,999,999.99', 'fr-FR', [320, 820]],
  ['only losses', 'fr-FR', [320, 390]],
  ['one data point', 'de-DE', EXTREMES],
  ['all zeros', 'fr-FR', EXTREMES],
])('with %s, in %s', async (firm, locale, widths) => {
  const { owner, project } = await AWKWARD_FIRMS[firm](product.url);
  await owner.patch('/me', { language: locale.slice(0, 2) });
  const page = await product.open(owner, { path: 'dashboard', locale });
  const dashboard = page.getByTestId('dashboard');
  const views = dashboard.getByRole('radio');

  await dashboard.getByTestId('period').click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  const faults = await sweep(page, 'this month', dashboard, widths);

  await dashboard.getByTestId('period').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await views.nth(2).click();
  faults.push(
    ...(await sweep(
      page,
      'table',
      dashboard,
      widths.filter((width) => EXTREMES.includes(width)),
    )),
  );

  await views.nth(1).click();
  faults.push(...(await sweep(page, 'cumulative', dashboard, [320])));
  await dashboard.getByRole('slider').press('Enter');
  await page.getByTestId('month-figures').waitFor();
  faults.push(...(await sweep(page, 'drill-down', page.getByRole('dialog'), [320])));

  await page.goto(`${product.url}/app/projects/${project.id}/overview`);
  await page.getByTestId('standing').waitFor();
  await eventually(async () => expect(await page.getByRole('progressbar').count()).toBe(0));
  faults.push(...(await sweep(page, 'overview', page.getByTestId('overview'), widths)));
  expect(faults).toEqual([]);
});

test('the check itself sees each kind of fault', async () => {
  const page = await product.open();
  await page.goto('about:blank');
  await page.setContent(`<main>
    <p style="width: 30px; overflow: hidden; white-space: nowrap">1,234,567.89</p>
    <p style="width: 40px; overflow-wrap: anywhere">Nettogewinn</p>
    <p style="font-size: 6px">Small</p>
    <p style="height: 0; margin: 0">Jan</p><p style="margin: 0">Feb</p>
  </main>`);
  expect(await layoutFaults(page.getByRole('main'))).toEqual([
    'cut off: 1,234,567.89',
    'broken: Nettogewinn',
    'tiny: Small',
    'overlap: Jan | Feb',
  ]);
});
