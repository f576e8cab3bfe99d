/** Money in and out: what is to bill, owed and held, and what is to pay and on order. */
import { shape } from '../records/declare.js';
import { AMOUNT, ID, TEXT } from '../records/types.js';

export const CASH = shape({
  unbilled: AMOUNT,
  overbilled: AMOUNT,
  outstanding: AMOUNT,
  overdue: AMOUNT,
  retentionHeld: AMOUNT,
  billsDue: AMOUNT,
  billsOverdue: AMOUNT,
  committed: AMOUNT,
});

/** A project's part of the work to bill, or of the retention held. */
export const CASH_SHARE = shape({ id: ID, name: TEXT, client: TEXT, amount: AMOUNT });
