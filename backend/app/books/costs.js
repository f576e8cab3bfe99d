/** The one way to write an expense, a timesheet or a cost line, keeping totals, alerts and the currency lock. */
import { invoiceKey, searchKey, signedAmount } from '#rules';

import { keepDeleted } from '../access/records.js';
import { prepared, updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';
import { settleAlerts } from './alerts.js';
import { lockCurrency } from './currency.js';
import { costShare, Tally } from './totals.js';

const COLUMNS = [
  ...['id', 'companyId', 'projectId', 'stageId', 'kind', 'category', 'date', 'createdBy', 'createdAt'],
  ...['amount', 'isRefund', 'description', 'supplier', 'invoiceNo'],
  ...['workerName', 'hoursTenThousandths', 'hourlyRate', 'taxHundredths'],
  ...['reportId', 'position', 'expenseId'],
  ...['counted', 'nameKey', 'invoiceKey', 'searchText'],
];

const insertCost = prepared((db, $) =>
  db.insertInto('costs').values(Object.fromEntries(COLUMNS.map((column) => [column, $[column]]))),
);

/** A whole row of the costs table, with the columns that follow from the others worked out. */
export function costRow(cost) {
  const row = {};
  for (const column of COLUMNS) row[column] = cost[column] ?? null;
  const name = row.supplier ?? row.workerName;
  row.isRefund = row.isRefund ? 1 : 0;
  // A cost line that has become an expense counts through that expense.
  row.counted = row.expenseId ? 0 : signedAmount(row);
  row.nameKey = name && searchKey(name);
  row.invoiceKey = row.invoiceNo && invoiceKey(row.invoiceNo);
  row.searchText = searchKey([name, row.invoiceNo, row.description].filter(Boolean).join(' '));
  return row;
}

async function store(db, before, after) {
  if (!before) return insertCost(db, after);
  if (after) return updateRow(db, 'costs', before.id, after);
  await db.deleteFrom('costs').where('id', '=', before.id).execute();
  // A cost line is created with its report, which has a deletion of its own.
  return before.kind === 'cost_line' ? undefined : keepDeleted(db, before);
}

/**
 * Applies changes to one project's costs: `{ after }` adds a row, `{ before }` deletes one, and both edit it.
 * Alerts are judged once, on the outcome. Gives the rows as they now stand. Callers check the stages' locks.
 */
export async function changeCosts(call, changes) {
  if (changes.length === 0) return [];
  const tally = new Tally();
  const touched = [];
  const saved = [];
  for (const { before, after: wanted } of changes) {
    const after = wanted && costRow(wanted);
    await store(call.db, before, after);
    if (before) tally.add(before, costShare(before), -1);
    if (after) tally.add(after, costShare(after));
    if (after) saved.push(after);
    touched.push(...[before, after].filter(Boolean));
  }
  await tally.save(call.db);
  await lockCurrency(call);

  const { projectId } = touched[0];
  await settleAlerts(call, projectId, new Set(touched.map((row) => row.stageId).filter(Boolean)));
  hintManagers(call, projectId);
  return saved;
}
