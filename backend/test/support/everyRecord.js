/** A firm with a record of every kind, and all that its owner can read of it, to compare one server with another. */
import { createHash, randomUUID } from 'node:crypto';

import { pdf, picture } from './files.js';
import { addSite, buildFirm, today } from './firm.js';

const LISTS = `members projects stages reports expenses timesheets invoices notifications audit-log
  commitments change-orders crew payments imports opening-bills`.split(/\s+/);

/** On a site of its own, and made first, so that the other site's records head each list. */
async function addRunningJob({ owner, manager, worker }) {
  const { project, stages, report, expense, commitment, changeOrder, invoice } = await addSite(owner, {
    name: 'Quay',
    assignedUserIds: [worker.user.id],
  });
  const [projectId, stageId] = [project.id, stages[0].id];
  const opening = {
    name: 'Roof',
    contractValue: 5000,
    budget: 4000,
    progressPct: 50,
    spent: 1800,
    billed: 2000,
  };
  await manager.post('/imports', { projectId, kind: 'stages', asOf: today(), rows: [opening] });
  await manager.post('/crew', { name: 'Ștefan', dayRate: 175 });
  const crew = ['Ștefan', 'Not priced'].map((workerName) => ({ workerName, stageId, hours: 8 }));
  await worker.post('/reports', report({ notes: 'Crane late', problem: true, crew }));
  const order = await manager.post('/commitments', commitment());
  await manager.post('/expenses', expense({ commitmentId: order.id, dueDate: today() }));
  await manager.post('/change-orders', changeOrder({ status: 'approved' }));
  const billed = await manager.post('/invoices', invoice({ status: 'sent', vatPct: 19, retentionPct: 5 }));
  await manager.post('/payments', { invoiceId: billed.id, date: today(), amount: 10 });
}

export async function firmWithEveryRecord(url) {
  const firm = await buildFirm(url);
  const { owner, manager, worker, stages, report, expense, timesheet, invoice } = firm;

  await addRunningJob(firm);

  const photo = { id: randomUUID(), width: 640, height: 480 };
  await worker.post(
    '/reports',
    report({
      notes: 'Șanț săpat; "ploaie" după-amiază 🌧\nSecond line',
      weather: 'rain',
      lat: 46.770439,
      lng: -23.591423,
      gpsAccuracyM: 12.5,
      progress: [{ stageId: stages[1].id, newPct: 40 }],
      costs: [{ description: 'Cement', amount: '85.05' }],
      photos: [photo],
    }),
  );
  await worker.upload(await picture(), { id: photo.id });

  const { mediaId } = await manager.upload(pdf(), { name: 'bill.pdf' });
  await manager.post(
    '/expenses',
    expense({ amount: '999999999.99', supplier: 'Müller', attachmentIds: [mediaId] }),
  );
  await manager.post('/expenses', expense({ amount: '15.50', isRefund: true }));
  await manager.post('/timesheets', timesheet({ hours: 7.25, hourlyRate: '15.25' }));
  await manager.post('/invoices', invoice());
  const deleted = await manager.post('/expenses', expense());
  await owner.delete(`/expenses/${deleted.id}`);
  await manager.post(`/stages/${stages[0].id}/finalize`, {});
  return { ...firm, deleted };
}

/** Lists and overviews as they are answered, and a hash of each file that a record names. */
export async function readEveryRecord(owner) {
  const read = { company: await owner.get('/company'), overviews: [], files: {} };
  for (const list of LISTS) read[list] = await owner.all(`/${list}`);
  for (const { id } of read.projects) read.overviews.push(await owner.get(`/projects/${id}/overview`));

  const files = [
    ...read.reports.flatMap((report) => report.photos),
    ...read.expenses.flatMap((cost) => cost.attachments),
  ];
  for (const url of files.flatMap((file) => [file.fullUrl, file.thumbUrl]).filter(Boolean)) {
    read.files[url] = createHash('sha256')
      .update(await owner.get(url))
      .digest('hex');
  }
  return read;
}
