/** Projects, and the Overview of one. */
import {
  fieldRules,
  OVERVIEW,
  pageShape,
  PROJECT,
  PROJECT_STATUSES,
  projectChangesSchema,
  projectSchema,
} from '#rules';

import { listQuery } from '../http/paging.js';
import { readOverview } from './overview.js';
import { listProjects, readProjectToManage } from './reads.js';
import { changeProject, createProject, deleteProject } from './writes.js';

const { choice, optional, record, text } = fieldRules;

export const projectRoutes = [
  {
    route: 'POST /projects',
    summary: 'Create a project',
    permission: 'editProjects',
    body: projectSchema,
    answer: PROJECT,
    write: createProject,
  },
  {
    route: 'GET /projects',
    summary:
      'List projects, newest first, each with its outlook; a field worker gets the assigned ones, without amounts',
    permission: 'readProjects',
    query: listQuery({ status: choice(PROJECT_STATUSES) }),
    answer: pageShape(PROJECT),
    read: listProjects,
  },
  {
    route: 'GET /projects/:id',
    summary: 'Read a project',
    permission: 'readProjects',
    answer: PROJECT,
    read: readProjectToManage,
  },
  {
    route: 'PATCH /projects/:id',
    summary: 'Edit a project, set its status or assign its workers',
    permission: 'editProjects',
    body: projectChangesSchema,
    answer: PROJECT,
    write: changeProject,
  },
  {
    route: 'DELETE /projects/:id',
    summary:
      'Delete a project with its records and files, confirmed by its name; with others’ records, only as the owner',
    permission: 'editProjects',
    query: record({ confirmName: optional(text()) }),
    write: deleteProject,
  },
  {
    route: 'GET /projects/:id/overview',
    summary: 'Read a project’s figures, forecast and outlook',
    permission: 'seeMoney',
    answer: OVERVIEW,
    read: readOverview,
  },
];
