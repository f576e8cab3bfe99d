/** Two companies for the route walk. The first has marker amounts and names in every kind of record. */
import { randomUUID } from 'node:crypto';

import { addSite, clientFor, foundCompany, hire, pdf, picture } from '../support/index.js';

/** The one amount that the assigned worker may see: their own cost line. */
export const OWN_AMOUNT = '12.34';
/** In every amount of the first company, and its tax rate, so that they are found in any format. */
export const MARKER_AMOUNTS = /7[., ]?3[., ]?1[., ]?9[., ]?7[., ]?3|37[.,]19/;
/** In every name and note of the first company. */
export const MARKER_NAME = 'Zebrawood';

/** How the id of every receipt of the first company's managers begins, since a worker may not even know of one. */
export const MARKER_RECEIPT = 'feedface-cafe';
const markerReceiptId = () => MARKER_RECEIPT + randomUUID().slice(MARKER_RECEIPT.length);

export async function gatherPeople(url) {
  const owner = await foundCompany(url, { name: MARKER_NAME, employerTaxPct: 37.19, bankDetails: '7319.73' });
  const [manager, worker, unassigned, removed, spare] = await Promise.all(
    ['manager', 'field', 'field', 'manager', 'field'].map((role) =>
      hire(owner, role, { displayName: MARKER_NAME }),
    ),
  );
  await removed.patch('/me', { displayName: 'Former Manager' });
  await owner.delete(`/members/${removed.memberId}`);
  const stranger = await foundCompany(url);
  const strangersWorker = await hire(stranger, 'field');
  return {
    owner,
    manager,
    worker,
    unassigned,
    removed,
    stranger,
    nobody: clientFor(url),
    spare,
    strangersWorker,
  };
}

/** A site with one of every record, as `{ ids, name, ...makers of bodies }`. `author` writes `ids.report`. */
export async function plantSite({ owner, manager, worker, spare, author = worker }, { marked = true } = {}) {
  const [name, amount] = marked ? [MARKER_NAME, '7319.73'] : ['Plain', '50.00'];
  const priced = { name, contractValue: marked ? '73197.30' : '500.00', budget: amount };
  const site = await addSite(owner, {
    ...priced,
    assignedUserIds: [worker.user.id],
    stages: [priced, priced],
  });
  const stageId = site.stages[0].id;
  const hand = await manager.post('/crew', { name: `${name} ${randomUUID()}`, hourlyRate: amount });
  const dayHand = await manager.post('/crew', { name: `${name} ${randomUUID()}`, dayRate: amount });
  const crew = [
    { workerName: hand.name, stageId, hours: 1 },
    { workerName: dayHand.name, hours: 8 },
  ];
  const reportBy = async (person, cost, photos, receiptId) => {
    const costs = [{ stageId, description: name, amount: cost, receiptId }];
    return person.post(
      '/reports',
      site.report({ notes: name, progress: [{ stageId, newPct: 100 }], crew, costs, photos, problem: true }),
    );
  };

  await manager.patch(`/stages/${stageId}`, { expectedCost: amount });
  const bill = await manager.upload(pdf(`${name} ${amount}`));
  const photo = await manager.upload(await picture({ width: 8, height: 8 }));
  const receipt = await manager.upload(pdf(`${name} ${amount}`), {
    id: marked ? markerReceiptId() : randomUUID(),
  });
  const managersReport = await reportBy(manager, amount, [{ id: photo.mediaId }], receipt.mediaId);
  const deposit = await manager.post('/invoices', site.invoice({ kind: 'deposit', amount }));
  const imported = await manager.post('/imports', {
    projectId: site.project.id,
    kind: 'stages',
    fileName: name,
    rows: [{ ...priced, progressPct: 10, spent: amount, billed: amount }],
  });
  const ids = {
    import: imported.id,
    'opening-bill': (await manager.get(`/opening-bills?projectId=${site.project.id}`)).items[0].id,
    creditsInvoice: deposit.id,
    payment: (await manager.post('/payments', { invoiceId: deposit.id, date: deposit.date, amount })).id,
    project: site.project.id,
    stage: stageId,
    emptyStage: site.stages[1].id,
    managersReport: managersReport.id,
    costLine: managersReport.costs[0].id,
    report: (await reportBy(author, OWN_AMOUNT)).id,
    bill: bill.mediaId,
    photo: photo.mediaId,
    receipt: receipt.mediaId,
    crew: hand.id,
    expense: (
      await manager.post(
        '/expenses',
        site.expense({ amount, supplier: name, invoiceNo: 'A1', attachmentIds: [bill.mediaId] }),
      )
    ).id,
    timesheet: (await manager.post('/timesheets', site.timesheet({ workerName: name, hourlyRate: amount })))
      .id,
    invoice: (await manager.post('/invoices', site.invoice({ amount, number: `${name} ${randomUUID()}` })))
      .id,
    commitment: (await manager.post('/commitments', site.commitment({ supplier: name, amount }))).id,
    'change-order': (
      await manager.post('/change-orders', site.changeOrder({ title: name, price: amount, cost: amount }))
    ).id,
    invite: (await owner.post('/invites', { email: `${name}@example.test`, role: 'field' })).id,
    notification: (await owner.get('/notifications?limit=1')).items[0].id,
    member: spare.memberId,
    user: worker.user.id,
  };
  return { ...site, ids: { ...ids, record: ids.timesheet }, name };
}

export const plantStrangersSite = ({ stranger, strangersWorker: worker }) =>
  plantSite({ owner: stranger, manager: stranger, worker, spare: worker }, { marked: false });
