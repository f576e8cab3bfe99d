/** One declaration for each kind of record. `records/declare.js` says how to read one. */
import { CHANGE_ORDER } from './changeOrder.js';
import { COMMITMENT } from './commitment.js';
import { CREW_MEMBER } from './crewMember.js';
import { EXPENSE } from './expense.js';
import { IMPORT, OPENING_BILL } from './import.js';
import { INVOICE, INVOICE_LINE } from './invoice.js';
import { PAYMENT } from './payment.js';
import { PROJECT } from './project.js';
import { REPORT } from './report.js';
import { COST_LINE, PROGRESS } from './reportLines.js';
import { STAGE } from './stage.js';
import { TIMESHEET } from './timesheet.js';

export { FILE, pageShape } from './common.js';
export * from './cash.js';
export * from './changeOrder.js';
export * from './commitment.js';
export * from './company.js';
export * from './costList.js';
export * from './crewMember.js';
export * from './expense.js';
export * from './import.js';
export * from './invoice.js';
export * from './logEntry.js';
export * from './monthEnd.js';
export * from './notification.js';
export * from './payment.js';
export * from './project.js';
export * from './report.js';
export * from './reportLines.js';
export * from './stage.js';
export * from './summaries.js';
export * from './terms.js';
export * from './timesheet.js';

/** The kinds that the books hold. */
export const KINDS = [
  PROJECT,
  STAGE,
  REPORT,
  PROGRESS,
  COST_LINE,
  EXPENSE,
  TIMESHEET,
  CREW_MEMBER,
  COMMITMENT,
  CHANGE_ORDER,
  INVOICE,
  INVOICE_LINE,
  PAYMENT,
  IMPORT,
  OPENING_BILL,
];
