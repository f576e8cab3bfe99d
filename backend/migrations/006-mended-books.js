/** Mends what format 1 could hold: cost lines that counted nowhere, keys that missed a name, a lock with no amount. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { budgetLevel, fromCents, invoiceKey, searchKey } from '#rules';

import { updateRow } from '../app/database/queries.js';

const BATCH_ROWS = 5000;

/** Visits a table's rows by id, so that memory does not grow with the firm. */
async function* rowsOf(db, table, columns, report) {
  const { count } = await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirst();
  const batch = db
    .selectFrom(table)
    .select(['id', ...columns])
    .orderBy('id')
    .limit(BATCH_ROWS);
  for (let done = 0, last = ''; done < count; done += BATCH_ROWS) {
    const rows = await batch.where('id', '>', last).execute();
    yield rows;
    last = rows.at(-1).id;
    report(`${done + rows.length} of ${count} ${table}`);
  }
}

async function renewCostKeys(db, report) {
  for await (const costs of rowsOf(db, 'costs', ['searchText', 'nameKey', 'invoiceKey'], report)) {
    for (const cost of costs.filter(({ searchText }) => searchKey(searchText) !== searchText)) {
      await updateRow(db, 'costs', cost.id, {
        searchText: searchKey(cost.searchText),
        nameKey: cost.nameKey && searchKey(cost.nameKey),
        invoiceKey: cost.invoiceKey && invoiceKey(cost.invoiceKey),
      });
    }
  }
}

/** Of two numbers that now count as one, the second keeps its old key. */
async function renewInvoiceKeys(db, report) {
  for await (const invoices of rowsOf(db, 'invoices', ['companyId', 'numberKey'], report)) {
    for (const { id, companyId, numberKey } of invoices) {
      const key = searchKey(numberKey);
      if (key === numberKey) continue;
      const holder = db
        .selectFrom('invoices')
        .select('id')
        .where((where) => where.and({ companyId, numberKey: key }));
      if (!(await holder.executeTakeFirst())) await updateRow(db, 'invoices', id, { numberKey: key });
    }
  }
  await sql`
    insert into "issuedNumbers"
    select "companyId", "numberKey", number, date, "createdAt" from invoices where status != 'draft'`.execute(
    db,
  );
}

async function countAgain(db, { id, companyId, projectId, stageId, date, amount }, now) {
  await updateRow(db, 'costs', id, { expenseId: null, counted: amount });
  await sql`
    update totals set expenses = expenses + ${amount}, site = site + ${amount}
    where "scopeId" in (${companyId}, ${projectId}, ${stageId}) and span in ('all', 'month', 'day')
      and period in ('', ${date.slice(0, 7)}, ${date})`.execute(db);

  for (const [table, scopeId] of Object.entries({ projects: projectId, stages: stageId })) {
    const scope = await db
      .selectFrom(table)
      .innerJoin('totals', 'totals.scopeId', `${table}.id`)
      .select(['budget', 'alertLevel', 'expenses as spent'])
      .where((where) => where.and({ scopeId, span: 'all' }))
      .executeTakeFirst();
    if (scope && budgetLevel(scope) !== scope.alertLevel)
      await updateRow(db, table, scopeId, { alertLevel: budgetLevel(scope), alertAt: now });
  }
}

/** Lines whose expense was deleted. Nobody did this, so the log's entry has no actor. */
async function restoreLostLines(db) {
  const now = new Date().toISOString();
  const lost = await db
    .selectFrom('costs as line')
    .innerJoin('companies', 'companies.id', 'line.companyId')
    .innerJoin('users', 'users.id', 'line.createdBy')
    .leftJoin('costs as expense', 'expense.id', 'line.expenseId')
    .selectAll('line')
    .select(['currency', 'displayName as authorName'])
    .where('line.expenseId', 'is not', null)
    .where('expense.id', 'is', null)
    .execute();

  for (const line of lost) {
    await countAgain(db, line, now);
    const { companyId, projectId, authorName, description: label, date, amount, currency } = line;
    const facts = {
      authorName,
      label,
      date,
      amount: fromCents(amount),
      currency,
      effects: { expenses: amount },
    };
    const entry = {
      action: 'restored',
      recordType: 'report',
      recordId: line.reportId,
      facts: JSON.stringify(facts),
    };
    await db
      .insertInto('auditLog')
      .values({ ...entry, id: randomUUID(), companyId, projectId, createdBy: '', createdAt: now })
      .execute();
  }
}

function unlockEmptyBooks(db) {
  const none = (table, condition = sql`true`) =>
    sql`not exists (select 1 from ${sql.table(table)} where "companyId" = companies.id and (${condition}))`;
  const isPriced = sql`"contractValue" > 0 or budget > 0`;
  return sql`
    update companies set "currencyLocked" = 0
    where ${none('costs')} and ${none('invoices')} and ${none('projects', isPriced)} and ${none('stages', isPriced)}
  `.execute(db);
}

export async function up(db, { report }) {
  await renewCostKeys(db, report);
  await renewInvoiceKeys(db, report);
  await restoreLostLines(db);
  await unlockEmptyBooks(db);
}
