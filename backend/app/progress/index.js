/** The stages' recent progress, from which a device works out where each stood on a report's day. */
import { fieldRules } from '#rules';

import { readHistories } from './reads.js';

const { day, id, optional, record } = fieldRules;

export const progressRoutes = [
  {
    route: 'GET /progress',
    summary: 'Read the latest progress entries of a project’s open stages, or those around a date',
    permission: 'readProjects',
    query: record({ projectId: id(), date: optional(day()) }),
    read: readHistories,
  },
];
