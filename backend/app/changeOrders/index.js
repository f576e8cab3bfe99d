/** Change orders. An approved one is part of its stage's and its project's contract value and budget. */
import {
  CHANGE_ORDER,
  CHANGE_STATUSES,
  changeOrderChangesSchema,
  changeOrderSchema,
  fieldRules,
  pageShape,
} from '#rules';

import { projectListQuery } from '../http/paging.js';
import { listChangeOrders, readChangeOrder } from './reads.js';
import { createChangeOrder, deleteChangeOrder, editChangeOrder } from './writes.js';

export const changeOrderRoutes = [
  {
    route: 'POST /change-orders',
    summary: 'Record a change order; with no `stageId` it is extra work, and gets a stage of its own',
    permission: 'editProjects',
    body: changeOrderSchema,
    answer: CHANGE_ORDER,
    write: createChangeOrder,
  },
  {
    route: 'GET /change-orders',
    summary: 'List change orders, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ stageId: fieldRules.id(), status: fieldRules.choice(CHANGE_STATUSES) }),
    answer: pageShape(CHANGE_ORDER),
    read: listChangeOrders,
  },
  {
    route: 'GET /change-orders/:id',
    summary: 'Read a change order',
    permission: 'seeMoney',
    answer: CHANGE_ORDER,
    read: (call) => readChangeOrder(call, call.params.id),
  },
  {
    route: 'PATCH /change-orders/:id',
    summary: 'Edit a change order, approve it, reject it or take its approval back',
    permission: 'editProjects',
    body: changeOrderChangesSchema,
    answer: CHANGE_ORDER,
    write: editChangeOrder,
  },
  {
    route: 'DELETE /change-orders/:id',
    summary: 'Delete a change order, undoing its approval; its own stage goes too if nothing is on it',
    permission: 'editProjects',
    write: deleteChangeOrder,
  },
];
