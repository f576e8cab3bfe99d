/** The totals worked out afresh from the records, to check the running ones against. */
import { sql } from 'kysely';

import {
  budgetLevel,
  COMMITMENT,
  compareProgress,
  EXPENSE,
  INVOICE,
  invoiceSign,
  openAmountOf,
  OPENING_BILL,
  productionValue,
  progressOn,
  settlementOf,
  signedAmount,
  sumOf,
} from '#rules';

import { groupedBy, rowsIn } from '../database/queries.js';
import { inSnapshot } from '../database/transactions.js';
import { isInBooks, liveCompanies } from './leftovers.js';
import { Tally, withTotals } from './totals.js';

const ofCompany = (db, table, companyId) =>
  db.selectFrom(table).where('companyId', '=', companyId).where(isInBooks(table));

async function stagesWithEntries(db, companyId) {
  const stages = await withTotals(db, 'stages').where('companyId', '=', companyId).execute();
  const entries = db
    .selectFrom('progress')
    .select(['stageId', 'date', 'createdAt', 'id', 'newPct', 'isOpening']);
  const stageIds = stages.map((stage) => stage.id);
  const entriesOf = groupedBy(await rowsIn(entries, 'stageId', stageIds), 'stageId');
  return stages.map((stage) => ({ ...stage, entries: entriesOf(stage.id).sort(compareProgress) }));
}

function commitmentsWithBills(db, companyId) {
  const bills = sql`select coalesce(sum(case when "isRefund" = 1 then -amount else amount end), 0)
    from costs where "commitmentId" = commitments.id`;
  return ofCompany(db, 'commitments', companyId)
    .select(['projectId', 'stageId', 'date', 'amount', 'status', sql`(${bills})`.as('billed')])
    .execute();
}

async function addInvoices(tally, db, companyId) {
  const [invoices, lines, payments] = await Promise.all(
    ['invoices', 'invoiceLines', 'payments'].map((table) =>
      ofCompany(db, table, companyId).selectAll().execute(),
    ),
  );
  const issued = invoices.filter(({ status }) => status !== 'draft');
  const [linesOf, paymentsOf] = [lines, payments].map((rows) => groupedBy(rows, 'invoiceId'));
  const creditsOf = groupedBy(issued, 'creditsInvoiceId');
  for (const invoice of issued) {
    const paid = sumOf(paymentsOf(invoice.id), signedAmount);
    const credited = sumOf(creditsOf(invoice.id), ({ due }) => due);
    tally.add(
      invoice,
      INVOICE.share({ ...invoice, ...settlementOf({ ...invoice, paid, refunded: 0, credited }) }),
    );
    for (const { stageId, amount } of linesOf(invoice.id))
      tally.add({ ...invoice, stageId }, { billed: invoiceSign(invoice) * amount });
  }
}

/** A day's production is the stage's worth at its end, at that day's contract value, less the day before's. */
function addProduction(tally, { id: stageId, projectId, contractValue, entries }, approvals) {
  const pctAtEndOf = new Map(entries.map(({ date, newPct }) => [date, newPct]));
  const days = new Set([...pctAtEndOf.keys(), ...approvals.map((order) => order.approvedOn)]);
  const opening = entries.find(({ isOpening }) => isOpening);
  let [worth, progressPct] = [0, 0];
  for (const date of [...days].sort()) {
    const approvedLater = sumOf(approvals, (order) => (order.approvedOn > date ? order.price : 0));
    // An opening figure comes after its day's approvals and before its reports.
    if (opening?.date === date) {
      const worthAt = (pct) =>
        productionValue({ contractValue: contractValue - approvedLater, progressPct: pct });
      const production = worthAt(opening.newPct) - worthAt(progressPct);
      tally.add({ projectId, stageId, date, isOpening: true }, { production });
      worth += production;
    }
    progressPct = pctAtEndOf.get(date) ?? progressPct;
    const production = productionValue({ contractValue: contractValue - approvedLater, progressPct }) - worth;
    tally.add({ projectId, stageId, date }, { production });
    worth += production;
  }
}

/** A `Tally` of one company's records. It reads nothing that a write derives, and `save` seeds empty totals. */
export async function recomputeTotals(db, companyId) {
  const tally = new Tally(companyId);
  const place = ['projectId', 'stageId', 'date'];

  const costs = ofCompany(db, 'costs', companyId)
    .where('expenseId', 'is', null)
    .select([
      ...place,
      'isOpening',
      'kind',
      'category',
      sql`sum(case when "isRefund" = 1 then -amount else amount end)`.as('counted'),
    ])
    .groupBy([...place, 'isOpening', 'kind', 'category']);
  for (const group of await costs.execute()) tally.add(group, EXPENSE.share(group));

  const unpriced = ofCompany(db, 'costs', companyId).where('isUnpriced', '=', 1);
  for (const line of await unpriced.select([...place, 'hoursTenThousandths']).execute())
    tally.add(line, { unpricedHours: line.hoursTenThousandths });

  const bills = ofCompany(db, 'costs', companyId)
    .where('dueDate', 'is not', null)
    .where('paidOn', 'is', null);
  for (const bill of await bills.select([...place, 'amount', 'isRefund']).execute())
    tally.add(bill, { payable: signedAmount(bill) });

  await addInvoices(tally, db, companyId);

  for (const bill of await ofCompany(db, 'openingBills', companyId).selectAll().execute())
    tally.add(bill, OPENING_BILL.share(bill));

  for (const commitment of await commitmentsWithBills(db, companyId))
    tally.add(commitment, COMMITMENT.share({ ...commitment, open: openAmountOf(commitment) }));

  const approved = ofCompany(db, 'changeOrders', companyId).selectAll().where('status', '=', 'approved');
  const approvalsOf = groupedBy(await approved.execute(), 'stageId');
  for (const stage of await stagesWithEntries(db, companyId))
    addProduction(tally, stage, approvalsOf(stage.id));
  return tally;
}

async function companyDrift(db, companyId) {
  const stages = await stagesWithEntries(db, companyId);
  const projects = await withTotals(db, 'projects').where('companyId', '=', companyId).execute();
  const difference = await recomputeTotals(db, companyId);
  const scopeIds = [companyId, ...[...projects, ...stages].map((scope) => scope.id)];
  for (const row of await rowsIn(db.selectFrom('totals').selectAll(), 'scopeId', scopeIds)) {
    difference.addToRow(row, row, -1);
  }
  return [
    ...difference.rows,
    ...stages.filter((stage) => stage.progressPct !== progressOn(stage.entries)),
    ...[...projects, ...stages].filter((scope) => scope.alertLevel !== budgetLevel(scope)),
  ];
}

/** Every total, progress figure and alert that differs from what the records give. Empty when all is well. */
export function findDrift(db) {
  return inSnapshot(db, async (snapshot) => {
    const drift = [];
    for (const { id } of await liveCompanies(snapshot).select('id').execute()) {
      drift.push(await companyDrift(snapshot, id));
    }
    return drift.flat();
  });
}
