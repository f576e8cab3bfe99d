/** The log of changes, which managers can read. `books/log.js` writes it. */
import { fieldRules, LOG_ENTRY, pageShape } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listLog } from './reads.js';

export const logRoutes = [
  {
    route: 'GET /audit-log',
    summary: 'List the changes that moved a money figure, and the owner’s to others’ records, newest first',
    permission: 'readAuditLog',
    query: projectListQuery({ recordId: fieldRules.id() }),
    answer: pageShape(LOG_ENTRY),
    read: listLog,
  },
];
