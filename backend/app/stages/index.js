/** A project's stages. */
import {
  pageShape,
  STAGE,
  STAGE_MONTH,
  stageChangesSchema,
  stageFinalizeSchema,
  stageReopenSchema,
  stageSchema,
} from '#rules';

import { projectListQuery } from '../http/paging.js';
import { finalizeStage, reopenStage } from './finalizing.js';
import { listStageMonths, listStages, readStage } from './reads.js';
import { changeStage, createStage, deleteStage } from './writes.js';

export const stageRoutes = [
  {
    route: 'POST /stages',
    summary: 'Create a stage, last unless an order is given',
    permission: 'editProjects',
    body: stageSchema,
    answer: STAGE,
    write: createStage,
  },
  {
    route: 'GET /stages',
    summary: 'List stages in their order; a field worker gets progress only',
    permission: 'readProjects',
    query: projectListQuery(),
    answer: pageShape(STAGE),
    read: listStages,
  },
  {
    route: 'GET /stages/:id',
    summary: 'Read a stage',
    permission: 'readProjects',
    answer: STAGE,
    read: (call) => readStage(call, call.params.id),
  },
  {
    route: 'GET /stages/:id/months',
    summary: 'List a stage’s progress at the end of each month in which it moved',
    permission: 'seeMoney',
    answer: pageShape(STAGE_MONTH),
    read: listStageMonths,
  },
  {
    route: 'PATCH /stages/:id',
    summary: 'Edit a stage, or move it to another place in the order; a finalized one keeps its figures',
    permission: 'editProjects',
    body: stageChangesSchema,
    answer: STAGE,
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
    answer: STAGE,
    write: finalizeStage,
  },
  {
    route: 'POST /stages/:id/reopen',
    summary: 'Unlock a finalized stage, which is logged; as a `mistake`, it is back at its reported progress',
    permission: 'reopenStages',
    body: stageReopenSchema,
    answer: STAGE,
    write: reopenStage,
  },
];
