/** Orders and subcontracts: prices agreed with suppliers, which their bills draw down. */
import {
  COMMITMENT,
  COMMITMENT_STATUSES,
  commitmentChangesSchema,
  commitmentSchema,
  deletionSchema,
  fieldRules,
  pageShape,
} from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listCommitments, readCommitment } from './reads.js';
import { changeCommitment, createCommitment, deleteCommitment } from './writes.js';

export const commitmentRoutes = [
  {
    route: 'POST /commitments',
    summary: 'Record an order or a subcontract for a stage',
    permission: 'logCosts',
    body: commitmentSchema,
    answer: COMMITMENT,
    write: createCommitment,
  },
  {
    route: 'GET /commitments',
    summary: 'List orders and subcontracts, newest first, with what is `billed` and still `open` on each',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id(), status: fieldRules.choice(COMMITMENT_STATUSES) }),
    answer: pageShape(COMMITMENT),
    read: listCommitments,
  },
  {
    route: 'GET /commitments/:id',
    summary: 'Read an order or a subcontract',
    permission: 'seeMoney',
    answer: COMMITMENT,
    read: (call) => readCommitment(call, call.params.id),
  },
  {
    route: 'PATCH /commitments/:id',
    summary: 'Edit an order or a subcontract; any manager may close it or open it again',
    permission: 'logCosts',
    body: commitmentChangesSchema,
    answer: COMMITMENT,
    write: changeCommitment,
  },
  {
    route: 'DELETE /commitments/:id',
    summary: 'Delete an order or a subcontract; its bills stay',
    permission: 'logCosts',
    query: deletionSchema,
    write: deleteCommitment,
  },
];
