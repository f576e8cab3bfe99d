/** Firms whose figures strain a layout. Each gives `{ owner, project }`. */
import { addDays } from '#rules';
import { addSite, foundCompany, today } from '../../backend/test/support/firm.js';

const LARGEST = '999999999.99';
const LONG_NAME = 'Sanierung der alten Schule am Marktplatz, zweiter Bauabschnitt mit Anbau';

const daysAgo = (count) => addDays(today(), -count);

function firmWith(company, siteFields, enter) {
  return async (url) => {
    const owner = await foundCompany(url, company);
    const site = await addSite(owner, siteFields);
    const spend = (days, amount, fields) =>
      owner.post('/expenses', site.expense({ date: daysAgo(days), amount, ...fields }));
    const advance = (days, newPct) =>
      owner.post(
        '/reports',
        site.report({ date: daysAgo(days), progress: [{ stageId: site.stages[0].id, newPct }] }),
      );
    await enter({ owner, site, spend, advance });
    return { owner, project: site.project };
  };
}

const largest = { contractValue: LARGEST, budget: LARGEST };

export const AWKWARD_FIRMS = {
  'all zeros': firmWith({}, { contractValue: 0, budget: 0, stages: [{ name: 'Walls' }] }, () => {}),
  'one data point': firmWith({}, {}, ({ spend }) => spend(0, '0.01')),
  'only losses': firmWith({}, { contractValue: '120000.00' }, async ({ spend, advance }) => {
    for (let month = 0; month < 30; month += 2) await spend(month * 30, 5000 + month * 311);
    await advance(900, 90);
    await advance(0, 70);
  }),
  'RON 999,999,999.99': firmWith(
    { currency: 'RON' },
    { name: LONG_NAME, ...largest, stages: [{ name: LONG_NAME, ...largest }] },
    async ({ owner, site, spend, advance }) => {
      await advance(31, 100);
      await spend(0, LARGEST, { category: 'supplier_invoice' });
      await spend(0, LARGEST);
      await spend(95, LARGEST, { category: 'other', isRefund: true });
      await spend(370, LARGEST, { category: 'labour' });
      await owner.post('/invoices', site.invoice({ amount: LARGEST }));
    },
  ),
};
