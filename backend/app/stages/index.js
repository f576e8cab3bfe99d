/** A project's stages. */
import { stageChangesSchema, stageFinalizeSchema, stageSchema } from '#rules';

import { projectListQuery } from '../http/paging.js';
import { finalizeStage, reopenStage } from './finalizing.js';
import { listStages, readStage } from './reads.js';
import { changeStage, createStage, deleteStage } from './writes.js';

export const stageRoutes = [
  {
    route: 'POST /stages',
    summary: 'Create a stage, last unless an order is given',
    permission: 'editProjects',
    body: stageSchema,
    write: createStage,
  },
  {
    route: 'GET /stages',
    summary: 'List stages in their order; a field worker gets progress only',
    permission: 'readProjects',
    query: projectListQuery(),
    read: listStages,
  },
  {
    route: 'GET /stages/:id',
    summary: 'Read a stage',
    permission: 'readProjects',
    read: (call) => readStage(call, call.params.id),
  },
  {
    route: 'PATCH /stages/:id',
    summary: 'Edit a stage, or move it to another place in the order; a finalized one keeps its figures',
    permission: 'editProjects',
    body: stageChangesSchema,
    write: changeStage,
  },
  {
    route: 'DELETE /stages/:id',
    summary: 'Delete a stage that has no records',
    permission: 'editProjects',
    write: deleteStage,
  },
  {
    route: 'POST /stages/:id/finalize',
    summary: 'Set a stage to 100% and lock it',
    permission: 'finalizeStages',
    body: stageFinalizeSchema,
    write: finalizeStage,
  },
  {
    route: 'POST /stages/:id/reopen',
    summary: 'Unlock a finalized stage, which is logged',
    permission: 'reopenStages',
    write: reopenStage,
  },
];
