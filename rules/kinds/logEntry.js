/** An entry in the log of changes. */
import { CURRENCIES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import { AMOUNT, choice, DAY, ID, INSTANT, listOf, optional, TEXT } from '../records/types.js';

/** How far a change moved each total. A contract value or a budget is the record's own, or for a change order its project's. */
export const EFFECTS = shape({
  productionValue: { ...AMOUNT, column: 'production' },
  expenses: AMOUNT,
  committed: AMOUNT,
  billed: AMOUNT,
  unpaid: AMOUNT,
  retentionHeld: { ...AMOUNT, column: 'retention' },
  depositHeld: { ...AMOUNT, column: 'deposit' },
  billsDue: { ...AMOUNT, column: 'payable' },
  contractValue: AMOUNT,
  budget: AMOUNT,
});

const AS_LOGGED = { type: 'any' };

/** `amount` and `changes` are kept as they are answered, so that an old entry never depends on today's declarations. */
export const LOG_ENTRY = shape({
  id: ID,
  createdAt: INSTANT,
  actorId: optional(ID),
  actorName: optional(TEXT),
  action: TEXT,
  recordType: TEXT,
  recordId: ID,
  projectId: optional(ID),
  projectName: optional(TEXT),
  authorName: TEXT,
  label: optional(TEXT),
  date: optional(DAY),
  amount: optional(TEXT),
  currency: choice(CURRENCIES),
  changes: listOf(shape({ field: TEXT, type: TEXT, line: TEXT, before: AS_LOGGED, after: AS_LOGGED })),
  effects: EFFECTS,
});
