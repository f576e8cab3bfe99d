/** The two kinds of transaction. Inside one, use only the handle that it gives: on SQLite the outer one hangs. */
import { prepared } from './queries.js';

const lockCompany = prepared((db, $) =>
  db
    .updateTable('companies')
    .set((row) => ({ currencyLocked: row.ref('currencyLocked') }))
    .where('id', '=', $.companyId)
    .returningAll(),
);

/** Runs `read(db)` on one unchanging view of the records, so that its figures add up. */
export function inSnapshot(db, read) {
  return db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);
}

/**
 * Runs `write(db, company)` holding the company's row, so one company's writes take turns across all processes
 * and each sees what the last one left. `company` is undefined if it has been deleted.
 */
export function inCompanyTurn(db, companyId, write) {
  return db.transaction().execute(async (transaction) => {
    const [company] = await lockCompany(transaction, { companyId });
    return write(transaction, company);
  });
}
