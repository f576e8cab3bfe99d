/** A firm with enough on its books to fill a desk's tables. */
import { addDays } from '#rules';
import { addSite, buildFirm, today } from '../../backend/test/support/firm.js';

const TRADES = [
  'Groundworks',
  'Drainage',
  'Masonry',
  'Carpentry',
  'Roofing',
  'Windows',
  'Plumbing',
  'Wiring',
];
const HOUSES = ['A', 'B', 'C', 'D', 'E'];

/**
 * Mill Lane has 40 stages of 10,000 with budgets of 8,000: the first three finalized, the fourth over its budget.
 * Quay Street is heading for a loss, and the stages of The Barn come to 150% of its contract.
 */
export async function busyFirm(url) {
  const firm = await buildFirm(url, {
    client: 'Harbour Homes',
    contractValue: '400000.00',
    budget: '320000.00',
    stages: HOUSES.flatMap((house) =>
      TRADES.map((trade) => ({ name: `${trade} ${house}`, contractValue: '10000.00', budget: '8000.00' })),
    ),
  });
  const { owner, worker, stages } = firm;
  const advance = (site, ...percents) =>
    owner.post(
      '/reports',
      site.report({
        progress: percents.map((newPct, index) => ({ stageId: site.stages[index].id, newPct })),
      }),
    );

  await advance(firm, 100, 100, 100, 90, 50, 25);
  for (const [index, amount] of [
    '7500.00',
    '7810.40',
    '6990.00',
    '9200.55',
    '7000.00',
    '1850.00',
  ].entries()) {
    const bill = { supplier: `${TRADES[index]} Supplies`, invoiceNo: `S-${index + 1}`, amount };
    await owner.post(
      '/expenses',
      firm.expense({ ...bill, stageId: stages[index].id, date: addDays(today(), -index) }),
    );
  }
  for (const { id } of stages.slice(0, 3)) await owner.post(`/stages/${id}/finalize`, {});

  const quay = await addSite(owner, { name: 'Quay Street', assignedUserIds: [worker.user.id] });
  await advance(quay, 100, 60);
  await owner.post('/expenses', quay.expense({ stageId: quay.stages[1].id, amount: '95000.00' }));
  const barn = await addSite(owner, {
    name: 'The Barn',
    contractValue: '20000.00',
    budget: '16000.00',
    stages: [{ contractValue: '30000.00', budget: '16000.00' }],
  });
  await advance(barn, 100);
  await owner.post('/expenses', barn.expense({ amount: '14000.00' }));
  return firm;
}
